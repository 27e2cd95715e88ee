import { getMoonIllumination } from 'suncalc';

/** The eight phases, in the order of the lunar cycle. */
export const MOON_PHASE_LABELS = {
  new: 'New moon',
  'waxing-crescent': 'Waxing crescent',
  'first-quarter': 'First quarter',
  'waxing-gibbous': 'Waxing gibbous',
  full: 'Full moon',
  'waning-gibbous': 'Waning gibbous',
  'last-quarter': 'Last quarter',
  'waning-crescent': 'Waning crescent',
};

export const MOON_PHASES = Object.keys(MOON_PHASE_LABELS);
export const LUNAR_MONTH_DAYS = 29.53;

// New, full and the quarters are instants; each name applies for this long on either side.
const PRINCIPAL_PHASE_TOLERANCE_DAYS = 1;

function getPhaseName(cycleFraction) {
  const nearestQuarter = Math.round(cycleFraction * 4);
  const offsetDays = Math.abs(cycleFraction - nearestQuarter / 4) * LUNAR_MONTH_DAYS;
  if (offsetDays <= PRINCIPAL_PHASE_TOLERANCE_DAYS) return MOON_PHASES[(nearestQuarter % 4) * 2];
  return MOON_PHASES[Math.floor(cycleFraction * 4) * 2 + 1];
}

/**
 * Returns the moon at `time`. `cycleFraction` runs from 0 (new) through 0.5 (full) to 1.
 * @returns {{ moonPhase: string, moonIllum: number, cycleFraction: number }}
 */
export function getMoonCycle(time) {
  const { phase, fraction } = getMoonIllumination(new Date(time));
  return { moonPhase: getPhaseName(phase), moonIllum: fraction, cycleFraction: phase };
}

/**
 * Returns the moon fields of a catch made at `time`.
 * @returns {{ moonPhase: string, moonIllum: number }} `moonIllum` is the lit fraction, 0 to 1.
 */
export function getMoon(time) {
  const { moonPhase, moonIllum } = getMoonCycle(time);
  return { moonPhase, moonIllum };
}

/** Returns the lit fraction, 0 to 1, that is typical of `moonPhase`, for a phase set by hand. */
export function getTypicalIllumination(moonPhase) {
  const phaseAngle = (MOON_PHASES.indexOf(moonPhase) / MOON_PHASES.length) * 2 * Math.PI;
  return (1 - Math.cos(phaseAngle)) / 2;
}

/** Returns the lit side, 'left' or 'right', of the moon as seen from latitude `lat`. */
export function getLitSide(cycleFraction, lat) {
  const isWaxing = cycleFraction < 0.5;
  const isSouthernHemisphere = lat < 0;
  return isWaxing === isSouthernHemisphere ? 'left' : 'right';
}

/** Returns 'Waxing gibbous · 78% lit'. */
export function describeMoon({ moonPhase, moonIllum }) {
  return `${MOON_PHASE_LABELS[moonPhase]} · ${Math.round(moonIllum * 100)}%\u00a0lit`;
}
