import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import useVessels from '../../../components/maintenance/useVessels';
import QueryState from '../../../components/QueryState';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { DUE_SOON_DAYS } from '../../../domain/maintenance/reminders';
import NoVesselState from './NoVesselState';
import ReminderRow from './ReminderRow';
import useReminders from './useReminders';
import VesselPicker from './VesselPicker';

function ReminderList({ vesselId }) {
  const { query, reminders } = useReminders(vesselId);
  return (
    <QueryState query={query}>
      {() =>
        reminders.length > 0 ? (
          <RowGroup>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            icon="alarm-outline"
            title="No due dates yet"
            message={`Add your next service, registration, flares, EPIRB or licence. The Boat tab warns you ${DUE_SOON_DAYS} days ahead.`}
          />
        )
      }
    </QueryState>
  );
}

/** The picked vessel's due dates, earliest first. */
export default function DueDatesScreen({ navigation }) {
  const { query, vessel } = useVessels();
  if (!vessel) {
    return (
      <Screen title="Due Dates">
        <QueryState query={query}>
          {() => <NoVesselState message="Add your boat to keep track of what falls due." />}
        </QueryState>
      </Screen>
    );
  }
  const addReminder = () => navigation.navigate('ReminderForm', { vesselId: vessel.id });
  return (
    <Screen
      title="Due Dates"
      footer={<Button label="Add Due Date" icon="add" onPress={addReminder} />}
    >
      <VesselPicker vessel={vessel} />
      <ReminderList vesselId={vessel.id} />
    </Screen>
  );
}
