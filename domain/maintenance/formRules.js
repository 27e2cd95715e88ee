import { createNumberSchema, createRuleSchema } from '../formSchemas';
import { findCostError } from '../money';
import { formatDecimal } from '../numbers';
import { RECORD_FIELDS } from '../recordTypes';
import { getLocalDate } from '../time';

const { engineHours, distanceNm } = RECORD_FIELDS.trip;

export const COST_SCHEMA = createRuleSchema(findCostError);

/** A 'YYYY-MM-DD' date that has begun in the form's `timeZone`. */
export const PAST_DATE_SCHEMA = createRuleSchema((date, { timeZone }) =>
  date > getLocalDate(Date.now(), timeZone) ? 'The date can’t be in the future' : null,
);

/** The schemas of a trip's two divisors, which the trip and fill-up forms share. */
export const DIVISOR_SCHEMAS = {
  hoursText: createNumberSchema({ label: 'Engine hours', min: 0, max: engineHours.max }),
  distanceText: createNumberSchema({ label: 'Distance', min: 0, max: distanceNm.max, unit: 'nm' }),
};

const formatNumberInput = (value) => (value === null ? '' : formatDecimal(value));
export const formatCostInput = (cost) => (cost === null ? '' : cost.toFixed(2));

/** Returns the form values for the divisors of `trip`, which may be null. */
export function createDivisorValues(trip) {
  return {
    hoursText: formatNumberInput(trip?.engineHours ?? null),
    distanceText: formatNumberInput(trip?.distanceNm ?? null),
  };
}
