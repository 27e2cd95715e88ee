import { StyleSheet, Text } from 'react-native';

import { typography } from '../config/theme';
import { useTheme } from '../context/ThemeContext';

/**
 * Text in the app's type scale, with tabular figures. Other props go to `Text`.
 * @param {keyof typeof typography} [variant]
 * @param {string} [color] The name of a theme colour.
 */
export default function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles.text, typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
