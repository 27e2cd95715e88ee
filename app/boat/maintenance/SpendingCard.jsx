import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import StatisticRow from '../../../components/StatisticRow';
import { spacing } from '../../../config/theme';
import { useIsHeightCompact } from '../../../context/useFontScale';
import { formatCompactMoney } from '../../../domain/money';
import { getRateStatistics } from './rateStatistics';
import SpendingChart from './SpendingChart';

const PLOT_HEIGHT = 52;
// Below this width the three figures fit one line only without the year in their labels.
const NARROW_WINDOW_WIDTH = 360;

/**
 * A vessel's average, and its spending in `pickedYear` or else the latest year with entries.
 * Empty until the vessel has a fill-up or a service entry. Where the chart would push the logs out
 * of the window, it is left to Totals per Year.
 */
export default function SpendingCard({ summary, pickedYear, onPickYear, onShowTotals }) {
  const { fuelUnit, currency } = useMaintenanceUnits();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isHeightCompact = useIsHeightCompact();
  const { averages, yearlyTotals } = summary;
  if (yearlyTotals.length === 0) return null;

  const pickedIndex = yearlyTotals.findIndex(({ year }) => year === pickedYear);
  const index = Math.max(pickedIndex, 0);
  const { year, fuelCents, serviceCents, monthlyCents } = yearlyTotals[index];
  const [earlierYear, laterYear] = [yearlyTotals[index + 1]?.year, yearlyTotals[index - 1]?.year];
  const [perHour, perNm] = getRateStatistics(averages, fuelUnit);
  const getMoneyStatistic = (name, cents) => ({
    label: isNarrow ? name : `${name} ${year}`,
    parts: [{ value: formatCompactMoney(cents, currency) }],
  });

  return (
    <Card style={styles.card}>
      <StatisticRow
        statistics={[
          { label: 'Average', parts: perHour.parts ?? perNm.parts },
          getMoneyStatistic('Fuel', fuelCents),
          getMoneyStatistic('Service', serviceCents),
        ]}
      />
      {!isHeightCompact && (
        <SpendingChart year={year} monthlyCents={monthlyCents} plotHeight={PLOT_HEIGHT} />
      )}
      <View style={styles.footer}>
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            label="Earlier year"
            size={20}
            isDisabled={!earlierYear}
            onPress={() => onPickYear(earlierYear)}
          />
          <AppText variant="strong">{year}</AppText>
          <IconButton
            icon="chevron-forward"
            label="Later year"
            size={20}
            isDisabled={!laterYear}
            onPress={() => onPickYear(laterYear)}
          />
        </View>
        <Button label="Totals per Year" variant="text" onPress={onShowTotals} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0, gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    marginTop: -spacing.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
