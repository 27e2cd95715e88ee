import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../config/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useIsTextLarge } from '../../../context/useFontScale';

/** An icon over its label, for a row of actions. */
export default function ToolbarButton({
  label,
  icon,
  color = 'primary',
  isDisabled,
  isLoading,
  onPress,
}) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isTextLarge && styles.halfRow]}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  halfRow: { minWidth: '48%' },
  label: { fontWeight: '600' },
});
