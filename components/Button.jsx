import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

/**
 * A labelled button.
 * @param {keyof typeof VARIANTS} [variant]
 * @param {boolean} [isLoading] Shows a spinner and ignores presses.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText variant="strong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
