import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from '../../../domain/map/projection';

const FLING_DURATION_MS = 450;
// A cubic ease-out starts at three times its mean speed, so this matches the finger's speed.
const FLING_SECONDS_AT_RELEASE_SPEED = FLING_DURATION_MS / 1000 / 3;
const FLING_EASING = Easing.out(Easing.cubic);

/** Returns `camera` after the map is dragged by the given screen points. */
function panCamera(camera, offsetX, offsetY) {
  'worklet';
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  return {
    x: camera.x - offsetX / worldSize,
    y: Math.min(1, Math.max(0, camera.y - offsetY / worldSize)),
    zoom: camera.zoom,
  };
}

/** Returns `camera` scaled about a focal point, which is given relative to the map's centre. */
function zoomCamera(camera, scale, focalX, focalY) {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + Math.log2(scale)));
  const focused = panCamera(camera, -focalX, -focalY);
  return panCamera({ x: focused.x, y: focused.y, zoom }, focalX, focalY);
}

/** Returns the grid map's gesture: pan with fling, pinch, tap and long press. */
export default function createGridGesture(gridCamera, size, onPress, onLongPress) {
  const { liveCamera, isGestureActive, redraw } = gridCamera;
  const { width, height } = size;

  const startMove = () => {
    'worklet';
    cancelAnimation(liveCamera);
    isGestureActive.set(true);
  };

  const finishMove = () => {
    'worklet';
    isGestureActive.set(false);
    scheduleOnRN(redraw, liveCamera.get());
  };

  const pan = Gesture.Pan()
    .withTestId('grid-map-pan')
    .averageTouches(true)
    .onStart(startMove)
    .onChange(({ changeX, changeY }) => {
      isGestureActive.set(true);
      liveCamera.set(panCamera(liveCamera.get(), changeX, changeY));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const target = panCamera(
        liveCamera.get(),
        velocityX * FLING_SECONDS_AT_RELEASE_SPEED,
        velocityY * FLING_SECONDS_AT_RELEASE_SPEED,
      );
      liveCamera.set(
        withTiming(target, { duration: FLING_DURATION_MS, easing: FLING_EASING }, (isFinished) => {
          if (isFinished) {
            finishMove();
          }
        }),
      );
    });

  const pinch = Gesture.Pinch()
    .withTestId('grid-map-pinch')
    .onStart(startMove)
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(
        zoomCamera(liveCamera.get(), scaleChange, focalX - width / 2, focalY - height / 2),
      );
    })
    .onEnd(finishMove);

  const longPress = Gesture.LongPress()
    .withTestId('grid-map-long-press')
    .runOnJS(true)
    .onStart(({ x, y }) => onLongPress({ x, y }));

  const tap = Gesture.Tap()
    .withTestId('grid-map-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => onPress({ x, y }));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
}
