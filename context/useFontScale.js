import { usePlatform } from './AppContext';

/** Returns the factor by which the app's text is enlarged, from 1 to 2, for sizing its boxes. */
export function useFontScale() {
  const { useSystemFontScale } = usePlatform().system;
  return Math.min(Math.max(useSystemFontScale(), 1), 2);
}
