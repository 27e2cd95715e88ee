import { findVolumeError, parseLitres } from './fuelUnits';
import { findNumberError, parseDecimal } from './numbers';
import { RECORD_FIELDS } from './recordTypes';
import { formatNumber } from './text';

const { min: MIN_RATIO, max: MAX_RATIO } = RECORD_FIELDS.fuelEntry.premixRatio;
const ROUNDING_STEP_ML = 10;
const MIN_FLUID_OUNCES = 0.1;

export const PREMIX_LITRES_RANGE = { min: 0.1, max: 500 };
export const COMMON_RATIOS = [25, 40, 50, 100];
export const DEFAULT_RATIO = 50;

// toFixed removes the binary error that would round a tie down: 2.01 * 1000 is 2009.9999999999998.
const getExactOilMl = (litres, ratio) => Number((litres * 1000).toFixed(6)) / ratio;
const roundOilMl = (oilMl) => Math.round(oilMl / ROUNDING_STEP_ML) * ROUNDING_STEP_ML;

function assertInRange(name, value, { min, max }) {
  if (value >= min && value <= max) return;
  throw new RangeError(`${name} must be between ${min} and ${max}, received ${value}`);
}

/**
 * Returns the oil for `litres` of fuel at `ratio`:1, in millilitres rounded to the nearest 10.
 * @throws {RangeError} if `litres` is outside 0.1 to 500, or `ratio` outside 10 to 100
 */
export function calculatePremixOilMl(litres, ratio) {
  assertInRange('litres', litres, PREMIX_LITRES_RANGE);
  assertInRange('ratio', ratio, { min: MIN_RATIO, max: MAX_RATIO });
  return roundOilMl(getExactOilMl(litres, ratio));
}

/**
 * Formats the oil for `litres` of fuel at `ratio`:1, such as "300 ml" or "2.6 US fl oz". Fluid
 * ounces come from the unrounded amount, so that they agree with the chart on an oil bottle.
 * @param {import('./fuelUnits').FuelUnit} fuelUnit
 */
export function formatOil(litres, ratio, { fluidOunce }) {
  const exactMl = getExactOilMl(litres, ratio);
  if (fluidOunce) {
    const ounces = exactMl / fluidOunce.ml;
    const amount = ounces < MIN_FLUID_OUNCES ? `Less than ${MIN_FLUID_OUNCES}` : ounces.toFixed(1);
    return `${amount} ${fluidOunce.symbol}`;
  }
  const oilMl = roundOilMl(exactMl);
  return oilMl === 0 ? `Less than ${ROUNDING_STEP_ML / 2} ml` : `${formatNumber(oilMl)} ml`;
}

/** Returns the user's message for a typed ratio that is invalid, or null. */
export function findRatioError(text) {
  const rule = { label: 'Ratio', min: MIN_RATIO, max: MAX_RATIO };
  return findNumberError(text, { ...rule, isInteger: true, isRequired: true });
}

/** Returns the user's message for a typed amount of fuel that cannot be premixed, or null. */
export function findPremixVolumeError(text, fuelUnit) {
  return findVolumeError(text, fuelUnit, PREMIX_LITRES_RANGE);
}

/** Returns the typed `{ litres, ratio }`, or null if either is blank or invalid. */
export function parsePremix(volumeText, ratioText, fuelUnit) {
  if (findPremixVolumeError(volumeText, fuelUnit) || findRatioError(ratioText)) return null;
  return {
    litres: parseLitres(volumeText, fuelUnit, PREMIX_LITRES_RANGE),
    ratio: parseDecimal(ratioText),
  };
}
