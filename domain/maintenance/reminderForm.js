import { object } from 'yup';

import { createTextSchema } from '../formSchemas';
import { RECORD_FIELDS } from '../recordTypes';
import { collapseWhitespace } from '../text';
import { addCalendarMonths, getLocalDate } from '../time';

const DEFAULT_INTERVAL_MONTHS = 12;

export const REMINDER_SCHEMA = object({
  label: createTextSchema('Name', RECORD_FIELDS.reminder.label).when('kind', {
    is: 'other',
    then: (schema) => schema.required('Name is required'),
  }),
});

/** Returns the form values for `reminder`, or for a new one if it is null. */
export function createReminderValues(reminder, { timeZone }) {
  const today = getLocalDate(Date.now(), timeZone);
  return {
    kind: reminder?.kind ?? 'service',
    label: reminder?.label ?? '',
    dueDate: reminder?.dueDate ?? addCalendarMonths(today, DEFAULT_INTERVAL_MONTHS),
  };
}

/** Converts valid form values to the fields of a reminder. */
export function toReminderFields({ vesselId, kind, label, dueDate }) {
  return { vesselId, kind, label: collapseWhitespace(label), dueDate };
}
