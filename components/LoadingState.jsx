import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';

/** A spinner, with an optional line that says what it waits for. */
export default function LoadingState({ message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label="Loading" />
      {message ? <AppText color="textMuted">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl * 2 },
});
