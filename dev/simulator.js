import { createStore } from 'zustand/vanilla';

/** Off Mud Island, in Moreton Bay. */
export const DEFAULT_POSITION = {
  lat: -27.358,
  lon: 153.285,
  accuracyM: 6,
  speedMps: 0,
  headingDegrees: null,
};

/**
 * Creates the state of a simulated phone, which the stand-ins read and the dev panel and the tests
 * change. `position: null` is a GPS that never answers.
 */
export function createSimulator(overrides) {
  return createStore(() => ({
    position: DEFAULT_POSITION,
    locationPermission: 'granted',
    cameraPermission: 'granted',
    answerToPrompts: 'granted',
    isOnline: true,
    isTextLarge: false,
    ...overrides,
  }));
}
