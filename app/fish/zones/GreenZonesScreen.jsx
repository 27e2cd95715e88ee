import { ScrollView, StyleSheet } from 'react-native';

import AreaPrompt from '../../../components/area/AreaPrompt';
import AreaSelector from '../../../components/area/AreaSelector';
import useArea from '../../../components/area/useArea';
import GpsBanner from '../../../components/course/GpsBanner';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { spacing } from '../../../config/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useIsHeightCompact } from '../../../context/useFontScale';
import { useLivePosition } from '../../../context/usePosition';
import { getBoundsAround } from '../../../domain/geo';
import { NEAR_ZONE_RADIUS_KM } from '../../../domain/zones';
import useZoneMapState from './useZoneMapState';
import ZoneMap from './ZoneMap';
import ZoneNotices from './ZoneNotices';

const CLOSE_UP_RADIUS_KM = 3;
const LIST_MAP_RADIUS_KM = 6;

/** The marine park zones around the user or a chosen area, and whether fishing is allowed there. */
export default function GreenZonesScreen() {
  const styles = useStyles(createStyles);
  const areaState = useArea();
  const { center, mode } = areaState;
  const isNearMe = mode === 'nearMe';
  // The boat drifts, so the banner follows the GPS, while the map stays on the first fix.
  const gps = useLivePosition({ isEnabled: isNearMe, shouldPrompt: false });
  const mapState = useZoneMapState(center);
  // An open sheet leaves a compact window too little map to keep the selector as well.
  const isSelectorHidden = useIsHeightCompact() && mapState.selection !== null;

  if (!center) {
    return (
      <Screen title="Green Zones">
        <AreaSelector areaState={areaState} />
        <AreaPrompt areaState={areaState} />
      </Screen>
    );
  }

  const spot = isNearMe ? (gps.position ?? center) : center;
  const listButton = (
    <IconButton
      icon="list-outline"
      label={`Zones within ${NEAR_ZONE_RADIUS_KM} km`}
      onPress={() =>
        mapState.select({
          isList: true,
          camera: { bounds: getBoundsAround(spot, LIST_MAP_RADIUS_KM) },
        })
      }
    />
  );
  return (
    <Screen title="Green Zones" isScrollable={false} actions={listButton}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        {!isSelectorHidden && <AreaSelector areaState={areaState} />}
        <ZoneNotices
          spot={spot}
          isNearMe={isNearMe}
          onShowRules={(zone) =>
            mapState.select({ zone, camera: { bounds: getBoundsAround(spot, CLOSE_UP_RADIUS_KM) } })
          }
        />
        {isNearMe && <GpsBanner gps={gps} />}
      </ScrollView>
      <ZoneMap center={center} spot={spot} isNearMe={isNearMe} mapState={mapState} />
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { flexGrow: 0, flexShrink: 0, maxHeight: '65%', backgroundColor: colors.surface },
    panelContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
  });
