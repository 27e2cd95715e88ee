import { useWatch } from 'react-hook-form';

import Banner from '../../../../components/Banner';
import FormTextField from '../../../../components/fields/FormTextField';
import useMaintenanceUnits from '../../../../components/maintenance/useMaintenanceUnits';
import { useServices } from '../../../../context/AppContext';
import {
  createFuelEntryValues,
  FUEL_ENTRY_SCHEMA,
  getLinkedTripChanges,
  toFuelEntryFields,
} from '../../../../domain/maintenance/fuelForm';
import { formatOil, parsePremix } from '../../../../domain/premix';
import RatioField from '../RatioField';
import BoundField from './BoundField';
import CostField from './CostField';
import EntryDateField from './EntryDateField';
import FieldCard from './FieldCard';
import FieldPair from './FieldPair';
import RecordFormScreen from './RecordFormScreen';
import ToggleField from './ToggleField';
import TripLinkFields from './TripLinkFields';

function FuelFields() {
  const [volumeText, ratioText, isPremix, fuelUnit] = useWatch({
    name: ['volumeText', 'ratioText', 'isPremix', 'fuelUnit'],
  });
  const premix = parsePremix(volumeText, ratioText, fuelUnit);
  const oilMessage = premix
    ? `Oil to add: ${formatOil(premix.litres, premix.ratio, fuelUnit)} at ${premix.ratio}:1`
    : 'Enter the fuel to see how much oil to add.';
  return (
    <FieldCard>
      <FieldPair>
        <FormTextField
          name="volumeText"
          label={fuelUnit.name}
          unit={fuelUnit.symbol}
          inputMode="decimal"
        />
        <CostField />
      </FieldPair>
      {/* Directly below the amount, so that the keyboard does not cover it. */}
      {isPremix && <Banner icon="flask-outline" message={oilMessage} />}
      <BoundField
        name="isPremix"
        Control={ToggleField}
        label="Fuel"
        falseLabel="Straight fuel"
        trueLabel="Premix"
      />
      {isPremix && <BoundField name="ratioText" Control={RatioField} />}
      <EntryDateField />
    </FieldCard>
  );
}

/** Adds or edits a fill-up, and its linked trip. The route's `startingValues` prefill the form. */
export default function FuelEntryFormScreen({ route }) {
  const { maintenance } = useServices();
  const { fuelUnit } = useMaintenanceUnits();
  return (
    <RecordFormScreen
      type="fuelEntry"
      schema={FUEL_ENTRY_SCHEMA}
      createValues={(entry, context) => ({
        ...createFuelEntryValues(entry, { ...context, fuelUnit }),
        ...route.params.startingValues,
      })}
      toFields={toFuelEntryFields}
      onSave={(changes, values) => maintenance.saveFuelEntry(changes, getLinkedTripChanges(values))}
    >
      <FuelFields />
      <TripLinkFields />
    </RecordFormScreen>
  );
}
