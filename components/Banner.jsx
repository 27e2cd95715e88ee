import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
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
 * A tinted notice, with an optional action.
 * @param {keyof typeof ICONS} [tone]
 */
export default function Banner({ tone = 'primary', icon, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon ?? ICONS[tone]} color={tone} size={20} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <AppText variant="label" color={tone} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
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
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { fontWeight: '700', textDecorationLine: 'underline' },
});
