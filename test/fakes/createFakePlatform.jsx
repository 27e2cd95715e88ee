import { TextInput } from 'react-native';

import { createOfflineAreas } from '../../dev/standIns/offlineAreas';
import PhotoViewer from '../../dev/standIns/PhotoViewer';
import { createPermissionMethods } from '../../dev/standIns/sensors';
import { createServicePlatform } from './createServicePlatform';
import FakeWebPage from './FakeWebPage';
import FakeMapView from './FakeMapView';

function FakeDateTimePicker({ label, value, onChange }) {
  return <TextInput accessibilityLabel={label} value={value} onChangeText={onChange} />;
}

/** The whole platform object, for screen tests. Takes the options of `createServicePlatform`. */
export function createFakePlatform(options) {
  const platform = createServicePlatform(options);
  return {
    ...platform,
    alarm: { signalArrival: jest.fn() },
    camera: {
      ...createPermissionMethods(platform.simulator, 'cameraPermission'),
      takePhoto: jest.fn(async () => ({ uri: 'file:///cache/camera.jpg', exif: null })),
      pickPhoto: jest.fn(async () => ({ uri: 'file:///cache/library.jpg', exif: null })),
      getPendingPhoto: jest.fn(async () => null),
    },
    clipboard: { copyText: jest.fn(async () => true), readText: jest.fn(async () => '') },
    dialer: { open: jest.fn(async () => true) },
    haptics: { notifySuccess: jest.fn() },
    images: { ...platform.images, captureView: jest.fn(async () => 'file:///cache/capture.jpg') },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    maps: { MapView: FakeMapView, offlineAreas: createOfflineAreas(platform.simulator, 0) },
    share: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    system: {
      ...platform.system,
      getLocale: () => ({ countryCode: 'AU', timeZone: 'Australia/Brisbane' }),
      useSystemFontScale: () => 1,
      openSettings: jest.fn(),
      openUrl: jest.fn(async () => true),
      restart: jest.fn(),
      hideSplashScreen: jest.fn(),
      setTheme: jest.fn(),
    },
    DateTimePicker: FakeDateTimePicker,
    PhotoViewer,
    WebPage: FakeWebPage,
  };
}
