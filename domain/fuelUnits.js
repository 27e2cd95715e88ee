import { findNumberError, formatDecimal, parseDecimal } from './numbers';

/**
 * @typedef {object} FuelUnit
 * @property {string} name The label of a field in this unit.
 * @property {string} symbol
 * @property {number} litres The size of one unit.
 * @property {{ symbol: string, ml: number } | null} fluidOunce The unit of oil; null for millilitres.
 */

/** @type {FuelUnit} */
export const LITRE = { name: 'Litres', symbol: 'L', litres: 1, fluidOunce: null };

/** @type {FuelUnit} */
export const US_GALLON = {
  name: 'US gallons',
  symbol: 'US gal',
  litres: 3.785411784,
  fluidOunce: { symbol: 'US fl oz', ml: 29.5735295625 },
};

/** @type {FuelUnit} */
export const IMPERIAL_GALLON = {
  name: 'Imperial gallons',
  symbol: 'imp gal',
  litres: 4.54609,
  fluidOunce: { symbol: 'imp fl oz', ml: 28.4130625 },
};

/** Returns the unit of fuel. Imperial `units` mean US gallons in the US, else imperial gallons. */
export function getFuelUnit(units, regionCode) {
  if (units === 'metric') return LITRE;
  return regionCode === 'US' ? US_GALLON : IMPERIAL_GALLON;
}

/** Returns `litres` in `fuelUnit` as the text of a field. */
export function formatVolumeInput(litres, fuelUnit) {
  return formatDecimal(litres / fuelUnit.litres);
}

/** Returns the user's message for a typed volume that is invalid, or null. Limits are in litres. */
export function findVolumeError(text, fuelUnit, { min, max }) {
  if (text.trim() === '') return 'Enter the amount of fuel';
  return findNumberError(text, {
    label: fuelUnit.name,
    min: Number(formatVolumeInput(min, fuelUnit)),
    max: Number(formatVolumeInput(max, fuelUnit)),
  });
}

/** Returns the litres in `text`, which `findVolumeError` has accepted for the same limits. */
export function parseLitres(text, fuelUnit, { min, max }) {
  // A limit in gallons is rounded, so its conversion can pass the limit in litres.
  return Math.min(Math.max(parseDecimal(text) * fuelUnit.litres, min), max);
}

/** Formats a volume with one or two decimals, such as "20.0 L" or "5.28 US gal". */
export function formatVolume(litres, fuelUnit) {
  const digits = { minimumFractionDigits: 1, maximumFractionDigits: 2 };
  return `${(litres / fuelUnit.litres).toLocaleString('en-AU', digits)} ${fuelUnit.symbol}`;
}

/**
 * Returns a positive consumption as a value and unit. A rate below 1 keeps two significant digits,
 * so that it never reads as 0.
 * @param {'h' | 'nm'} divisorSymbol
 */
export function getRatePart(litresPerDivisor, divisorSymbol, fuelUnit) {
  const rate = litresPerDivisor / fuelUnit.litres;
  const value = rate < 1 ? rate.toPrecision(2) : rate.toFixed(1);
  return { value, unit: `${fuelUnit.symbol}/${divisorSymbol}` };
}

/** Formats a consumption, such as "8.0 L/h". Returns null if `litresPerDivisor` is null. */
export function formatRate(litresPerDivisor, divisorSymbol, fuelUnit) {
  if (litresPerDivisor === null) return null;
  const { value, unit } = getRatePart(litresPerDivisor, divisorSymbol, fuelUnit);
  return `${value} ${unit}`;
}
