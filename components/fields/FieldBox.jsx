import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import Touchable from '../Touchable';

/** The outline of a control. With `onPress` it is a button. */
export default function FieldBox({ isFocused, isInvalid, onPress, style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...props}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget + 2,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      borderRadius: radius.field,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
  });
