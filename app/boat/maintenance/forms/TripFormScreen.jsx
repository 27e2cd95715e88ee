import { useController, useWatch } from 'react-hook-form';

import AppText from '../../../../components/AppText';
import DateTimeField from '../../../../components/fields/DateTimeField';
import FormTextField from '../../../../components/fields/FormTextField';
import {
  createTripValues,
  toTripFields,
  TRIP_SCHEMA,
} from '../../../../domain/maintenance/tripForm';
import BoundField from './BoundField';
import DivisorFields from './DivisorFields';
import FieldCard from './FieldCard';
import RecordFormScreen from './RecordFormScreen';
import ToggleField from './ToggleField';

function TripFields() {
  const [isCompleted, timeZone] = useWatch({ name: ['isCompleted', 'timeZone'] });
  const startField = useController({ name: 'start' }).field;
  const endField = useController({ name: 'end' }).field;

  function changeStart(nextStart) {
    // An end that the user has not set follows the start.
    if (isCompleted && endField.value === startField.value) endField.onChange(nextStart);
    startField.onChange(nextStart);
  }

  return (
    <>
      <FieldCard>
        <FormTextField name="name" label="Name" placeholder="Optional" autoCapitalize="sentences" />
        <DivisorFields />
        <AppText variant="caption" color="textMuted">
          For this trip only, not the meter’s total. Either one gives a fuel average.
        </AppText>
      </FieldCard>
      <FieldCard>
        <BoundField
          name="start"
          Control={DateTimeField}
          label="Start"
          timeZone={timeZone}
          onChange={changeStart}
        />
        <BoundField
          name="isCompleted"
          Control={ToggleField}
          label="Status"
          falseLabel="Under way"
          trueLabel="Finished"
        />
        {isCompleted && (
          <BoundField name="end" Control={DateTimeField} label="End" timeZone={timeZone} />
        )}
      </FieldCard>
    </>
  );
}

/** Adds or edits a trip. */
export default function TripFormScreen() {
  return (
    <RecordFormScreen
      type="trip"
      schema={TRIP_SCHEMA}
      createValues={createTripValues}
      toFields={toTripFields}
      isDeletable={false}
    >
      <TripFields />
    </RecordFormScreen>
  );
}
