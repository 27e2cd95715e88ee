import { KM_PER_NM } from './geo';
import { formatDecimal } from './numbers';

/** @typedef {'metric' | 'imperial'} Units */
/** @typedef {{ value: string, unit: string }} MeasurementPart */

const KG_PER_POUND = 0.45359237;
const OUNCES_PER_POUND = 16;
const CM_PER_INCH = 2.54;
const METRES_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;

export const kgToPounds = (kg) => kg / KG_PER_POUND;
export const poundsToKg = (pounds) => pounds * KG_PER_POUND;
export const cmToInches = (cm) => cm / CM_PER_INCH;
export const inchesToCm = (inches) => inches * CM_PER_INCH;
export const metresToFeet = (metres) => metres / METRES_PER_FOOT;
export const feetToMetres = (feet) => feet * METRES_PER_FOOT;
export const mpsToKnots = (speedMps) => (speedMps * SECONDS_PER_HOUR) / (KM_PER_NM * 1000);

/** Splits `kg` into whole pounds and ounces. Rounding comes first, so `ounces` is never 16. */
export function toPoundsAndOunces(kg) {
  const totalOunces = Math.round(kgToPounds(kg) * OUNCES_PER_POUND);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: totalOunces % OUNCES_PER_POUND,
  };
}

/** Returns the weight in kilograms. */
export function fromPoundsAndOunces(pounds, ounces) {
  return poundsToKg(pounds + ounces / OUNCES_PER_POUND);
}

/**
 * Returns a weight as values and units that a screen can style separately.
 * @param {number} kg
 * @param {Units} units
 * @returns {MeasurementPart[]}
 */
export function getWeightParts(kg, units) {
  if (units === 'imperial') {
    const { pounds, ounces } = toPoundsAndOunces(kg);
    return [
      { value: String(pounds), unit: 'lb' },
      { value: String(ounces), unit: 'oz' },
    ];
  }
  const value = formatDecimal(kg, kg < 1 ? 3 : 2);
  return [{ value: value.includes('.') ? value : `${value}.0`, unit: 'kg' }];
}

/**
 * Returns a length as a value and unit that a screen can style separately.
 * @param {number} cm
 * @param {Units} units
 * @returns {MeasurementPart[]}
 */
export function getLengthParts(cm, units) {
  return units === 'imperial'
    ? [{ value: formatDecimal(cmToInches(cm), 2), unit: 'in' }]
    : [{ value: formatDecimal(cm, 1), unit: 'cm' }];
}

function joinParts(parts) {
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ');
}

/** Formats a weight, such as "2.0 kg" or "5 lb 4 oz". */
export function formatWeight(kg, units) {
  return joinParts(getWeightParts(kg, units));
}

/** Formats a length, such as "54.5 cm" or "21.25 in". */
export function formatLength(cm, units) {
  return joinParts(getLengthParts(cm, units));
}

/** Formats a depth or height, such as "4.5 m" or "14.8 ft". */
export function formatDepth(metres, units) {
  return units === 'imperial'
    ? `${formatDecimal(metresToFeet(metres), 1)} ft`
    : `${formatDecimal(metres, 1)} m`;
}

function formatDistanceValue(value) {
  return value.toFixed(value < 100 ? 2 : 0);
}

/**
 * Returns a distance in nautical miles, with two decimals below 100.
 * @returns {MeasurementPart[]}
 */
export function getNauticalMileParts(km) {
  return [{ value: formatDistanceValue(km / KM_PER_NM), unit: 'nm' }];
}

/** Formats a distance, such as "4.31 nm". */
export function formatNauticalMiles(km) {
  return joinParts(getNauticalMileParts(km));
}

/** Formats a distance, such as "7.98 km", or "350 m" below one kilometre. */
export function formatKilometres(km) {
  const metres = Math.round(km * 1000);
  return metres < 1000 ? `${metres} m` : `${formatDistanceValue(km)} km`;
}

/** Formats any angle as three digits from "000°" to "359°". */
export function formatBearing(degrees) {
  const wholeDegrees = ((Math.round(degrees) % 360) + 360) % 360;
  return `${String(wholeDegrees).padStart(3, '0')}°`;
}
