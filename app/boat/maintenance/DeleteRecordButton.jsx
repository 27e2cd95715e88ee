import Button from '../../../components/Button';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useConfirmDeletion } from '../../../context/useConfirmDeletion';
import {
  describeTripDeletion,
  describeVesselDeletion,
} from '../../../domain/maintenance/deletionText';
import { capitalizeText } from '../../../domain/text';
import { RECORD_NOUNS } from './recordNouns';

async function describeConsequence(maintenance, type, recordId) {
  if (type === 'vessel') return describeVesselDeletion(await maintenance.countRecords(recordId));
  if (type === 'trip')
    return describeTripDeletion((await maintenance.getTrip(recordId)).fuelEntries.length);
  return null;
}

/** Deletes a maintenance record, after a dialog that says what happens to its entries. */
export default function DeleteRecordButton({ type, recordId, onDeleted }) {
  const { maintenance, records } = useServices();
  const { showError, showSuccess } = useFeedback();
  const confirmDeletion = useConfirmDeletion();
  const noun = RECORD_NOUNS[type].toLowerCase();

  async function deleteRecord() {
    const consequence = await describeConsequence(maintenance, type, recordId);
    if (!(await confirmDeletion(`this ${noun}`, consequence))) return;
    await (type === 'vessel' ? maintenance.removeVessel(recordId) : records.remove(type, recordId));
    showSuccess(`${capitalizeText(noun)} deleted`);
    await onDeleted();
  }

  return (
    <Button
      label={`Delete ${RECORD_NOUNS[type]}`}
      icon="trash-outline"
      variant="dangerText"
      onPress={() => deleteRecord().catch((error) => showError('Not deleted', error))}
    />
  );
}
