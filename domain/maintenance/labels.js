import { formatDecimal } from '../numbers';
import { formatDate } from '../time';

export const PREMIX_ENGINE_TYPE = 'two-stroke-premix';

export const ENGINE_TYPES = {
  'four-stroke': { label: 'Four-stroke' },
  [PREMIX_ENGINE_TYPE]: { label: 'Two-stroke premix' },
  diesel: { label: 'Diesel' },
  other: { label: 'Other' },
};

/** Describes a vessel's engine, such as "Diesel" or "Two-stroke, 50:1". */
export function describeEngine({ engineType, defaultRatio }) {
  if (engineType === 'other') return 'Other engine';
  const hasRatio = engineType === PREMIX_ENGINE_TYPE && defaultRatio !== null;
  return hasRatio ? `Two-stroke, ${defaultRatio}:1` : ENGINE_TYPES[engineType].label;
}

/** Returns a trip's name, or "Trip on 14 Mar 2026" if it has none. */
export function getTripTitle({ name, start, timeZone }) {
  return name || `Trip on ${formatDate(start, timeZone)}`;
}

/** Describes a trip by those figures that it has, such as "14 Mar 2026 · 4 h · 18.5 nm". */
export function describeTrip({ name, start, timeZone, engineHours, distanceNm }) {
  const parts = [
    name && formatDate(start, timeZone),
    engineHours && `${formatDecimal(engineHours)}\u00a0h`,
    distanceNm && `${formatDecimal(distanceNm)}\u00a0nm`,
  ];
  return parts.filter(Boolean).join(' · ');
}
