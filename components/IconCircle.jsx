import { StyleSheet, View } from 'react-native';

import { radius } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

/**
 * An icon on a tinted disc.
 * @param {'primary' | 'danger' | 'success' | 'warning'} [tone]
 */
export default function IconCircle({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
