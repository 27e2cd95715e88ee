import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

export const images = {
  /**
   * Writes the pixels of the image at `uri` to a new JPEG in the cache, upright, with no EXIF from
   * the original, and no edge longer than `maxEdgePixels`. Resolves to `{ uri, width, height }`.
   */
  async encodeJpeg(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const longEdge = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longEdge]: maxEdgePixels }).renderAsync();
    }
    return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
  },

  /** Draws the view that `viewRef` holds into a JPEG in the cache, and resolves to its URI. */
  async captureView(viewRef) {
    const path = await captureRef(viewRef, { format: 'jpg', quality: 0.92 });
    // iOS returns a path, and Android a file URI.
    return path.startsWith('/') ? `file://${path}` : path;
  },
};
