import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useLogQuery } from '../../context/queries';
import { getDistanceKm } from '../../domain/geo';
import { estimateRoundTripLitres } from '../../domain/maintenance/consumption';
import { formatNauticalMiles } from '../../domain/units';
import AppText from '../AppText';
import Icon from '../Icon';
import useMaintenanceUnits from './useMaintenanceUnits';
import useVessels from './useVessels';

/** The fuel to carry from `origin` to `target` and back. Empty without an average L/nm. */
export default function FuelEstimate({ origin, target }) {
  const { vessel } = useVessels();
  const { fuelUnit } = useMaintenanceUnits();
  const { data: averages } = useLogQuery(
    ['averages', vessel?.id],
    ({ maintenance }) => maintenance.getAverages(vessel.id),
    { enabled: vessel !== null },
  );
  const distanceKm = getDistanceKm(origin, target);
  if (!averages?.litresPerNm || distanceKm === 0) return null;

  const litres = estimateRoundTripLitres(distanceKm, averages.litresPerNm);
  const volume = Math.ceil(litres / fuelUnit.litres).toLocaleString('en-AU');
  return (
    <View accessible style={styles.row}>
      <Icon name="water-outline" size={20} />
      <View style={styles.texts}>
        <AppText variant="label">{`Fuel estimate: ${volume} ${fuelUnit.symbol} there and back`}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${formatNauticalMiles(2 * distanceKm)} in a straight line at ${vessel.name}’s average, with a third in reserve.`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
