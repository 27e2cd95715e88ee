import { useWindowDimensions } from 'react-native';

/** Returns the factor by which the app's text is enlarged, from 1 to 2, for sizing its boxes. */
export function useFontScale() {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
}
