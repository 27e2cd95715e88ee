import { act, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import GridMap from '../../../components/map/grid/GridMap';
import { createProjection } from '../../../domain/map/projection';
import { createMapProps } from '../../support/createMapProps';

const { camera: CAMERA, size: SIZE } = createMapProps();
const { toCoordinates } = createProjection(CAMERA, SIZE);
const HIDDEN = { includeHiddenElements: true };

const createMarkerAt = (name, x, y) => ({
  id: name,
  name,
  kind: 'snag',
  ...toCoordinates({ x, y }),
});

/** Runs a gesture that starts with the values of `start` and changes them by `changes`. */
function fireGesture(name, start, changes) {
  const events = [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { ...start, ...changes, state: State.ACTIVE },
    { ...start, ...changes, state: State.END },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId(`grid-map-${name}`), events));
}

function renderMap(overrides) {
  const props = createMapProps(overrides);
  render(<GridMap {...props} />);
  return { props, getViewport: () => props.onViewportChange.mock.lastCall[0] };
}

test('a tap near a marker selects it', async () => {
  const marker = createMarkerAt('Log', 100, 100);
  const { props } = renderMap({ markers: [marker, createMarkerAt('Rock', 300, 100)] });

  await fireGesture('tap', { x: 115, y: 110 });

  expect(props.onMarkerPress.mock.calls).toEqual([[marker]]);
});

test('a tap on open water reports its coordinates', async () => {
  const { props } = renderMap({ markers: [createMarkerAt('Log', 100, 100)] });

  await fireGesture('tap', { x: 200, y: 300 });

  expect(props.onPress).toHaveBeenCalledWith({
    lat: expect.closeTo(-27.4, 6),
    lon: expect.closeTo(153.25, 6),
  });
});

test('a tap on a cluster zooms until its markers are apart', async () => {
  renderMap({ markers: [createMarkerAt('Log', 100, 100), createMarkerAt('Rock', 110, 100)] });
  expect(screen.getByRole('button', { name: '2 marks' })).toBeOnTheScreen();

  await fireGesture('tap', { x: 105, y: 100 });

  expect(screen.getAllByRole('button', { name: /, Snag$/ })).toHaveLength(2);
});

test('a pan moves the centre against the finger', async () => {
  const { getViewport } = renderMap();

  await fireGesture('pan', { translationX: 0, velocityX: 0 }, { translationX: 80 });

  expect(getViewport()).toMatchObject({ isUserGesture: true, zoom: 12 });
  expect(getViewport().center.lon).toBeCloseTo(toCoordinates({ x: 120, y: 300 }).lon, 6);
});

test('a pinch keeps the point between the fingers in place', async () => {
  const { getViewport } = renderMap();

  await fireGesture('pinch', { focalX: 100, focalY: 100, scale: 1 }, { scale: 2 });

  const point = createProjection(getViewport(), SIZE).toScreenPoint(
    toCoordinates({ x: 100, y: 100 }),
  );
  expect(getViewport().zoom).toBe(13);
  expect(point).toEqual({ x: expect.closeTo(100), y: expect.closeTo(100) });
});

test('a new camera moves the map and is no user gesture', () => {
  const { props, getViewport } = renderMap();
  const center = { lat: -16.8, lon: 179.9 };

  screen.rerender(<GridMap {...props} camera={{ center }} />);

  expect(getViewport()).toMatchObject({ center, zoom: 12, isUserGesture: false });
});

test('the course line, the position and the graticule are drawn with no land data', () => {
  const origin = toCoordinates({ x: 100, y: 100 });
  renderMap({ position: origin, courseLine: { origin, destination: CAMERA.center } });

  expect(screen.getByTestId('map-course-line', HIDDEN).props.d).toBe('M260 260 360 460');
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  expect(screen.getByText('27°24′S', HIDDEN)).toBeOnTheScreen();
});
