import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { MAP_STYLE } from '../../config/map';
import { createQueryClient } from '../../context/queries';
import { createMapboxMaps } from '../../platform/mapbox';
import { createMapProps } from '../support/createMapProps';

// The SDK needs native code. Its components become host elements.
jest.mock('@rnmapbox/maps', () => {
  const componentNames =
    'Camera CircleLayer FillLayer Images LineLayer MapView ShapeSource SymbolLayer';
  return {
    ...Object.fromEntries(componentNames.split(' ').map((name) => [name, name])),
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
  };
});
jest.mock('@expo/vector-icons/Ionicons', () => ({
  getImageSource: async (name) => ({ uri: `file:///${name}.png` }),
}));

const MARKER = { id: 'a', kind: 'snag', name: 'Log', lat: -27.4, lon: 153.25 };
const nativeMethods = {
  setCamera: jest.fn(),
  getClusterExpansionZoom: jest.fn(),
  getClusterLeaves: async () => ({ features: [{ properties: { id: 'a' } }] }),
};

const getMap = () => screen.UNSAFE_getByType('MapView');
const getSource = (name) => screen.UNSAFE_getByProps({ id: `tidemark-${name}` });
const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Renders the map. `hasLayout: false` leaves the camera unmounted, as the SDK does at first. */
async function renderMap(overrides, { hasLayout = true } = {}) {
  const { MapView } = createMapboxMaps('pk.test');
  const props = createMapProps(overrides);
  const queryClient = createQueryClient();
  render(<MapView {...props} />, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
    createNodeMock: () => (hasLayout ? nativeMethods : null),
  });
  await advanceTime(0);
  await advanceTime(0);
  const setCamera = (camera) => screen.rerender(<MapView {...props} camera={camera} />);
  return { ...props, setCamera };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.clearAllMocks();
});

test('the SDK does not start until a map is shown', () => {
  createMapboxMaps('pk.test');

  expect(setAccessToken).not.toHaveBeenCalled();
});

test('telemetry is off', async () => {
  await renderMap();

  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('a style that fails to load is reported', async () => {
  const props = await renderMap();

  fireEvent(getMap(), 'mapLoadingError');
  await advanceTime(1500);

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});

test('a style that never answers is reported', async () => {
  const props = await renderMap();

  await advanceTime(8000);

  expect(props.onLoadError).toHaveBeenCalledTimes(1);
});

test('a missing tile in a loaded style is not reported', async () => {
  const props = await renderMap();

  fireEvent(getMap(), 'didFinishLoadingStyle');
  fireEvent(getMap(), 'mapLoadingError');
  await advanceTime(10_000);

  expect(props.onLoadError).not.toHaveBeenCalled();
});

test('a long press past the antimeridian reports a longitude in range', async () => {
  const props = await renderMap();

  fireEvent(getMap(), 'longPress', { geometry: { coordinates: [180.5, -16.8] } });

  expect(props.onLongPress).toHaveBeenCalledWith({ lat: -16.8, lon: -179.5 });
});

test('a course line across the antimeridian is short', async () => {
  const origin = { lat: -16.8, lon: 179.9 };
  await renderMap({ courseLine: { origin, destination: { lat: -16.8, lon: -179.9 } } });

  const [start, end] = getSource('course').props.shape.features[0].geometry.coordinates;

  expect(end[0] - start[0]).toBeCloseTo(0.2);
});

test('a gesture and its inertia are reported as one user move', async () => {
  const props = await renderMap();
  props.onViewportChange.mockClear();

  for (const [lon, isGestureActive] of [
    [153.3, true],
    [153.4, false],
  ]) {
    const properties = { center: [lon, -27.4], zoom: 12 };
    fireEvent(getMap(), 'cameraChanged', { properties, gestures: { isGestureActive } });
  }
  await advanceTime(200);

  expect(props.onViewportChange.mock.calls).toMatchObject([
    [{ center: { lon: 153.4 }, isUserGesture: true }],
  ]);
});

test('a new camera moves the map', async () => {
  const { setCamera } = await renderMap();

  setCamera({ center: { lat: -16.9, lon: 145.8 }, zoom: 9 });

  expect(nativeMethods.setCamera.mock.calls).toMatchObject([
    [{ centerCoordinate: [expect.closeTo(145.8), expect.closeTo(-16.9)], zoomLevel: 9 }],
  ]);
});

test('a camera that arrives before the first layout is where the map opens', async () => {
  const { setCamera } = await renderMap({}, { hasLayout: false });

  setCamera({ center: { lat: -16.9, lon: 145.8 }, zoom: 9 });

  expect(screen.UNSAFE_getByType('Camera').props.defaultSettings).toEqual({
    centerCoordinate: [expect.closeTo(145.8), expect.closeTo(-16.9)],
    zoomLevel: 9,
  });
});

test('a marker’s target is 48 points wide', async () => {
  await renderMap();
  const hitboxUnitsPerPoint = Platform.OS === 'android' ? PixelRatio.get() : 1;

  const hitboxPoints = getSource('markers').props.hitbox.width / hitboxUnitsPerPoint;

  expect(MAP_STYLE.markerSize + hitboxPoints).toBe(48);
});

test('a press on a marker selects it', async () => {
  const props = await renderMap({ markers: [MARKER] });
  const source = getSource('markers');

  await act(() => source.props.onPress({ features: source.props.shape.features }));

  expect(props.onMarkerPress).toHaveBeenCalledWith(MARKER);
});

describe('a press on a cluster', () => {
  const cluster = { geometry: { coordinates: [153.25, -27.4] }, properties: { cluster: true } };
  const pressCluster = () => act(() => getSource('markers').props.onPress({ features: [cluster] }));

  test('zooms to its expansion zoom', async () => {
    await renderMap({ markers: [MARKER] });
    nativeMethods.getClusterExpansionZoom.mockResolvedValue(15);

    await pressCluster();

    expect(nativeMethods.setCamera.mock.calls).toMatchObject([[{ zoomLevel: 15 }]]);
  });

  test('selects a marker if no zoom separates it', async () => {
    const props = await renderMap({ markers: [MARKER] });
    nativeMethods.getClusterExpansionZoom.mockResolvedValue(19);

    await pressCluster();

    expect(props.onMarkerPress).toHaveBeenCalledWith(MARKER);
  });
});
