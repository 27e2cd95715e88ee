import { StyleSheet } from 'react-native';

import { sizes } from '../config/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A button that shows only an icon. `label` is what a screen reader says. */
export default function IconButton({ icon, label, color, size = 24, isDisabled, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
