import DetailRow from '../../../components/DetailRow';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import RowGroup from '../../../components/RowGroup';
import { formatRates } from './rateStatistics';

/** A vessel's consumption over its finished trips. Empty until a rate can be calculated. */
export default function VesselAverageRow({ averages }) {
  const { fuelUnit } = useMaintenanceUnits();
  const rates = formatRates(averages, fuelUnit);
  if (rates.length === 0) return null;
  return (
    <RowGroup>
      <DetailRow icon="speedometer-outline" label="Finished trips" value={rates.join(' · ')} />
    </RowGroup>
  );
}
