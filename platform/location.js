import * as Location from 'expo-location';

import { getPermissionState } from './permissions';

// iOS reports an unknown speed, heading or accuracy as -1.
const getKnownValue = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

function convertPosition({ coords, timestamp }) {
  const speedMps = getKnownValue(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: getKnownValue(coords.accuracy),
    speedMps,
    // Android reports a heading of 0 for a phone that is not moving.
    headingDegrees: speedMps ? getKnownValue(coords.heading) : null,
    timestamp,
  };
}

export const location = {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getPermissionState(await Location.requestForegroundPermissionsAsync()),

  /** Returns whether the user granted only an approximate location. */
  async isApproximate() {
    const { ios, android } = await Location.getForegroundPermissionsAsync();
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  },

  /** Starts the GPS and resolves to the function that stops it. */
  async watchPosition(onPosition, onError) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
      (fix) => onPosition(convertPosition(fix)),
      onError,
    );
    return () => subscription.remove();
  },
};
