import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import DetailRow from '../../../components/DetailRow';
import EmptyState from '../../../components/EmptyState';
import useMaintenanceUnits from '../../../components/maintenance/useMaintenanceUnits';
import QueryState from '../../../components/QueryState';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../config/theme';
import { useLogQuery } from '../../../context/queries';
import { formatVolume } from '../../../domain/fuelUnits';
import { formatMoney } from '../../../domain/money';
import SpendingChart from './SpendingChart';

function YearlyTotals({ yearlyTotals }) {
  const navigation = useNavigation();
  const { fuelUnit, currency } = useMaintenanceUnits();
  if (yearlyTotals.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="Nothing spent yet"
        message="Fill-ups and servicing add up here."
      >
        <Button label="Back to Maintenance" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return yearlyTotals.map(({ year, litres, fuelCents, serviceCents, monthlyCents }) => (
    <Fragment key={year}>
      <SectionHeader title={year} />
      <RowGroup>
        <View style={styles.chart}>
          <SpendingChart year={year} monthlyCents={monthlyCents} />
        </View>
        <DetailRow
          icon="water-outline"
          label={litres > 0 ? `Fuel · ${formatVolume(litres, fuelUnit)}` : 'Fuel'}
          value={formatMoney(fuelCents, currency)}
        />
        <DetailRow
          icon="construct-outline"
          label="Service"
          value={formatMoney(serviceCents, currency)}
        />
        <DetailRow
          icon="wallet-outline"
          label={`Total ${year}`}
          value={formatMoney(fuelCents + serviceCents, currency)}
          valueColor="primary"
        />
      </RowGroup>
    </Fragment>
  ));
}

/** What the vessel `vesselId` cost in each year, to the cent and by month. */
export default function YearlyTotalsScreen({ route }) {
  const { vesselId } = route.params;
  const query = useLogQuery(['vesselSummary', vesselId], ({ maintenance }) =>
    maintenance.getSummary(vesselId),
  );
  return (
    <Screen title="Totals per Year">
      <QueryState query={query}>
        {({ yearlyTotals }) => <YearlyTotals yearlyTotals={yearlyTotals} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: { padding: spacing.lg, paddingBottom: spacing.md },
});
