import AppText from '../../../components/AppText';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import StatisticRow from '../../../components/StatisticRow';
import SummaryCard from '../../../components/SummaryCard';
import { getRateStatistics } from './rateStatistics';

/** The consumption of a trip, per hour and per nautical mile. */
export default function AveragesCard({ averages }) {
  const { fuelUnit } = useMaintenanceUnits();
  const hasRate = averages.litresPerHour !== null || averages.litresPerNm !== null;
  return (
    <SummaryCard>
      <AppText variant="secondary" color="onSummaryMuted">
        Trip average
      </AppText>
      {hasRate ? (
        <StatisticRow isOnSummary statistics={getRateStatistics(averages, fuelUnit)} />
      ) : (
        <AppText color="onSummary">
          Add a fill-up, and engine hours or distance, to see what this trip burned.
        </AppText>
      )}
    </SummaryCard>
  );
}
