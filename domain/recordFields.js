/** Constructors and validation for the fields that `recordTypes.js` declares. */

export const NAME_MAX_LENGTH = 200;
export const NOTES_MAX_LENGTH = 10_000;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const fields = {
  text: (maxLength = NAME_MAX_LENGTH) => ({ kind: 'text', maxLength, defaultValue: '' }),
  requiredText: (maxLength = NAME_MAX_LENGTH) => ({ kind: 'text', maxLength, isRequired: true }),
  number: (min, max) => ({ kind: 'number', min, max }),
  integer: (min, max) => ({ kind: 'integer', min, max }),
  choice: (values) => ({ kind: 'choice', values }),
  boolean: () => ({ kind: 'boolean', defaultValue: false }),
  timestamp: () => ({ kind: 'timestamp' }),
  date: () => ({ kind: 'date' }),
  id: () => ({ kind: 'id' }),
  nullable: (field) => ({ ...field, isNullable: true, defaultValue: null }),
  withDefault: (field, defaultValue) => ({ ...field, defaultValue }),
};

function isInRange({ min, max }, value) {
  return value >= min && value <= max;
}

function isCalendarDate(value) {
  return DATE_PATTERN.test(value) && new Date(value).toJSON()?.startsWith(value) === true;
}

const VALIDATORS = {
  text: (field, value) =>
    typeof value === 'string' &&
    value.length <= field.maxLength &&
    (!field.isRequired || value.trim() !== ''),
  number: (field, value) => Number.isFinite(value) && isInRange(field, value),
  integer: (field, value) => Number.isInteger(value) && isInRange(field, value),
  choice: (field, value) => field.values.includes(value),
  boolean: (field, value) => typeof value === 'boolean',
  timestamp: (field, value) => TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value)),
  date: (field, value) => isCalendarDate(value),
  id: (field, value) => UUID_PATTERN.test(value),
};

/** Returns whether `value` satisfies the declaration `field`. */
export function isValidFieldValue(field, value) {
  return value === null ? field.isNullable === true : VALIDATORS[field.kind](field, value);
}
