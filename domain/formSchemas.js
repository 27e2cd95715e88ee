import { mixed, string } from 'yup';

import { describeDecimalError, parseDecimal } from './numbers';
import { resolvePositionInput } from './positionInput';
import { formatNumber } from './text';
import { MINUTE_MS } from './time';

export const MAX_FUTURE_MS = 5 * MINUTE_MS;

/** Returns a yup schema that fails with the message that `findError(value, formValues)` returns. */
export function createRuleSchema(findError) {
  return mixed()
    .nullable()
    .test((value, context) => {
      const message = findError(value, context.parent);
      // A function, because yup would expand `${...}` in a string that quotes the user's text.
      return message ? context.createError({ message: () => message }) : true;
    });
}

/** Returns the yup schema of a text field declared in `recordTypes.js`. */
export function createTextSchema(label, { maxLength, isRequired }) {
  const schema = string()
    .trim()
    .max(maxLength, `${label} can have at most ${formatNumber(maxLength)} characters`);
  return isRequired ? schema.required(`${label} is required`) : schema;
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

/** Returns the yup schema of a typed number. The validated value stays text. */
export function createNumberSchema(rule) {
  return createRuleSchema((text) => findNumberError(text, rule));
}

/** Returns the user's message if the ISO `time` is over 5 minutes in the future, or null. */
export function findFutureTimeError(time) {
  return Date.parse(time) > Date.now() + MAX_FUTURE_MS ? 'The time can’t be in the future' : null;
}

/** Returns the yup schema of a `PositionField` value. */
export function createPositionSchema({ isRequired = false } = {}) {
  return createRuleSchema((input) => {
    const { coordinates, latError, lonError } = resolvePositionInput(input);
    const missingError = isRequired && !coordinates ? 'Add a position first' : null;
    return latError ?? lonError ?? missingError;
  });
}
