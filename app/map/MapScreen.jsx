import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import LiveMapView from '../../components/map/LiveMapView';
import MapSheet from '../../components/map/MapSheet';
import useHomeCamera from '../../components/map/useHomeCamera';
import useViewportMarkers from '../../components/map/useViewportMarkers';
import Screen from '../../components/Screen';
import useViewportZones from '../../components/zones/useViewportZones';
import ZoneSummary from '../../components/zones/ZoneSummary';
import { MARK_KINDS } from '../../config/markKinds';
import { shadows, spacing } from '../../config/theme';
import { useAppStore, useServices, useStores } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { isCourseUnderway } from '../../domain/course';
import { isInBounds } from '../../domain/geo';
import KindFilter from './KindFilter';
import MapActions from './MapActions';
import MarkSummary from './MarkSummary';
import SaveAreaButton from './SaveAreaButton';
import useRevealedMark from './useRevealedMark';
import useSelectedMark from './useSelectedMark';

// The height of the zoom buttons and Locate, one above the other.
const MIN_HEIGHT_FOR_LOCATE = 196;

function MapNotice({ markersQuery, hasNoMarks }) {
  if (markersQuery.error) {
    return (
      <Banner
        tone="danger"
        message="Your marks didn’t load."
        actionLabel="Retry"
        onAction={markersQuery.refetch}
        style={styles.notice}
      />
    );
  }
  return hasNoMarks && <Banner message="Press and hold to add a mark." style={styles.notice} />;
}

/** The user's catches and marks on a map: the Map tab, or a page that opens on `marker`. */
export default function MapScreen({ navigation, route }) {
  const initialMarker = route.params?.marker;
  const { marks, zones } = useServices();
  const { confirm, showError } = useFeedback();
  const stores = useStores();
  const courseTarget = useAppStore('course', ({ course }) =>
    isCourseUnderway(course) ? course.target : null,
  );
  const homeCamera = useHomeCamera(initialMarker);
  const { camera, viewport, moveCamera } = homeCamera;
  const [filterKinds, setFilterKinds] = useState([]);
  const kinds = filterKinds.length > 0 ? filterKinds : undefined;
  const markersQuery = useViewportMarkers(viewport, kinds);
  const { selectedMark, sameSpotMarks, selectMarker } = useSelectedMark(initialMarker);
  const viewportZones = useViewportZones(viewport);
  const [tappedZone, setTappedZone] = useState(null);
  const selectedZone = selectedMark ? null : tappedZone;
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const padding = useMemo(
    () => ({ top: overlayHeight, bottom: sheetHeight }),
    [overlayHeight, sheetHeight],
  );
  useRevealedMark(selectedMark, padding, homeCamera);
  const isCramped =
    sheetHeight > 0 && viewport?.size.height - overlayHeight - sheetHeight < MIN_HEIGHT_FOR_LOCATE;

  function closeSheet() {
    selectMarker(null);
    setTappedZone(null);
  }

  function handleMarkerPress(marker) {
    setTappedZone(null);
    selectMarker(marker);
  }

  async function selectZoneAt(coordinates) {
    const [zone = null] = await zones.findAt(coordinates);
    selectMarker(null);
    setTappedZone(zone);
  }

  function handleFilterChange(nextKinds) {
    setFilterKinds(nextKinds);
    closeSheet();
  }

  async function showAllMarks() {
    const bounds = await marks.findExtent({ kinds });
    if (bounds) {
      moveCamera({ bounds });
      return;
    }
    const labels = filterKinds.map((kind) => MARK_KINDS[kind].pluralLabel.toLowerCase());
    const title = `No ${labels.join(' or ') || 'marks'} on the map yet`;
    confirm({ title, confirmLabel: 'OK', cancelLabel: null });
  }

  function listMarks() {
    const { position } = stores.position.getState();
    const isBoatInView = position && viewport && isInBounds(position, viewport.bounds);
    const area =
      viewport && !isBoatInView ? { name: 'the centre of the map', ...viewport.center } : null;
    navigation.push('NearbyMarks', { area });
  }

  const actions = (
    <>
      <IconButton icon="list-outline" label="List these marks" onPress={listMarks} />
      {!initialMarker && <SaveAreaButton viewport={viewport} />}
      <IconButton
        icon="scan-outline"
        label="Show all marks"
        onPress={() => showAllMarks().catch((error) => showError('Your marks didn’t load', error))}
      />
    </>
  );

  return (
    <Screen title="Map" isHome={!initialMarker} isScrollable={false} actions={actions}>
      <LiveMapView
        markers={markersQuery.data}
        selectedMarker={selectedMark}
        zones={viewportZones}
        selectedZoneId={selectedZone?.id}
        shouldPrompt={!initialMarker}
        courseTarget={courseTarget}
        camera={camera}
        padding={padding}
        onMarkerPress={handleMarkerPress}
        onPress={(coordinates) => selectZoneAt(coordinates).catch(closeSheet)}
        onLongPress={(coordinates) => navigation.navigate('MarkForm', { coordinates })}
        onViewportChange={homeCamera.handleViewportChange}
      />
      <View
        style={styles.overlay}
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
      >
        <KindFilter selectedKinds={filterKinds} onChange={handleFilterChange} />
        <MapNotice markersQuery={markersQuery} hasNoMarks={homeCamera.hasNoMarks} />
      </View>
      {!isCramped && <MapActions bottom={sheetHeight} onLocate={homeCamera.focusOn} />}
      <MapSheet
        isOpen={Boolean(selectedMark || selectedZone)}
        onClose={closeSheet}
        onHeightChange={setSheetHeight}
      >
        {selectedZone && <ZoneSummary zone={selectedZone} />}
        {selectedMark && (
          <MarkSummary mark={selectedMark} sameSpotMarks={sameSpotMarks} onSelect={selectMarker} />
        )}
      </MapSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  notice: { marginHorizontal: spacing.lg, ...shadows.card },
});
