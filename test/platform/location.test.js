import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '../../platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function convertFix(coords) {
  const onPosition = jest.fn();
  await location.watchPosition(onPosition, jest.fn());
  const [, reportFix] = Location.watchPositionAsync.mock.lastCall;
  reportFix({ coords: { latitude: -27.4, longitude: 153.2, ...coords }, timestamp: 1000 });
  return onPosition.mock.lastCall[0];
}

test('a moving fix keeps its speed and heading', async () => {
  expect(await convertFix({ accuracy: 5, speed: 4, heading: 0 })).toEqual({
    lat: -27.4,
    lon: 153.2,
    accuracyM: 5,
    speedMps: 4,
    headingDegrees: 0,
    timestamp: expect.any(Number),
  });
});

test('a fix has its own time on iOS, and the phone’s time on Android', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(5000);

  expect((await convertFix({})).timestamp).toBe(Platform.select({ ios: 1000, android: 5000 }));
});

test('the watch never opens Android’s location settings dialog', async () => {
  await location.watchPosition(jest.fn(), jest.fn());

  const [options] = Location.watchPositionAsync.mock.lastCall;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});

test('the -1 that iOS reports for an unknown value becomes null', async () => {
  expect(await convertFix({ speed: -1, heading: -1 })).toMatchObject({
    speedMps: null,
    headingDegrees: null,
  });
});

test('a phone at rest has no heading', async () => {
  expect((await convertFix({ speed: 0, heading: 0 })).headingDegrees).toBeNull();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

test.each([
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'coarse' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
])('the permission %j is approximate: %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.isApproximate()).toBe(expected);
});
