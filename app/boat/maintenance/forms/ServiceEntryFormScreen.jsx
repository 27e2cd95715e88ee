import FormTextField from '../../../../components/fields/FormTextField';
import {
  createServiceEntryValues,
  SERVICE_ENTRY_SCHEMA,
  toServiceEntryFields,
} from '../../../../domain/maintenance/serviceForm';
import CostField from './CostField';
import EntryDateField from './EntryDateField';
import FieldCard from './FieldCard';
import RecordFormScreen from './RecordFormScreen';

/** Adds or edits a service entry. */
export default function ServiceEntryFormScreen() {
  return (
    <RecordFormScreen
      type="serviceEntry"
      schema={SERVICE_ENTRY_SCHEMA}
      createValues={createServiceEntryValues}
      toFields={toServiceEntryFields}
    >
      <FieldCard>
        <FormTextField
          name="description"
          label="Description"
          placeholder="What was done?"
          multiline
        />
        <CostField />
        <EntryDateField />
      </FieldCard>
    </RecordFormScreen>
  );
}
