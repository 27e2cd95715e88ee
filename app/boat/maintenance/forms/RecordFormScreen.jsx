import { useNavigation, useRoute } from '@react-navigation/native';

import FormScreen from '../../../../components/FormScreen';
import QueryState from '../../../../components/QueryState';
import Screen from '../../../../components/Screen';
import { usePlatform, useServices } from '../../../../context/AppContext';
import { useLogQuery } from '../../../../context/queries';
import { useRecordForm } from '../../../../context/useRecordForm';
import { getFormChanges } from '../../../../domain/formChanges';
import { getDeviceTimeZone } from '../../../../domain/time';
import DeleteRecordButton from '../DeleteRecordButton';
import { RECORD_NOUNS } from '../recordNouns';

/** Returns `{ record, vesselId, vessel, trip }`, or null if the record `recordId` is deleted. */
async function loadFormContext(records, type, params) {
  const record = params.recordId ? await records.get(type, params.recordId) : null;
  if (params.recordId && !record) return null;
  const { vesselId, tripId } = record ?? params;
  return {
    record,
    vesselId,
    vessel: vesselId ? await records.get('vessel', vesselId) : null,
    trip: tripId ? await records.get('trip', tripId) : null,
  };
}

function RecordForm({
  title,
  context,
  recordId,
  type,
  schema,
  createValues,
  toFields,
  onSave,
  isDeletable = true,
  children,
}) {
  const navigation = useNavigation();
  const { records } = useServices();
  const { createId } = usePlatform();
  const form = useRecordForm({
    createValues: () => ({
      ...createValues(context.record, { ...context, timeZone: getDeviceTimeZone() }),
      id: recordId ?? createId(),
      vesselId: context.vesselId,
      isNew: !recordId,
    }),
    schema,
    onSave(values, initialValues) {
      // Saving revives a record that another phone deleted while the form was open.
      const changes = { ...getFormChanges(toFields, values, initialValues), deleted: false };
      return onSave ? onSave(changes, values) : records.save(type, changes);
    },
    savedMessage: 'Saved on this phone',
  });

  async function closeForm() {
    await form.closeDraft();
    navigation.goBack();
  }

  const saveLabel = recordId ? 'Save Changes' : `Save ${RECORD_NOUNS[type]}`;
  return (
    <FormScreen title={title} form={form} saveLabel={saveLabel}>
      {children}
      {recordId && isDeletable ? (
        <DeleteRecordButton type={type} recordId={recordId} onDeleted={closeForm} />
      ) : null}
    </FormScreen>
  );
}

/**
 * The form of a maintenance record; its children are the fields. It edits the route's `recordId`,
 * or else adds a record for the route's `vesselId` and `tripId`.
 * @param {string} type The record type.
 * @param {import('yup').ObjectSchema} schema
 * @param {(record: object | null, context: { vessel, trip, timeZone }) => object} createValues
 * @param {(values: object) => object} toFields Converts valid form values to record fields.
 * @param {(changes: object, values: object) => Promise<object>} [onSave] Replaces `records.save`.
 * @param {boolean} [isDeletable] False for a record whose detail screen has the Delete button.
 */
export default function RecordFormScreen(props) {
  const { key, params = {} } = useRoute();
  const noun = RECORD_NOUNS[props.type];
  const title = `${params.recordId ? 'Edit' : 'Add'} ${noun}`;
  // Read once: a sync while the form is open must not replace it.
  const query = useLogQuery(
    ['maintenanceForm', key],
    ({ records }) => loadFormContext(records, props.type, params),
    { staleTime: 'static' },
  );
  if (query.data || params.draft) {
    return <RecordForm {...props} title={title} context={query.data} recordId={params.recordId} />;
  }
  return (
    <Screen title={title}>
      <QueryState query={query} missingTitle={`This ${noun.toLowerCase()} has been deleted.`} />
    </Screen>
  );
}
