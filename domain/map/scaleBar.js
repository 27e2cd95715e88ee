import { EARTH_RADIUS_KM, KM_PER_NM, toRadians } from '../geo';
import { feetToMetres } from '../units';
import { getWorldSize } from './projection';

const MAX_WIDTH = 110;
const METRES_PER_NM = KM_PER_NM * 1000;
const MIN_NAUTICAL_MILES = 0.2;

/** Returns the largest of 1, 2 or 5 times a power of ten that is at most `value`. */
function roundDownToStep(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return [5, 2, 1].find((multiple) => multiple * magnitude <= value) * magnitude;
}

/**
 * Returns a scale bar for the centre of `view`: nautical miles, or metres or feet close in.
 * @param {import('./projection').View} view
 * @param {'metric' | 'imperial'} units
 * @returns {{ width: number, label: string }} `width` is in screen points.
 */
export function getScaleBar({ center, zoom }, units) {
  const parallelLengthM = 2000 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(center.lat));
  const metresPerPoint = parallelLengthM / getWorldSize(zoom);
  const maxLengthM = MAX_WIDTH * metresPerPoint;
  const shortUnit =
    units === 'imperial' ? { symbol: 'ft', metres: feetToMetres(1) } : { symbol: 'm', metres: 1 };
  const unit =
    maxLengthM >= MIN_NAUTICAL_MILES * METRES_PER_NM
      ? { symbol: 'nm', metres: METRES_PER_NM }
      : shortUnit;
  const length = roundDownToStep(maxLengthM / unit.metres);
  return { width: (length * unit.metres) / metresPerPoint, label: `${length} ${unit.symbol}` };
}
