import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary', border: 'primaryTintBorder' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger', border: 'dangerTintBorder' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
};

/**
 * A labelled button. At large text the label takes the icon's width.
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
  const { background, foreground, border } = VARIANTS[variant];
  const isTextLarge = useIsTextLarge();
  const hasIcon = Boolean(icon) && !isLoading && !isTextLarge;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] ?? 'transparent' },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {hasIcon && <Icon name={icon} color={foreground} />}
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
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
