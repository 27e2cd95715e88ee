import { object } from 'yup';

import { createTextSchema } from '../formSchemas';
import { parseCost } from '../money';
import { RECORD_FIELDS } from '../recordTypes';
import { getLocalDate } from '../time';
import { COST_SCHEMA, formatCostInput, PAST_DATE_SCHEMA } from './formRules';

export const SERVICE_ENTRY_SCHEMA = object({
  date: PAST_DATE_SCHEMA,
  description: createTextSchema('Description', RECORD_FIELDS.serviceEntry.description),
  costText: COST_SCHEMA,
});

/** Returns the form values for `entry`, or for a new service entry if it is null. */
export function createServiceEntryValues(entry, { timeZone }) {
  return {
    date: entry?.date ?? getLocalDate(Date.now(), timeZone),
    description: entry?.description ?? '',
    costText: formatCostInput(entry?.cost ?? null),
    timeZone,
  };
}

/** Converts valid form values to the fields of a service entry. */
export function toServiceEntryFields({ vesselId, date, description, costText }) {
  return { vesselId, date, description, cost: parseCost(costText) };
}
