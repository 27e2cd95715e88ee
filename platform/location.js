import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { getPermissionState } from './permissions';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Closing Android's location settings dialog brings the app to the foreground, which restarts
  // the watch, which would open the dialog again.
  mayShowUserSettingsDialog: false,
};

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
    // A fix's age is measured on the phone's clock. Android may stamp it with satellite time, and
    // delivers only fresh fixes; iOS uses the phone's clock, and may start with a cached fix.
    timestamp: Platform.OS === 'android' ? Date.now() : timestamp,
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
      WATCH_OPTIONS,
      (fix) => onPosition(convertPosition(fix)),
      onError,
    );
    return () => subscription.remove();
  },
};
