import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRegionCamera } from '../../config/map';
import { useRegionCode } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { getPrefetchBounds } from '../../domain/map/projection';
import MapControls from './MapControls';
import ScaleBar from './ScaleBar';
import useCoastline from './useCoastline';
import useMapImplementation from './useMapImplementation';

/**
 * @typedef {import('../../domain/geo').Coordinates} Coordinates
 * @typedef {import('../../domain/map/clusters').Marker} Marker
 * @typedef {import('../../domain/map/projection').View & {
 *   size: import('../../domain/map/projection').Size,
 *   bounds: import('../../domain/geo').Bounds, isUserGesture: boolean }} Viewport
 *
 * @typedef {object} MapViewProps Arrays and `camera` are compared by identity, so memoise them.
 * @property {Marker[]} [markers] Clustered.
 * @property {Marker} [selectedMarker] Drawn larger, above the others, and never clustered.
 * @property {{ id: string, polygon: object, bounds: object, color: string }[]} [zones]
 * @property {string} [selectedZoneId]
 * @property {{ origin: Coordinates, destination: Coordinates }} [courseLine]
 * @property {Coordinates[]} [track]
 * @property {Coordinates & { headingDegrees?: number, speedMps?: number }} [position]
 * @property {import('../../domain/map/projection').Camera} [camera] The map moves to each new
 *   camera, and the user moves it freely in between. The default shows the user's region.
 * @property {{ top?: number, bottom?: number }} [padding] Points that the screen's overlays cover.
 * @property {boolean} [isInteractive]
 * @property {(marker: Marker) => void} [onMarkerPress]
 * @property {(coordinates: Coordinates) => void} [onPress] A press that hit no marker.
 * @property {(coordinates: Coordinates) => void} [onLongPress]
 * @property {(viewport: Viewport) => void} [onViewportChange] Called at layout and after a move.
 *
 * @typedef {MapViewProps & { size: { width: number, height: number } | null,
 *   land: { polygon: object, bounds: object }[], isSatellite: boolean, onLoadError: () => void
 * }} MapImplementationProps What Mapbox, the grid map and the test fake receive. `size` is null
 *   until the first layout.
 */

const NO_ITEMS = [];
const NO_PADDING = {};

/** Returns what the map is missing, or null. */
function getNote({ isGridMap, canRetry }, land) {
  // Without this note, a region with no coastline data would look like open water.
  if (isGridMap && land?.length === 0) return 'No land outlines saved for this area';
  return canRetry ? 'The detailed map didn’t load' : null;
}

/** Holds the latest camera from the screen or a zoom button. A removed `camera` moves nothing. */
function useActiveCamera(camera) {
  const regionCode = useRegionCode();
  const [state, setState] = useState({
    activeCamera: camera ?? getRegionCamera(regionCode),
    isFromButton: false,
  });
  const [previousCamera, setPreviousCamera] = useState(camera);
  if (camera !== previousCamera) {
    setPreviousCamera(camera);
    if (camera) setState({ activeCamera: camera, isFromButton: false });
  }
  const setButtonCamera = useCallback(
    (activeCamera) => setState({ activeCamera, isFromButton: true }),
    [],
  );
  return { ...state, setButtonCamera };
}

/**
 * The app's map: Mapbox where it is available and chosen, else the grid map.
 * @param {MapViewProps & { style?: object, accessibilityLabel?: string }} props
 */
export default function MapView({
  markers = NO_ITEMS,
  zones = NO_ITEMS,
  track = NO_ITEMS,
  padding = NO_PADDING,
  isInteractive = true,
  camera,
  onViewportChange,
  accessibilityLabel = 'Map',
  style,
  ...implementationProps
}) {
  const { colors } = useTheme();
  const implementation = useMapImplementation();
  const [size, setSize] = useState(null);
  const [viewport, setViewport] = useState(null);
  const land = useCoastline(viewport && getPrefetchBounds(viewport.bounds)).data;
  const { activeCamera, isFromButton, setButtonCamera } = useActiveCamera(camera);

  function handleViewportChange(nextViewport) {
    setViewport(nextViewport);
    onViewportChange?.({
      ...nextViewport,
      isUserGesture: nextViewport.isUserGesture || isFromButton,
    });
  }

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View
      testID="map-frame"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: colors.mapWater }, style]}
    >
      <implementation.Component
        {...implementationProps}
        markers={markers}
        zones={zones}
        track={track}
        land={land ?? NO_ITEMS}
        padding={padding}
        size={size}
        camera={activeCamera}
        isInteractive={isInteractive}
        isSatellite={implementation.isSatellite}
        onLoadError={implementation.handleLoadError}
        onViewportChange={handleViewportChange}
      />
      {isInteractive && viewport && (
        <>
          <ScaleBar
            viewport={viewport}
            bottom={padding.bottom ?? 0}
            note={getNote(implementation, land)}
          />
          <MapControls
            implementation={implementation}
            viewport={viewport}
            top={padding.top ?? 0}
            onCameraChange={setButtonCamera}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
