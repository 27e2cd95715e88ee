/** Every colour and size of the app. LOOK.md explains how they are used. */

const sharedColors = {
  summaryStart: '#06283D',
  summaryEnd: '#075E8F',
  onSummary: '#FFFFFF',
  onSummaryMuted: '#C5DCEA',
  aqua: '#44DBE9',
  moonLight: '#FFFBEA',
  moonLimb: '#E3D5A6',
  moonShadow: '#2F4B61',
  sunOnSummary: '#FFD166',
  windModerate: '#F4C04E',
  windFresh: '#E8890C',
  windStrong: '#E53935',
  alarm: '#C62828',
  onAlarm: '#FFFFFF',
  scrim: 'rgba(3, 14, 23, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  background: '#F3F6F9',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#1F2937',
  textMuted: '#5B6776',
  border: '#E2E8F0',
  fieldBorder: '#C5CFDB',
  chip: '#EDF2F7',
  primary: '#0073B0',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6F7FF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECEC',
  success: '#1B7A3D',
  successTint: '#E5F5EA',
  warning: '#9A4A07',
  warningTint: '#FFF3E0',
  sun: '#E8890C',
  night: 'rgba(31, 41, 55, 0.06)',
  waterTop: '#E6F7FF',
  waterBottom: '#BFE6F8',
  mapWater: '#CFE9F5',
  mapLand: '#F6F1DF',
  mapCoast: '#A9C3CF',
  mapGrid: 'rgba(31, 70, 96, 0.14)',
};

export const darkColors = {
  ...sharedColors,
  background: '#06141F',
  surface: '#0F2536',
  raised: '#24465E',
  text: '#EAF2F7',
  textMuted: '#9DB1C1',
  border: '#1E3A4F',
  fieldBorder: '#35566E',
  chip: '#173247',
  primary: '#44DBE9',
  onPrimary: '#06283D',
  primaryTint: '#123A4D',
  danger: '#FF8A80',
  onDanger: '#3A1B1F',
  dangerTint: '#3A1B1F',
  success: '#6FD795',
  successTint: '#12331F',
  warning: '#FFB868',
  warningTint: '#38260F',
  sun: '#FFD166',
  night: 'rgba(0, 0, 0, 0.25)',
  waterTop: '#17506A',
  waterBottom: '#0E3147',
  mapWater: '#0A2236',
  mapLand: '#22394A',
  mapCoast: '#3F5C70',
  mapGrid: 'rgba(157, 177, 193, 0.14)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { field: 8, card: 12, sheet: 20, full: 999 };
export const sizes = { touchTarget: 48, button: 52, icon: 22 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(6, 40, 61, 0.1)' },
  floating: { boxShadow: '0 3px 10px rgba(6, 40, 61, 0.25)' },
};

export const typography = {
  display: { fontSize: 56, lineHeight: 62, fontWeight: '700' },
  tabTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  statistic: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};
