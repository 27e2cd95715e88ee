import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/**
 * A tinted notice, with an optional action beside its message, or below it at large text.
 * @param {keyof typeof ICONS} [tone]
 */
export default function Banner({ tone = 'primary', icon, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  const layout = useIsTextLarge() ? stackedStyles : inlineStyles;
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon ?? ICONS[tone]} color={tone} size={20} style={layout.icon} />
      <View style={layout.content}>
        <AppText variant="label" color={tone} style={layout.message}>
          {message}
        </AppText>
        {onAction && (
          <Touchable onPress={() => onAction()} style={[styles.action, layout.action]}>
            <AppText variant="label" color={tone} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});

const inlineStyles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%', alignItems: 'flex-end' },
});

const stackedStyles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', marginTop: spacing.lg },
  content: { flex: 1, paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-start' },
});
