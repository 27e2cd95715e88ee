import { startOfMinute } from 'date-fns';
import { object } from 'yup';

import { createRuleSchema, createTextSchema, findFutureTimeError } from '../formSchemas';
import { parseDecimal } from '../numbers';
import { RECORD_FIELDS } from '../recordTypes';
import { collapseWhitespace } from '../text';
import { createDivisorValues, DIVISOR_SCHEMAS } from './formRules';

function findEndError(end, { start, isCompleted }) {
  if (!isCompleted) return null;
  return end < start ? 'The end can’t be before the start' : findFutureTimeError(end);
}

export const TRIP_SCHEMA = object({
  name: createTextSchema('Name', RECORD_FIELDS.trip.name),
  start: createRuleSchema(findFutureTimeError),
  end: createRuleSchema(findEndError),
  ...DIVISOR_SCHEMAS,
});

/**
 * Returns the form values for `trip`, or for a new one if it is null.
 * @param {boolean} [isEnding] Completes a trip that is under way.
 */
export function createTripValues(trip, { timeZone, isEnding = false }) {
  // The pickers have no seconds, so an end in the same minute must not precede the start.
  const now = startOfMinute(Date.now()).toISOString();
  return {
    name: trip?.name ?? '',
    start: trip?.start ?? now,
    end: trip?.end ?? now,
    isCompleted: !trip || trip.end !== null || isEnding,
    timeZone: trip?.timeZone ?? timeZone,
    ...createDivisorValues(trip),
  };
}

/** Converts the typed divisors to the fields of a trip. A blank one is null. */
export function toDivisorFields({ hoursText, distanceText }) {
  return { engineHours: parseDecimal(hoursText), distanceNm: parseDecimal(distanceText) };
}

/** Converts valid form values to the fields of a trip. */
export function toTripFields(values) {
  const { vesselId, name, start, end, isCompleted, timeZone } = values;
  return {
    vesselId,
    name: collapseWhitespace(name),
    start,
    end: isCompleted ? end : null,
    timeZone,
    ...toDivisorFields(values),
  };
}
