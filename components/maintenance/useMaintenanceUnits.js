import { useRegionCode, useUnits } from '../../context/AppContext';
import { getFuelUnit } from '../../domain/fuelUnits';
import { getCurrency } from '../../domain/money';

/** Returns the `{ fuelUnit, currency }` of the user's units and region. */
export default function useMaintenanceUnits() {
  const regionCode = useRegionCode();
  return { fuelUnit: getFuelUnit(useUnits(), regionCode), currency: getCurrency(regionCode) };
}
