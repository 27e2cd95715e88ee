import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

export const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
  satellite: 'mapbox://styles/mapbox/satellite-streets-v12',
};

/** A font stack that every style in STYLE_URLS uses, so that saved areas include its glyphs. */
export const LABEL_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

/**
 * Returns a function that starts the Mapbox SDK on its first call. The SDK is not started at
 * launch, so a user who chose the grid map sends Mapbox nothing.
 */
export function createSdkInitializer(accessToken) {
  let initialization = null;
  return function initializeSdk() {
    // On Android, setTelemetryEnabled creates a native map, which needs the token.
    initialization ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return initialization;
  };
}
