import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import GridMap from './components/map/grid/GridMap';
import { createTimeOrderedId } from './domain/ids';
import { alarm } from './platform/alarm';
import { camera } from './platform/camera';
import { clipboard } from './platform/clipboard';
import DateTimePicker from './platform/DateTimePicker';
import { documents } from './platform/documents';
import { dialer } from './platform/dialer';
import { files } from './platform/files';
import { haptics } from './platform/haptics';
import { images } from './platform/images';
import { keepAwake } from './platform/keepAwake';
import { location } from './platform/location';
import { createMapboxMaps } from './platform/mapbox';
import { network } from './platform/network';
import PhotoViewer from './platform/PhotoViewer';
import { share } from './platform/share';
import { sqlite } from './platform/sqlite';
import { system } from './platform/system';
import WebPage from './platform/WebPage';

const { mapboxToken, serverUrl } = Constants.expoConfig.extra;

const platform = {
  serverUrl,
  createId: () => createTimeOrderedId(randomUUID()),
  keyValueStorage: AsyncStorage,
  WebSocket,
  alarm,
  camera,
  clipboard,
  dialer,
  documents,
  files,
  haptics,
  images,
  keepAwake,
  location,
  maps: mapboxToken ? createMapboxMaps(mapboxToken) : { MapView: GridMap, offlineAreas: null },
  network,
  share,
  sqlite,
  system,
  DateTimePicker,
  PhotoViewer,
  WebPage,
};

preventAutoHideAsync();
registerRootComponent(() => createElement(App, { platform }));
