import { useWatch } from 'react-hook-form';

import FormTextField from '../../../../components/fields/FormTextField';
import SelectField from '../../../../components/fields/SelectField';
import useVessels from '../../../../components/maintenance/useVessels';
import { useServices } from '../../../../context/AppContext';
import { ENGINE_TYPES, PREMIX_ENGINE_TYPE } from '../../../../domain/maintenance/labels';
import {
  createVesselValues,
  getRatioOptions,
  toVesselFields,
  VESSEL_SCHEMA,
} from '../../../../domain/maintenance/vesselForm';
import BoundField from './BoundField';
import ChipField from './ChipField';
import FieldCard from './FieldCard';
import RecordFormScreen from './RecordFormScreen';

function VesselFields() {
  const [engineType, defaultRatio] = useWatch({ name: ['engineType', 'defaultRatio'] });
  return (
    <FieldCard>
      <FormTextField
        name="name"
        label="Name"
        hint="The Mayday script uses this name."
        autoCapitalize="words"
      />
      <BoundField name="engineType" Control={ChipField} label="Engine" options={ENGINE_TYPES} />
      {engineType === PREMIX_ENGINE_TYPE && (
        <BoundField
          name="defaultRatio"
          Control={SelectField}
          label="Usual ratio"
          options={getRatioOptions(defaultRatio)}
        />
      )}
    </FieldCard>
  );
}

/** Adds a vessel and picks it, or edits the route's `recordId`. */
export default function VesselFormScreen() {
  const { records } = useServices();
  const { selectVessel } = useVessels();

  async function saveVessel(changes) {
    const vessel = await records.save('vessel', changes);
    selectVessel(vessel.id);
    return vessel;
  }

  return (
    <RecordFormScreen
      type="vessel"
      schema={VESSEL_SCHEMA}
      createValues={createVesselValues}
      toFields={toVesselFields}
      onSave={saveVessel}
    >
      <VesselFields />
    </RecordFormScreen>
  );
}
