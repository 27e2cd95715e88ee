import { useLogQuery } from '../../../context/queries';
import { useNow } from '../../../context/useNow';
import { getDueStatus } from '../../../domain/maintenance/reminders';
import { getDeviceTimeZone, getLocalDate } from '../../../domain/time';

/**
 * Returns `{ query, reminders }` for `vesselId`, or for every vessel if it is omitted. Reminders
 * come earliest first, each with today's `dueStatus` from `getDueStatus`.
 */
export default function useReminders(vesselId) {
  const today = getLocalDate(useNow(), getDeviceTimeZone());
  const query = useLogQuery(['reminders'], ({ maintenance }) => maintenance.getReminders());
  const reminders = (query.data ?? [])
    .filter((reminder) => !vesselId || reminder.vesselId === vesselId)
    .map((reminder) => ({ ...reminder, dueStatus: getDueStatus(reminder.dueDate, today) }));
  return { query, reminders };
}
