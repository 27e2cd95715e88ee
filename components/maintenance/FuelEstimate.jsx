import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useFeedback } from '../../context/FeedbackContext';
import { useLogQuery } from '../../context/queries';
import { getDistanceKm } from '../../domain/geo';
import { estimateRoundTripLitres } from '../../domain/maintenance/consumption';
import { formatNumber } from '../../domain/text';
import { formatNauticalMiles } from '../../domain/units';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import useMaintenanceUnits from './useMaintenanceUnits';
import useVessels from './useVessels';

/** The fuel to carry from `origin` to `target` and back. Empty without an average L/nm. */
export default function FuelEstimate({ origin, target }) {
  const { confirm } = useFeedback();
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
  const volume = formatNumber(Math.ceil(litres / fuelUnit.litres));
  const showMethod = () =>
    confirm({
      title: `About ${volume} ${fuelUnit.symbol} there and back`,
      message: `That is ${formatNauticalMiles(2 * distanceKm)} in a straight line at ${vessel.name}’s average, with a third kept in reserve. Wind, chop and detours burn more.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });

  return (
    <Touchable onPress={showMethod} hitSlop={spacing.sm} style={styles.row}>
      <Icon name="water-outline" size={18} />
      <AppText variant="label" style={styles.text}>
        {`Fuel estimate: ${volume} ${fuelUnit.symbol} there and back`}
      </AppText>
      <Icon name="information-circle-outline" color="textMuted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 32 },
  text: { flex: 1 },
});
