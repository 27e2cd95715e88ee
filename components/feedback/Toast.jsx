import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, sizes, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';

/**
 * A short confirmation above the tab bar and the keyboard. Touches pass through it.
 * @param {number} clearance The height at the foot of the window that it must not cover.
 */
export default function Toast({ message, clearance }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottom = Math.max(clearance, insets.bottom + sizes.tabBar) + spacing.md;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.container, { bottom }]}>
      <View testID="toast" style={styles.toast}>
        <Icon name="checkmark-circle" color="aqua" />
        <AppText variant="label" color="onSummary" style={styles.message}>
          {message}
        </AppText>
      </View>
    </KeyboardStickyView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.summaryEnd,
      backgroundColor: colors.summaryStart,
      ...shadows.floating,
    },
    message: { flexShrink: 1 },
  });
