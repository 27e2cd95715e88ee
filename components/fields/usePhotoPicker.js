import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { usePlatform, useServices } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useForegroundEffect } from '../../context/useForegroundEffect';
import { readPhotoOrigin } from '../../domain/exif';

/**
 * Takes or picks a photo, stores it, and calls `onPhoto(photo, origin)`. `origin` has the time and
 * position that a library photo carried, and is null for the camera.
 */
export function usePhotoPicker(onPhoto) {
  const { camera } = usePlatform();
  const { photos } = useServices();
  const { showError } = useFeedback();
  const [isImporting, setIsImporting] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const checkPermission = useCallback(
    () => camera.getPermission().then((permission) => setIsCameraDenied(permission === 'blocked')),
    [camera],
  );

  async function importPhoto(getAsset, isFromLibrary) {
    try {
      const asset = await getAsset();
      if (!asset) return;
      setIsImporting(true);
      const origin = isFromLibrary ? readPhotoOrigin(asset.exif) : null;
      onPhoto(await photos.importImage(asset.uri), origin);
    } catch (error) {
      showError('The photo wasn’t added', error);
    } finally {
      setIsImporting(false);
    }
  }

  // Android may kill the app while the camera is open, and hands over the photo at the next launch.
  const importPendingPhoto = useEffectEvent((asset) => importPhoto(() => asset, false));
  useEffect(() => {
    checkPermission();
    camera.getPendingPhoto().then((asset) => importPendingPhoto(asset));
  }, [camera, checkPermission]);
  useForegroundEffect(checkPermission);

  async function takePhoto() {
    if ((await camera.requestPermission()) === 'granted')
      await importPhoto(camera.takePhoto, false);
    else setIsCameraDenied(true);
  }

  return {
    isImporting,
    isCameraDenied,
    takePhoto,
    pickPhoto: () => importPhoto(camera.pickPhoto, true),
  };
}
