import FormTextField from '../../../../components/fields/FormTextField';
import useMaintenanceUnits from '../../../../components/maintenance/useMaintenanceUnits';

/** The optional cost of a fill-up or service entry, in the region's currency. */
export default function CostField() {
  const { currency } = useMaintenanceUnits();
  return <FormTextField name="costText" label="Cost" unit={currency} inputMode="decimal" />;
}
