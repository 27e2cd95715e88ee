import { mixed, string } from 'yup';

import { findNumberError } from './numbers';
import { resolvePositionInput } from './positionInput';
import { formatNumber } from './text';
import { MAX_FUTURE_MS } from './time';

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
