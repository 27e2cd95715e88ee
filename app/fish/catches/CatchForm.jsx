import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import Card from '../../../components/Card';
import PhotoField from '../../../components/fields/PhotoField';
import FormScreen from '../../../components/FormScreen';
import useConfirmZone from '../../../components/zones/useConfirmZone';
import { useServices } from '../../../context/AppContext';
import { useConfirmAccuracy } from '../../../context/useConfirmAccuracy';
import { useOpenPage } from '../../../context/useOpenPage';
import { useRecordForm } from '../../../context/useRecordForm';
import { catchSchema, getCatchChanges, shouldPredictTide } from '../../../domain/catchForm';
import { resolvePositionInput } from '../../../domain/positionInput';
import ConditionsFields from './ConditionsFields';
import DetailsFields from './DetailsFields';
import MeasurementFields from './MeasurementFields';
import MethodFields from './MethodFields';
import PhotoOriginOffer from './PhotoOriginOffer';
import SpeciesField from './SpeciesField';

const MAX_PHOTO_COUNT = 5;

/** The fields of a new or an edited catch, and their saving. */
export default function CatchForm({ title, createValues }) {
  const navigation = useNavigation();
  const { catches, tides } = useServices();
  const openPage = useOpenPage();
  const confirmAccuracy = useConfirmAccuracy();
  const confirmZone = useConfirmZone();
  const [photoOrigin, setPhotoOrigin] = useState(null);

  async function saveCatch(values, initialValues) {
    if (!(await confirmAccuracy(values.position))) return null;
    const { coordinates } = resolvePositionInput(values.position);
    if (coordinates && !(await confirmZone(coordinates))) return null;
    const tide = shouldPredictTide(values, initialValues)
      ? await tides.getCatchTide(coordinates, values.caughtAt)
      : {};
    const changes = getCatchChanges({ ...values, ...tide }, initialValues);
    return catches.save(changes, values.photos, initialValues.photos);
  }

  const form = useRecordForm({
    createValues,
    schema: catchSchema,
    savedMessage: 'Catch saved on this phone',
    onSave: saveCatch,
    onSaved: (record, { isNew }) =>
      isNew ? openPage('CatchDetail', { catchId: record.id }) : navigation.goBack(),
  });
  const { errors } = useFormState({ control: form.control });

  return (
    <FormScreen title={title} form={form} saveLabel="Save Catch">
      <PhotoField maxCount={MAX_PHOTO_COUNT} saveDraft={form.saveDraft} onOrigin={setPhotoOrigin} />
      {photoOrigin && (
        <PhotoOriginOffer origin={photoOrigin} form={form} onApplied={() => setPhotoOrigin(null)} />
      )}
      <Card>
        <SpeciesField form={form} />
        <MeasurementFields units={form.initialValues.units} errors={errors} />
        <MethodFields form={form} />
      </Card>
      <ConditionsFields form={form} errors={errors} />
      <DetailsFields form={form} errors={errors} />
    </FormScreen>
  );
}
