import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from '../config/theme';

const THEMES = {
  light: { colors: lightColors, isDark: false },
  dark: { colors: darkColors, isDark: true },
};
const ThemeContext = createContext(THEMES.light);
const styleCaches = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]));

/** Provides the theme that `preference` names: 'system', 'light' or 'dark'. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[preference === 'system' ? systemScheme : preference] ?? THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{ colors, isDark }`. */
export const useTheme = () => useContext(ThemeContext);

function getStyles(theme, createStyles) {
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme.colors));
  return cache.get(createStyles);
}

/** Returns `createStyles(colors)`, computed once for each theme. */
export function useStyles(createStyles) {
  return getStyles(useTheme(), createStyles);
}
