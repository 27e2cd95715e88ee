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

// About 50 km across a phone.
const AREA_ZOOM = 9.2;

/**
 * The zones around `center`, with their legend and a sheet.
 * @param {object} spot The GPS position if `isNearMe`, else the chosen area.
 * @param {{ zone: object } | { parkName: string | null } | { isList: true } | null} selection What
 *   the sheet shows: a zone, a tapped point that is in none, or the zones nearby.
 */
export default function ZoneMap({ center, spot, isNearMe, selection, onSelect }) {
  const services = useServices();
  const { showError } = useFeedback();
  const [viewport, setViewport] = useState(null);
  const zones = useViewportZones(viewport);
  const areaCamera = useMemo(() => ({ center, zoom: AREA_ZOOM }), [center]);
  // A move by the list or the button holds until the area changes.
  const [move, setMove] = useState(null);
  const moveCamera = (camera) => setMove({ center, camera });
  const [sheetHeight, setSheetHeight] = useState(0);
  const [legendHeight, setLegendHeight] = useState(0);
  const bottom = Math.max(sheetHeight, legendHeight);
  const padding = useMemo(() => ({ bottom }), [bottom]);
  const markers = useMemo(
    () => (isNearMe ? [] : [{ ...center, id: 'area', kind: 'location' }]),
    [center, isNearMe],
  );

  async function selectPoint(coordinates) {
    try {
      const { currentZone, parkName } = await services.zones.getStatus(coordinates);
      onSelect(currentZone ? { zone: currentZone } : { parkName });
    } catch (error) {
      showError('The zones didn’t load', error);
    }
  }

  function selectListedZone(zone) {
    moveCamera({ bounds: zone.bounds });
    onSelect({ zone });
  }

  function renderSelection() {
    if (selection.zone) return <ZoneSummary zone={selection.zone} />;
    if (selection.isList) return <NearbyZones origin={spot} onSelect={selectListedZone} />;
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
        camera={move?.center === center ? move.camera : areaCamera}
        padding={padding}
        onPress={selectPoint}
        onMarkerPress={selectPoint}
        onViewportChange={setViewport}
      />
      {!selection && (
        <MapButton
          icon="locate-outline"
          accessibilityLabel={isNearMe ? 'Show my position' : 'Show the chosen area'}
          onPress={() => moveCamera({ center: spot })}
          style={[styles.centerButton, { bottom: bottom + spacing.md }]}
        />
      )}
      <ZoneLegend
        zones={zones}
        onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
      />
      <MapSheet
        isOpen={selection !== null}
        onClose={() => onSelect(null)}
        onHeightChange={setSheetHeight}
      >
        {selection && renderSelection()}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centerButton: { position: 'absolute', right: spacing.lg },
});
