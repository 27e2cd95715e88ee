import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CAMERA_ANIMATION_MS } from '../../../config/map';
import {
  createViewport,
  fromWorldPoint,
  getWorldSize,
  resolveCamera,
  TILE_SIZE,
  toWorldPoint,
  wrapWorldOffset,
} from '../../../domain/map/projection';

/** Points drawn beyond each edge of the map, which a pan reveals before the next redraw. */
export const OVERSCAN = 160;
const REDRAW_DISTANCE = 110;
const REDRAW_ZOOM_CHANGE = 0.4;
const MAX_ANIMATED_ZOOM_CHANGE = 3;

const toLiveCamera = ({ center, zoom }) => ({ ...toWorldPoint(center), zoom });
const toView = (liveCamera) => ({ center: fromWorldPoint(liveCamera), zoom: liveCamera.zoom });

/**
 * Holds the grid map's two cameras. `liveCamera`, a world point and zoom, follows gestures on the
 * UI thread. `view` is what React last drew; it catches up when the two are far apart and when a
 * gesture ends.
 */
export default function useGridCamera({ camera, size, padding, onViewportChange }) {
  const [{ view, isUserGesture }, setDrawnState] = useState(() => ({
    view: resolveCamera(camera, size, { padding }),
    isUserGesture: false,
  }));
  const liveCamera = useSharedValue(toLiveCamera(view));
  const isGestureActive = useSharedValue(false);
  const lastRedrawCamera = useSharedValue(toLiveCamera(view));

  const getLiveView = () => toView(liveCamera.get());

  function redraw(nextCamera) {
    lastRedrawCamera.set(nextCamera);
    setDrawnState({ view: toView(nextCamera), isUserGesture: true });
  }

  function moveTo(nextView, isUserMove) {
    const current = liveCamera.get();
    const target = toLiveCamera(nextView);
    const offsetX = wrapWorldOffset(target.x - current.x);
    const distance =
      Math.hypot(offsetX, target.y - current.y) * getWorldSize(Math.min(current.zoom, target.zoom));
    const isNear =
      distance < size.height && Math.abs(target.zoom - current.zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
    const nextCamera = { ...target, x: current.x + offsetX };
    isGestureActive.set(false);
    lastRedrawCamera.set(nextCamera);
    liveCamera.set(isNear ? withTiming(nextCamera, { duration: CAMERA_ANIMATION_MS }) : nextCamera);
    setDrawnState({ view: nextView, isUserGesture: isUserMove });
  }

  useAnimatedReaction(
    () => liveCamera.get(),
    (current) => {
      const drawn = lastRedrawCamera.get();
      const distance =
        Math.max(Math.abs(current.x - drawn.x), Math.abs(current.y - drawn.y)) *
        TILE_SIZE *
        2 ** current.zoom;
      const isFar =
        distance > REDRAW_DISTANCE || Math.abs(current.zoom - drawn.zoom) > REDRAW_ZOOM_CHANGE;
      if (isFar && isGestureActive.get()) {
        lastRedrawCamera.set(current);
        scheduleOnRN(redraw, current);
      }
    },
  );

  const appliedCameraRef = useRef(camera);
  const applyCamera = useEffectEvent(() => {
    // A camera that follows the boat must not pull the map from under the user's finger.
    if (camera !== appliedCameraRef.current && !isGestureActive.get()) {
      moveTo(resolveCamera(camera, size, { padding, currentZoom: view.zoom }), false);
    }
    appliedCameraRef.current = camera;
  });
  useEffect(() => applyCamera(), [camera]);

  const reportViewport = useEffectEvent(() => {
    onViewportChange(createViewport(view, size, isUserGesture));
  });
  useEffect(() => reportViewport(), [view, size]);

  return { view, liveCamera, isGestureActive, getLiveView, moveTo, redraw };
}
