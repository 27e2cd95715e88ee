import { StyleSheet, View } from 'react-native';

import { radius, shadows, sizes, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import { useFontScale } from '../context/useFontScale';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_WIDTH = 260;

/**
 * A pill that filters or picks. Its touch target is taller than the pill.
 * @param {import('react').ReactNode} [leading] A disc shown instead of `icon`.
 * @param {boolean} [isFloating] Raises the pill, for use over a map.
 */
export default function Chip({
  label,
  icon,
  leading,
  isSelected = false,
  isFloating = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  const maxWidth = MAX_WIDTH * useFontScale();
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.target, { maxWidth }]}
    >
      <View
        style={[styles.pill, isFloating && styles.floatingPill, isSelected && styles.selectedPill]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        {icon && <Icon name={icon} color={color} size={16} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      flexShrink: 1,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.lg - 2,
      paddingVertical: spacing.sm - 1,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.chip,
    },
    floatingPill: { backgroundColor: colors.raised, borderColor: colors.raised, ...shadows.card },
    leading: { marginLeft: -spacing.sm + 1, marginVertical: -1 },
    selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
    label: { flexShrink: 1 },
  });
