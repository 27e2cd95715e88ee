import { usePlatform } from '../context/AppContext';

/** Returns the image source of a reference `imageUrl`: the bundled file if there is one. */
export function useReferenceImageSource(imageUrl, bundledImages) {
  const { serverUrl } = usePlatform();
  if (!imageUrl) return null;
  return bundledImages[imageUrl] ?? { uri: `${serverUrl}${imageUrl}` };
}
