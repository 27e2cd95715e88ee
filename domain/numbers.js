import { formatNumber } from './text';

// The Unicode minus, and the dashes that keyboards and documents substitute for a hyphen.
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const UNGROUPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// Groups of three digits, then an optional fraction whose separator differs from the grouping one.
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([ ,.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// "1,284" is 1284 in English and 1.284 in most of Europe.
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Trims `text`, collapses its whitespace and replaces each kind of minus sign with "-". */
export function normalizeNumericText(text) {
  return String(text ?? '')
    .replace(MINUS_SIGNS, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function toPlainNotation(text) {
  if (UNGROUPED_NUMBER.test(text)) return text.replace(',', '.');
  const match = GROUPED_NUMBER.exec(text);
  if (!match) return null;
  const [, integerPart, , fractionPart = ''] = match;
  return `${integerPart.replace(/[ ,.]/g, '')}.${fractionPart}`;
}

/**
 * Parses a typed number with a decimal point or comma and optional thousands separators.
 * @param {string} text
 * @returns {number | null} null if `text` is not one unambiguous number
 */
export function parseDecimal(text) {
  const normalizedText = normalizeNumericText(text);
  if (AMBIGUOUS_NUMBER.test(normalizedText)) return null;
  const plainText = toPlainNotation(normalizedText);
  if (plainText === null) return null;
  const value = Number(plainText);
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/**
 * Returns the user's message for `text` that `parseDecimal` refuses.
 * @param {string} text
 * @param {string} label the field's name, capitalised, such as "Weight"
 */
export function describeDecimalError(text, label) {
  const normalizedText = normalizeNumericText(text);
  if (!AMBIGUOUS_NUMBER.test(normalizedText)) return `${label} must be a number, such as 3.5`;
  const asInteger = normalizedText.replace(',', '');
  const asFraction = normalizedText.replace(',', '.');
  return `${label} ${normalizedText} could mean ${asInteger} or ${asFraction}. Type one of those.`;
}

/**
 * Returns the user's message for a typed number that is invalid, or null.
 * @param {string} text
 * @param {{ label: string, min: number, max: number, unit?: string, isInteger?: boolean,
 *   isRequired?: boolean }} rule Limits in the unit that the user types.
 */
export function findNumberError(text, { label, min, max, unit, isInteger, isRequired }) {
  if (text.trim() === '') return isRequired ? `${label} is required` : null;
  const value = parseDecimal(text);
  if (value === null) return describeDecimalError(text, label);
  if (isInteger && !Number.isInteger(value)) return `${label} must be a whole number`;
  if (value >= min && value <= max) return null;
  const range = `${formatNumber(min)} and ${formatNumber(max)}`;
  return `${label} must be between ${range}${unit ? ` ${unit}` : ''}`;
}

/** Formats `value` with no trailing zeros and no grouping, so that `parseDecimal` reads it back. */
export function formatDecimal(value, maximumFractionDigits = 2) {
  return String(Number(value.toFixed(maximumFractionDigits)));
}
