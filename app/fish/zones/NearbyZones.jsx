import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import QueryState from '../../../components/QueryState';
import ZoneIcon from '../../../components/zones/ZoneIcon';
import { spacing } from '../../../config/theme';
import { useReferenceQuery } from '../../../context/queries';
import { formatCount } from '../../../domain/text';
import { formatKilometres } from '../../../domain/units';
import { getZoneTitle, NEAR_ZONE_RADIUS_KM, ZONE_KINDS } from '../../../domain/zones';

function describeResult({ zones, parkNames }) {
  const range = `within ${NEAR_ZONE_RADIUS_KM}\u00a0km`;
  if (zones.length > 0) return `${formatCount(zones.length, 'zone')} ${range}`;
  if (parkNames.length === 0) return `No zone data ${range}`;
  return `${parkNames.join(' and ')}: no restricted zones ${range}`;
}

/** The zones around `origin`, nearest first. The rows hold still while the boat moves. */
export default function NearbyZones({ origin, onSelect }) {
  const [{ lat, lon }] = useState(origin);
  const query = useReferenceQuery(
    ['nearbyZones', lat, lon],
    ({ zones }) => zones.findNear({ lat, lon }, NEAR_ZONE_RADIUS_KM),
    { structuralSharing: false },
  );
  return (
    <QueryState query={query}>
      {(result) => (
        <>
          <AppText variant="section" role="heading">
            {describeResult(result)}
          </AppText>
          <View style={styles.rows}>
            {result.zones.map((zone, index) => (
              <Fragment key={zone.id}>
                {index > 0 && <Divider />}
                <ListRow
                  leading={<ZoneIcon kind={zone.kind} />}
                  title={getZoneTitle(zone)}
                  subtitle={ZONE_KINDS[zone.kind].label}
                  value={zone.distanceKm === 0 ? 'Inside' : formatKilometres(zone.distanceKm)}
                  onPress={() => onSelect(zone)}
                />
              </Fragment>
            ))}
          </View>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
