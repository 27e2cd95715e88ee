import * as ImagePicker from 'expo-image-picker';

import { getPermissionState } from './permissions';

// The result is null, cancelled or an error when there is no photo.
function getAsset(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, exif: asset.exif ?? null } : null;
}

/** The camera and the photo library. Each photo is `{ uri, exif }`, or null if there is none. */
export const camera = {
  getPermission: async () => getPermissionState(await ImagePicker.getCameraPermissionsAsync()),
  requestPermission: async () =>
    getPermissionState(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () => getAsset(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),
  // The system picker needs no permission, so limited library access does not affect it.
  pickPhoto: async () =>
    getAsset(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', exif: true })),
  getPendingPhoto: async () => getAsset(await ImagePicker.getPendingResultAsync()),
};
