import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';

/**
 * A short tinted label.
 * @param {'primary' | 'danger' | 'success' | 'warning'} [tone]
 */
export default function Badge({ label, tone = 'primary', accessibilityLabel }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="caption" color={tone} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm - 1, paddingVertical: 3, borderRadius: spacing.xs },
  label: { fontWeight: '600' },
});
