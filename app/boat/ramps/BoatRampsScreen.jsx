import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import AreaPrompt from '../../../components/area/AreaPrompt';
import AreaSelector from '../../../components/area/AreaSelector';
import useArea from '../../../components/area/useArea';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import MapView from '../../../components/map/MapView';
import MarkIcon from '../../../components/marks/MarkIcon';
import ReferenceGapNotice from '../../../components/ReferenceGapNotice';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import { spacing } from '../../../config/theme';
import { useReferenceQuery } from '../../../context/queries';
import { useStyles } from '../../../context/ThemeContext';
import { useIsHeightCompact } from '../../../context/useFontScale';
import { getBoundsOfPoints } from '../../../domain/geo';
import {
  describeRamp,
  getRampTitle,
  NEAR_RAMP_RADIUS_KM,
  toRampMarker,
} from '../../../domain/ramps';
import { formatCount } from '../../../domain/text';
import { formatKilometres } from '../../../domain/units';
import { findRampsNear } from '../../../services/reference/findRampsNear';

const FRAMED_RAMP_COUNT = 5;
const RANGE = `within ${NEAR_RAMP_RADIUS_KM}\u00a0km`;

function RampMap({ ramps, center, position, onSelect }) {
  const styles = useStyles(createStyles);
  const isHeightCompact = useIsHeightCompact();
  const markers = useMemo(() => ramps.map(toRampMarker), [ramps]);
  const camera = useMemo(
    () => ({ bounds: getBoundsOfPoints([center, ...ramps.slice(0, FRAMED_RAMP_COUNT)]) }),
    [center, ramps],
  );
  return (
    <MapView
      accessibilityLabel="Map of boat ramps"
      markers={markers}
      position={position}
      camera={camera}
      onMarkerPress={(marker) => onSelect(ramps.find((ramp) => ramp.id === marker.id))}
      style={[styles.map, isHeightCompact && styles.compactMap]}
    />
  );
}

/** The boat ramps around the user or a chosen area, on a map and in a list, nearest first. */
export default function BoatRampsScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const areaState = useArea();
  const { center, position } = areaState;
  const query = useReferenceQuery(
    ['nearbyRamps', center?.lat, center?.lon],
    ({ reference }) => findRampsNear(reference, center),
    { enabled: center !== null },
  );
  const ramps = query.data ?? [];
  const openRamp = (ramp) => navigation.push('RampDetail', { ramp });

  const emptyState = (
    <EmptyState
      icon="trail-sign-outline"
      title={`No ramps listed ${RANGE}`}
      message="There may be ramps here that Tidemark doesn’t have."
    >
      <ReferenceGapNotice type="ramps" noun="ramps" />
      <Button label="Try Another Area" onPress={areaState.chooseArea} />
    </EmptyState>
  );
  const header = ramps.length > 0 && (
    <AppText variant="label" color="textMuted">
      {formatCount(ramps.length, 'ramp')} {RANGE}
    </AppText>
  );

  return (
    <Screen title="Boat Ramps" isScrollable={false}>
      <View style={styles.selector}>
        <AreaSelector areaState={areaState} />
      </View>
      {ramps.length > 0 && (
        <RampMap ramps={ramps} center={center} position={position} onSelect={openRamp} />
      )}
      <RowList
        query={center ? query : undefined}
        items={ramps}
        header={header}
        renderRow={(ramp) => (
          <ListRow
            leading={<MarkIcon kind="ramp" />}
            title={getRampTitle(ramp)}
            subtitle={describeRamp(ramp)}
            value={formatKilometres(ramp.distanceKm)}
            onPress={() => openRamp(ramp)}
          />
        )}
        emptyState={center ? emptyState : <AreaPrompt areaState={areaState} />}
      />
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    selector: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
    },
    map: { flexGrow: 0, height: '38%' },
    compactMap: { height: '30%', minHeight: 160 },
  });
