import { Camera, Images, MapView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { fromLonLat } from '../../domain/map/geoJson';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/projection';
import { GraticuleLayers, LandLayers } from './BackdropLayers';
import { CourseLayers, HeadingLayer, PositionLayers, ZoneLayers } from './OverlayLayers';
import { MarkerLayers, SelectedMarkerLayers } from './MarkerLayers';
import { STYLE_URLS } from './sdk';
import useMapboxCamera from './useMapboxCamera';
import useMarkerImages from './useMarkerImages';

const STYLE_TIMEOUT_MS = 8000;
const STYLE_TIMEOUT_AFTER_ERROR_MS = 1500;
const ORNAMENT_MARGIN = 8;
const SCALE_BAR_CLEARANCE = 40;
const LOGO_WIDTH = 92;

/**
 * Calls `onLoadError` if `styleUrl` does not load. The SDK reports a missing tile with the same
 * event as a missing style, so an error only shortens the timeout.
 */
function useStyleTimeout(styleUrl, onLoadError) {
  const [loadedStyleUrl, setLoadedStyleUrl] = useState(null);
  const [erroredStyleUrl, setErroredStyleUrl] = useState(null);
  const isLoaded = loadedStyleUrl === styleUrl;
  const timeoutMs = erroredStyleUrl === styleUrl ? STYLE_TIMEOUT_AFTER_ERROR_MS : STYLE_TIMEOUT_MS;
  const reportLoadError = useEffectEvent(() => onLoadError());
  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    const timer = setTimeout(() => reportLoadError(), timeoutMs);
    return () => clearTimeout(timer);
  }, [isLoaded, styleUrl, timeoutMs]);
  return {
    onDidFinishLoadingStyle: () => setLoadedStyleUrl(styleUrl),
    onMapLoadingError: () => setErroredStyleUrl(styleUrl),
  };
}

/**
 * The Mapbox map. Layers stack in the order that they mount, so each stays mounted and is empty
 * when it has nothing to draw.
 * @param {import('../../components/map/MapView').MapImplementationProps} props
 */
export default function MapboxMap(props) {
  const { isInteractive, isSatellite, padding, onMarkerPress } = props;
  const { isDark } = useTheme();
  const styleUrl = isSatellite ? STYLE_URLS.satellite : STYLE_URLS[isDark ? 'dark' : 'light'];
  const styleHandlers = useStyleTimeout(styleUrl, props.onLoadError);
  const { cameraRef, initialSettings, viewport, moveTo, handleCameraChanged } =
    useMapboxCamera(props);
  const images = useMarkerImages();
  const ornamentBottom =
    (padding.bottom ?? 0) + (isInteractive ? SCALE_BAR_CLEARANCE : ORNAMENT_MARGIN);

  return (
    <MapView
      style={styles.map}
      styleURL={styleUrl}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // An Android SurfaceView is not clipped by rounded corners or moved by screen transitions.
      surfaceView={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ left: LOGO_WIDTH, bottom: ornamentBottom }}
      onPress={({ geometry }) => props.onPress?.(fromLonLat(geometry.coordinates))}
      onLongPress={({ geometry }) => props.onLongPress?.(fromLonLat(geometry.coordinates))}
      onCameraChanged={handleCameraChanged}
      {...styleHandlers}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={initialSettings}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={images} />
      <LandLayers land={props.land} />
      <GraticuleLayers viewport={viewport} />
      <ZoneLayers zones={props.zones} selectedZoneId={props.selectedZoneId} />
      <CourseLayers courseLine={props.courseLine} track={props.track} />
      <PositionLayers position={props.position} />
      <MarkerLayers
        markers={props.markers}
        zoom={viewport.zoom}
        onMarkerPress={onMarkerPress}
        onZoom={(view) => moveTo(view, true)}
      />
      <SelectedMarkerLayers marker={props.selectedMarker} onMarkerPress={onMarkerPress} />
      <HeadingLayer position={props.position} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
