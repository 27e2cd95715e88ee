import { useController, useWatch } from 'react-hook-form';

import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import DateField from '../../../../components/fields/DateField';
import FormTextField from '../../../../components/fields/FormTextField';
import {
  createReminderValues,
  REMINDER_SCHEMA,
  toReminderFields,
} from '../../../../domain/maintenance/reminderForm';
import { REMINDER_KINDS } from '../../../../domain/maintenance/reminders';
import { addCalendarMonths } from '../../../../domain/time';
import BoundField from './BoundField';
import ChipField from './ChipField';
import FieldCard from './FieldCard';
import RecordFormScreen from './RecordFormScreen';

const RENEWALS = [
  { label: 'Add 6 months', monthCount: 6 },
  { label: 'Add 1 year', monthCount: 12 },
];

function ReminderFields() {
  const [kind, isNew] = useWatch({ name: ['kind', 'isNew'] });
  const { value: dueDate, onChange: changeDueDate } = useController({ name: 'dueDate' }).field;
  return (
    <FieldCard>
      <BoundField name="kind" Control={ChipField} label="What is due?" options={REMINDER_KINDS} />
      <FormTextField
        name="label"
        label="Name"
        placeholder={kind === 'other' ? undefined : REMINDER_KINDS[kind].label}
        autoCapitalize="sentences"
      />
      <BoundField name="dueDate" Control={DateField} label="Due date" />
      {!isNew && (
        <ChipRow isWrapped>
          {RENEWALS.map(({ label, monthCount }) => (
            <Chip
              key={label}
              label={label}
              icon="refresh-outline"
              onPress={() => changeDueDate(addCalendarMonths(dueDate, monthCount))}
            />
          ))}
        </ChipRow>
      )}
    </FieldCard>
  );
}

/** Adds a due date, or edits or renews one. */
export default function ReminderFormScreen() {
  return (
    <RecordFormScreen
      type="reminder"
      schema={REMINDER_SCHEMA}
      createValues={createReminderValues}
      toFields={toReminderFields}
    >
      <ReminderFields />
    </RecordFormScreen>
  );
}
