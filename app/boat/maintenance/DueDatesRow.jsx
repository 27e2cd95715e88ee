import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { getReminderTitle } from '../../../domain/maintenance/reminders';
import { formatCalendarDate } from '../../../domain/time';
import { getDueTone } from './getDueTone';
import useReminders from './useReminders';

/** Leads to Due Dates, and names the earliest one of `vesselId`. */
export default function DueDatesRow({ vesselId }) {
  const navigation = useNavigation();
  const [earliest] = useReminders(vesselId).reminders;
  const subtitle = earliest
    ? `${getReminderTitle(earliest)} · ${earliest.dueStatus?.text ?? formatCalendarDate(earliest.dueDate)}`
    : 'Registration, flares and more';
  return (
    <RowGroup>
      <ListRow
        icon="alarm-outline"
        tone={getDueTone(earliest?.dueStatus)}
        title="Due dates"
        subtitle={subtitle}
        onPress={() => navigation.push('DueDates')}
      />
    </RowGroup>
  );
}
