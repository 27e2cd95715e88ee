const { version } = require('./package.json');

const BRAND_COLOR = '#06283D';

/** Returns the environment variable `name`, or undefined if it is empty. */
function readSetting(name, pattern, expectedValue) {
  const value = process.env[name]?.trim() || undefined;
  if (value && !pattern.test(value)) throw new Error(`${name} must be ${expectedValue}`);
  return value;
}

const serverUrl = readSetting('TIDEMARK_SERVER_URL', /^https?:\/\/\S+$/, 'an http or https URL');
// Anyone can read the token out of the app, so a secret one (sk.) is refused.
const mapboxToken = readSetting('TIDEMARK_MAPBOX_TOKEN', /^pk\./, 'a public token (pk.)');

module.exports = {
  name: 'Tidemark',
  slug: 'tidemark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: 'app.tidemark.mobile',
    infoPlist: {
      // The share sheet's Save Image needs this text.
      NSPhotoLibraryAddUsageDescription:
        'Tidemark saves the catch picture you chose to your photos.',
      // AsyncStorage names each account's log, so a restored phone could not find a log without it.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: 'app.tidemark.mobile',
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/androidBackup',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tidemark uses the camera to photograph your catches and moorings.',
        photosPermission: 'Tidemark adds the photos you choose to your catches and moorings.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tidemark uses your position to record where you fish, to steer to your marks and to show what is nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { serverUrl: serverUrl?.replace(/\/+$/, ''), mapboxToken },
};
