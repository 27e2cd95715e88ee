/** Returns the props that `MapView` hands to a map implementation, with mock handlers. */
export function createMapProps(overrides) {
  return {
    size: { width: 400, height: 600 },
    camera: { center: { lat: -27.4, lon: 153.25 }, zoom: 12 },
    padding: {},
    markers: [],
    zones: [],
    land: [],
    track: [],
    isInteractive: true,
    isSatellite: false,
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onViewportChange: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
}
