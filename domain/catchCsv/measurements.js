import { parseDecimal } from '../numbers';
import { fromPoundsAndOunces, inchesToCm, poundsToKg } from '../units';
import { findUnit } from './columns';

const CONVERTERS = {
  kg: (value) => value,
  g: (value) => value / 1000,
  lb: poundsToKg,
  oz: (value) => fromPoundsAndOunces(0, value),
  cm: (value) => value,
  mm: (value) => value / 10,
  m: (value) => value * 100,
  in: inchesToCm,
  ft: (value) => inchesToCm(value * 12),
};

// A number, an optional fraction ("14 1/2") and an optional unit.
const TERM = /([\d.,]+(?:\s\d{3}\b[\d.,]*)?)(?:\s(\d+)\/([1-9]\d*))?\s*([a-z]+|["”″'’′])?\.?\s*/g;
const SCIENTIFIC_NUMBER = /^\d(\.\d+)?e[+-]\d+$/;
const THREE_DIGIT_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Splits "5 lb 4 oz" into terms. Returns null if `cell` holds anything else. */
function splitTerms(cell) {
  const text = cell.toLowerCase().replace(SCIENTIFIC_NUMBER, (number) => Number(number).toFixed(6));
  const matches = [...text.matchAll(TERM)];
  if (matches.map(([matchText]) => matchText).join('') !== text) return null;
  return matches.map(([, numberText, numerator = 0, denominator = 1, unitText]) => ({
    numberText,
    fraction: numerator / denominator,
    unitText,
  }));
}

/** Returns whether `cell` is a measurement without a unit of its own. */
export function isBareNumber(cell) {
  const terms = splitTerms(cell);
  return terms?.length === 1 && terms[0].unitText === undefined;
}

/**
 * Returns what a cell shows about the file's decimal separator: '.' or ',', 'ambiguous' for a
 * number such as "1,250", or null.
 */
export function getDecimalSeparatorEvidence(cell) {
  const [numberText] = /[\d.,]+/.exec(cell) ?? [''];
  const group = THREE_DIGIT_GROUP.exec(numberText);
  if (group) return group[1] === ',' ? 'ambiguous' : null;
  return /([.,])\d+$/.exec(numberText)?.[1] ?? null;
}

function parseNumber(text, decimalSeparator) {
  const group = THREE_DIGIT_GROUP.exec(text);
  if (!group) return parseDecimal(text);
  return Number(text.replace(group[1], group[1] === decimalSeparator ? '.' : ''));
}

/**
 * Parses a weight to kilograms or a length to centimetres.
 * @param {'weight' | 'length'} quantity
 * @param {string} columnUnit The unit of a number that has none of its own.
 * @param {'.' | ','} decimalSeparator Decides numbers such as "1,250".
 * @returns {number | null} null if `cell` is not a measurement of `quantity`.
 */
export function parseMeasurement(cell, quantity, columnUnit, decimalSeparator) {
  const terms = splitTerms(cell);
  if (!terms) return null;
  let total = 0;
  for (const { numberText, fraction, unitText } of terms) {
    if (unitText === undefined && terms.length > 1) return null;
    const unit = unitText === undefined ? columnUnit : findUnit(quantity, unitText);
    const value = parseNumber(numberText, decimalSeparator);
    if (!unit || value === null) return null;
    total += CONVERTERS[unit](value + fraction);
  }
  // Removes binary rounding noise, as in 14.5 in = 36.830000000000005 cm.
  return Number(total.toFixed(6));
}
