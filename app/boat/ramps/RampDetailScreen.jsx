import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import NavigateHereButton from '../../../components/course/NavigateHereButton';
import DetailRow from '../../../components/DetailRow';
import Icon from '../../../components/Icon';
import MiniMap from '../../../components/map/MiniMap';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../config/theme';
import { useReferenceQuery } from '../../../context/queries';
import { formatLatitude, formatLongitude } from '../../../domain/coordinates';
import { getBoundsAround } from '../../../domain/geo';
import { preventLineBreaks } from '../../../domain/lineBreaks';
import { toRampMarker } from '../../../domain/ramps';

const SEARCH_RADIUS_KM = 1;

/**
 * Follows `ramp` through a download that lands while the screen is open.
 * @param {import('../../../domain/ramps').Ramp} ramp
 */
function useLatestRamp(ramp) {
  const query = useReferenceQuery(['rampsAround', ramp.lat, ramp.lon], ({ reference }) =>
    reference.getInBounds('ramps', getBoundsAround(ramp, SEARCH_RADIUS_KM)),
  );
  return query.data?.find(({ id }) => id === ramp.id) ?? ramp;
}

/** One boat ramp: where it is, its facilities, and Navigate Here. */
export default function RampDetailScreen({ navigation, route }) {
  const ramp = useLatestRamp(route.params.ramp);
  const marker = toRampMarker(ramp);
  const { kind, name, lat, lon } = marker;

  return (
    <Screen
      title="Boat Ramp"
      footer={<NavigateHereButton target={{ kind, name, lat, lon, ramp }} />}
    >
      <AppText variant="title" role="heading">
        {name}
      </AppText>
      <MiniMap marker={marker} height={150} onPress={null} />
      <RowGroup>
        {ramp.name && ramp.locality && (
          <DetailRow icon="map-outline" label="Area" value={ramp.locality} />
        )}
        <DetailRow
          icon="location-outline"
          label="Position"
          value={[formatLatitude(lat), formatLongitude(lon)].map(preventLineBreaks).join('  ')}
        />
        <DetailRow
          icon="partly-sunny-outline"
          label="Tide and weather here"
          onPress={() => navigation.push('Conditions', { area: { name, lat, lon } })}
        />
      </RowGroup>

      <SectionHeader title="Facilities" />
      <Card style={styles.facilities}>
        {ramp.facilities.map((facility) => (
          <View key={facility} style={styles.facility}>
            <Icon name="checkmark-circle-outline" color="success" size={20} />
            <AppText style={styles.facilityName}>{facility}</AppText>
          </View>
        ))}
        {ramp.facilities.length === 0 && (
          <AppText color="textMuted">None are listed for this ramp.</AppText>
        )}
        {ramp.notes ? <AppText color="textMuted">{ramp.notes}</AppText> : null}
      </Card>
      {ramp.source ? (
        <AppText variant="caption" color="textMuted">
          Source: {ramp.source}
        </AppText>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facilities: { gap: spacing.sm },
  facility: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  facilityName: { flex: 1 },
});
