import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';

const TAB_BAR_CLEARANCE = 72;

/** A short confirmation above the tab bar. Touches pass through it. */
export default function Toast({ message }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      <View testID="toast" style={styles.toast}>
        <Icon name="checkmark-circle" color="aqua" />
        <AppText variant="label" color="onSummary" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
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
