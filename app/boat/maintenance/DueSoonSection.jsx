import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import ReminderRow from './ReminderRow';
import useReminders from './useReminders';

/** Every vessel's due dates that are near or past. Empty when there are none. */
export default function DueSoonSection({ onShowAll }) {
  const dueReminders = useReminders().reminders.filter(({ dueStatus }) => dueStatus);
  if (dueReminders.length === 0) return null;
  return (
    <>
      <SectionHeader title="Due soon" actionLabel="All due dates" onAction={onShowAll} />
      <RowGroup>
        {dueReminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} isVesselShown />
        ))}
      </RowGroup>
    </>
  );
}
