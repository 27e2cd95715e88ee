import AppText from '../../../components/AppText';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import StatisticRow from '../../../components/StatisticRow';
import SummaryCard from '../../../components/SummaryCard';
import { getRateStatistics } from './rateStatistics';

/** The consumption of a trip or a vessel, per hour and per nautical mile. */
export default function AveragesCard({ title, averages }) {
  const { fuelUnit } = useMaintenanceUnits();
  const hasRate = averages.litresPerHour !== null || averages.litresPerNm !== null;
  return (
    <SummaryCard>
      <AppText variant="secondary" color="onSummaryMuted">
        {title}
      </AppText>
      {hasRate ? (
        <StatisticRow isOnSummary statistics={getRateStatistics(averages, fuelUnit)} />
      ) : (
        <AppText color="onSummary">
          An average needs a linked fill-up, and engine hours or distance.
        </AppText>
      )}
    </SummaryCard>
  );
}
