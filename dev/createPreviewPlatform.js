import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { captureRef } from 'react-native-view-shot';
import { useStore } from 'zustand';

import GridMap from '../components/map/grid/GridMap';
import { createTimeOrderedId } from '../domain/ids';
import { version } from '../package.json';
import { alarm } from '../platform/alarm';
import { camera } from '../platform/camera';
import { clipboard } from '../platform/clipboard';
import { images } from '../platform/images';
import { sqlite } from '../platform/sqlite';
import DateTimePicker from './standIns/DateTimePicker';
import { documents } from './standIns/documents';
import { openFiles } from './standIns/files';
import { createOfflineAreas } from './standIns/offlineAreas';
import PhotoViewer from './standIns/PhotoViewer';
import {
  createHttpAdapter,
  createLocation,
  createNetwork,
  createPermissionMethods,
} from './standIns/sensors';
import { share } from './standIns/share';
import WebPage from './standIns/WebPage';

const FIX_INTERVAL_MS = 1000;
const DOWNLOAD_STEP_MS = 700;
const doNothing = () => {};

/** Builds the platform object of the browser preview: real adapters where a browser can run them. */
export async function createPreviewPlatform(simulator) {
  return {
    serverUrl: Constants.expoConfig.extra.serverUrl,
    httpAdapter: createHttpAdapter(simulator, getAdapter('xhr')),
    createId: () => createTimeOrderedId(randomUUID()),
    keyValueStorage: AsyncStorage,
    WebSocket,
    alarm,
    camera: { ...camera, ...createPermissionMethods(simulator, 'cameraPermission') },
    clipboard,
    // Like a tablet with no phone, so that the preview never dials an emergency number.
    dialer: { open: async () => false },
    documents,
    files: await openFiles(),
    haptics: { notifySuccess: doNothing },
    images: {
      ...images,
      captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }),
    },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    location: createLocation(simulator, FIX_INTERVAL_MS),
    maps: { MapView: GridMap, offlineAreas: createOfflineAreas(simulator, DOWNLOAD_STEP_MS) },
    network: createNetwork(simulator),
    share,
    sqlite,
    system: {
      appVersion: version,
      getLocale: () => ({ countryCode: 'AU', timeZone: 'Australia/Brisbane' }),
      useSystemFontScale: () => useStore(simulator, (state) => (state.isTextLarge ? 2 : 1)),
      // As if the user allowed everything in the system settings and came back.
      openSettings: () =>
        simulator.setState({ locationPermission: 'granted', cameraPermission: 'granted' }),
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      restart: () => window.location.reload(),
      hideSplashScreen: doNothing,
      setTheme: doNothing,
    },
    DateTimePicker,
    PhotoViewer,
    WebPage,
  };
}
