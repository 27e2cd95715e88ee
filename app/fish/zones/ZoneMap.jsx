import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MapButton from '../../../components/map/MapButton';
import MapSheet from '../../../components/map/MapSheet';
import MapView from '../../../components/map/MapView';
import useViewportZones from '../../../components/zones/useViewportZones';
import ZoneSummary from '../../../components/zones/ZoneSummary';
import { spacing } from '../../../config/theme';
import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import NearbyZones from './NearbyZones';
import UnzonedSpot from './UnzonedSpot';
import ZoneLegend from './ZoneLegend';

const GRATICULE_LABEL_CLEARANCE = 24;

/**
 * The zones around `center`, with their legend and a sheet.
 * @param {object} spot The GPS position if `isNearMe`, else the chosen area.
 * @param {ReturnType<import('./useZoneMapState').default>} mapState
 */
export default function ZoneMap({ center, spot, isNearMe, mapState }) {
  const { selection, select, camera, moveCamera, sheetHeight } = mapState;
  const services = useServices();
  const { showError } = useFeedback();
  const [viewport, setViewport] = useState(null);
  const zones = useViewportZones(viewport);
  const [legendHeight, setLegendHeight] = useState(0);
  const bottom = Math.max(sheetHeight, legendHeight);
  const padding = useMemo(() => ({ bottom }), [bottom]);
  const tappedPoint = selection?.coordinates;
  const markers = useMemo(
    () =>
      [
        !isNearMe && { ...center, id: 'area', kind: 'location' },
        tappedPoint && { ...tappedPoint, id: 'tappedPoint', kind: 'location' },
      ].filter(Boolean),
    [center, isNearMe, tappedPoint],
  );

  const selectZone = (zone) => select({ zone, camera: { bounds: zone.bounds } });

  async function selectPoint(coordinates) {
    try {
      const { currentZone, parkName } = await services.zones.getStatus(coordinates);
      if (currentZone) selectZone(currentZone);
      else select({ parkName, coordinates });
    } catch (error) {
      showError('The zones didn’t load', error);
    }
  }

  function renderSelection() {
    if (selection.zone) return <ZoneSummary zone={selection.zone} />;
    if (selection.isList) return <NearbyZones origin={spot} onSelect={selectZone} />;
    return <UnzonedSpot parkName={selection.parkName} />;
  }

  return (
    <View style={styles.container}>
      <MapView
        accessibilityLabel="Map of zones"
        zones={zones}
        selectedZoneId={selection?.zone?.id}
        position={isNearMe ? spot : null}
        markers={markers}
        camera={camera}
        padding={padding}
        onPress={selectPoint}
        onMarkerPress={selectPoint}
        onViewportChange={setViewport}
      />
      <MapButton
        icon="locate-outline"
        accessibilityLabel={isNearMe ? 'Show my position' : 'Show the chosen area'}
        onPress={() => moveCamera({ center: spot })}
        style={styles.centerButton}
      />
      <ZoneLegend
        zones={zones}
        onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
      />
      <MapSheet
        isOpen={selection !== null}
        onClose={() => select(null)}
        onHeightChange={mapState.handleSheetHeightChange}
      >
        {selection && renderSelection()}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centerButton: { position: 'absolute', top: GRATICULE_LABEL_CLEARANCE, left: spacing.lg },
});
