import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '../text';

/** A due date is near from this many days before it. */
export const DUE_SOON_DAYS = 30;

export const REMINDER_KINDS = {
  service: { label: 'Service', icon: 'construct-outline' },
  registration: { label: 'Registration', icon: 'document-text-outline' },
  flares: { label: 'Flares', icon: 'flame-outline' },
  epirb: { label: 'EPIRB', icon: 'radio-outline' },
  licence: { label: 'Licence', icon: 'card-outline' },
  other: { label: 'Other', icon: 'alarm-outline' },
};

/** Returns a reminder's label, or the name of its kind if it has none. */
export function getReminderTitle({ kind, label }) {
  return label || REMINDER_KINDS[kind].label;
}

/**
 * Returns how `dueDate` stands on `today` (both 'YYYY-MM-DD'), or null if it is not yet near.
 * @returns {{ isOverdue: boolean, text: string } | null}
 */
export function getDueStatus(dueDate, today) {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), parseISO(today));
  if (dayCount > DUE_SOON_DAYS) return null;
  if (dayCount < 0) return { isOverdue: true, text: `${formatCount(-dayCount, 'day')} overdue` };
  if (dayCount === 0) return { isOverdue: false, text: 'Due today' };
  return { isOverdue: false, text: `Due in ${formatCount(dayCount, 'day')}` };
}
