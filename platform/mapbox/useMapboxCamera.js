import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CAMERA_ANIMATION_MS } from '../../config/map';
import { fromLonLat, toLonLat } from '../../domain/map/geoJson';
import { createViewport, resolveCamera } from '../../domain/map/projection';

const SETTLE_DELAY_MS = 120;

const toCameraSettings = ({ center, zoom }) => ({
  centerCoordinate: toLonLat(center),
  zoomLevel: zoom,
});

/**
 * Applies the `camera` prop to the Mapbox camera and reports the viewport once it settles.
 * `onMapIdle` is not used because it also waits for tiles, which is slow on a weak signal.
 */
export default function useMapboxCamera({ camera, size, padding, onViewportChange }) {
  const [viewport, setViewport] = useState(() =>
    createViewport(resolveCamera(camera, size, { padding }), size, false),
  );
  const [initialSettings, setInitialSettings] = useState(() => toCameraSettings(viewport));
  const cameraRef = useRef(null);
  const appliedCameraRef = useRef(camera);
  const settleTimerRef = useRef(null);
  const isUserGestureRef = useRef(false);

  function moveTo(view, isUserMove) {
    // Mapbox's MapView mounts its children, the camera among them, only after its first layout.
    if (!cameraRef.current) {
      setInitialSettings(toCameraSettings(view));
      setViewport(createViewport(view, size, false));
      return;
    }
    isUserGestureRef.current = isUserMove;
    cameraRef.current.setCamera({
      ...toCameraSettings(view),
      animationMode: 'easeTo',
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }

  function handleCameraChanged({ properties, gestures }) {
    isUserGestureRef.current ||= gestures.isGestureActive;
    clearTimeout(settleTimerRef.current);
    settleTimerRef.current = setTimeout(() => {
      const view = { center: fromLonLat(properties.center), zoom: properties.zoom };
      setViewport(createViewport(view, size, isUserGestureRef.current));
      isUserGestureRef.current = false;
    }, SETTLE_DELAY_MS);
  }
  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  const applyCamera = useEffectEvent(() => {
    // A camera that follows the boat must not pull the map from under the user's finger.
    if (camera !== appliedCameraRef.current && !isUserGestureRef.current) {
      moveTo(resolveCamera(camera, size, { padding, currentZoom: viewport.zoom }), false);
    }
    appliedCameraRef.current = camera;
  });
  useEffect(() => applyCamera(), [camera]);

  const reportViewport = useEffectEvent(() => {
    onViewportChange(viewport);
  });
  useEffect(() => reportViewport(), [viewport]);

  return { cameraRef, initialSettings, viewport, moveTo, handleCameraChanged };
}
