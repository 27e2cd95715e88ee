import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Appearance, useWindowDimensions } from 'react-native';

export const system = {
  appVersion: Constants.expoConfig.version,
  getLocale: () => ({
    countryCode: getLocales()[0].regionCode,
    timeZone: getCalendars()[0].timeZone,
  }),
  useSystemFontScale: () => useWindowDimensions().fontScale,
  openSettings: () => openSettings(),
  openUrl: (url) => openURL(url),
  restart: () => reloadAppAsync(),
  hideSplashScreen: () => hide(),

  /** Makes native pickers and the keyboard follow `theme`: 'system', 'light' or 'dark'. */
  setTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
};
