import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

export const images = {
  /**
   * Writes the pixels of the image at `uri` to a new JPEG in the cache, upright, with no EXIF from
   * the original, and no edge longer than `maxEdgePixels`. Resolves to `{ uri, width, height }`.
   */
  async encodeJpeg(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
      image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxEdgePixels) {
        context.resize({ [image.width >= image.height ? 'width' : 'height']: maxEdgePixels });
        const original = image;
        image = await context.renderAsync();
        original.release();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.82 });
    } finally {
      // A decoded 48-megapixel photo holds about 190 MB of native memory until it is released.
      image?.release();
      context.release();
    }
  },

  /** Draws the view that `viewRef` holds into a JPEG in the cache, and resolves to its URI. */
  async captureView(viewRef) {
    const path = await captureRef(viewRef, { format: 'jpg', quality: 0.92 });
    // iOS returns a path, and Android a file URI.
    return path.startsWith('/') ? `file://${path}` : path;
  },
};
