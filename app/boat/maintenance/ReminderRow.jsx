import { useNavigation } from '@react-navigation/native';

import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import { preventLineBreaks } from '../../../domain/lineBreaks';
import { getReminderTitle, REMINDER_KINDS } from '../../../domain/maintenance/reminders';
import { formatCalendarDate } from '../../../domain/time';
import { getDueTone } from './getDueTone';

/** A reminder from `useReminders`, highlighted when it is near or past. It opens its form. */
export default function ReminderRow({ reminder, isVesselShown = false }) {
  const navigation = useNavigation();
  const { id, kind, dueDate, dueStatus, vesselName } = reminder;
  const tone = getDueTone(dueStatus);
  const detail = isVesselShown ? vesselName : preventLineBreaks(formatCalendarDate(dueDate));
  const statusText = dueStatus && (
    <AppText variant="label" color={tone}>{`${dueStatus.text} · `}</AppText>
  );
  return (
    <ListRow
      icon={REMINDER_KINDS[kind].icon}
      tone={tone}
      title={getReminderTitle(reminder)}
      subtitle={
        <>
          {statusText}
          {detail}
        </>
      }
      onPress={() => navigation.navigate('ReminderForm', { recordId: id })}
    />
  );
}
