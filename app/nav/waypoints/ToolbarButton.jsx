import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../config/theme';
import { useTheme } from '../../../context/ThemeContext';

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
  return (
    <Touchable disabled={isDisabled || isLoading} onPress={() => onPress()} style={styles.button}>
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
  label: { fontWeight: '600' },
});
