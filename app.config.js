const { version } = require('./package.json');

const BRAND_COLOR = '#06283D';

module.exports = {
  name: 'Tidemark',
  slug: 'tidemark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: 'app.tidemark.mobile' },
  android: {
    package: 'app.tidemark.mobile',
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Android's own backup would copy the secret spots to a third party.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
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
  extra: {
    serverUrl: process.env.TIDEMARK_SERVER_URL,
    mapboxToken: process.env.TIDEMARK_MAPBOX_TOKEN,
  },
};
