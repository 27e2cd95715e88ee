import { max } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';
import { object } from 'yup';

import { createRuleSchema, createTextSchema, findFutureTimeError } from '../formSchemas';
import { parseDecimal } from '../numbers';
import { RECORD_FIELDS } from '../recordTypes';
import { collapseWhitespace } from '../text';
import { createDivisorValues, DIVISOR_SCHEMAS } from './formRules';

// The pickers have no seconds, so a start with seconds would follow an end in the same minute.
const getCurrentMinute = () => startOfMinute(Date.now()).toISOString();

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

/** Returns the end of a trip that began at `start` and ends now. Both are ISO strings. */
export function getDefaultEnd(start) {
  return max([start, getCurrentMinute()]).toISOString();
}

/** Returns the form values for `trip`, or for a new one if it is null. */
export function createTripValues(trip, { timeZone }) {
  const start = trip?.start ?? getCurrentMinute();
  return {
    name: trip?.name ?? '',
    start,
    end: trip?.end ?? getDefaultEnd(start),
    isCompleted: !trip || trip.end !== null,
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
