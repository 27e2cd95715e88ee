import { KM_PER_NM } from '../geo';

const RESERVE_FRACTION = 1 / 3;

/** Returns `litres` ÷ `divisor`, or null if either is null or 0. */
export function calculateRate(litres, divisor) {
  return litres > 0 && divisor > 0 ? litres / divisor : null;
}

/**
 * Returns a trip's `{ litresPerHour, litresPerNm }`; each is null if it cannot be calculated.
 * @param {{ litres: number, engineHours: number | null, distanceNm: number | null }} trip `litres`
 *   is the sum of its fill-ups.
 */
export function calculateTripRates({ litres, engineHours, distanceNm }) {
  return {
    litresPerHour: calculateRate(litres, engineHours),
    litresPerNm: calculateRate(litres, distanceNm),
  };
}

/** Returns the litres to carry for `distanceKm` and the return, a third of them as the reserve. */
export function estimateRoundTripLitres(distanceKm, litresPerNm) {
  const consumedLitres = 2 * (distanceKm / KM_PER_NM) * litresPerNm;
  return consumedLitres / (1 - RESERVE_FRACTION);
}
