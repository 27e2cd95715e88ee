import { useWindowDimensions } from 'react-native';

import { usePlatform } from './AppContext';

const LARGE_FONT_SCALE = 1.4;
const MIN_REGULAR_HEIGHT = 680;

/** Returns the factor by which the app's text is enlarged, from 1 to 2, for sizing its boxes. */
export function useFontScale() {
  const { useSystemFontScale } = usePlatform().system;
  return Math.min(Math.max(useSystemFontScale(), 1), 2);
}

/** Returns whether text is enlarged so far that a row's parts should stack. */
export function useIsTextLarge() {
  return useFontScale() > LARGE_FONT_SCALE;
}

/** Returns whether few lines fit the window, on a short phone or at large text. */
export function useIsHeightCompact() {
  const isTextLarge = useIsTextLarge();
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isTextLarge;
}
