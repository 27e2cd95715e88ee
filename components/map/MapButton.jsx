import { StyleSheet } from 'react-native';

import { radius, shadows } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import IconButton from '../IconButton';

/** A round button that floats over a map. */
export default function MapButton({ icon, accessibilityLabel, onPress, style }) {
  const styles = useStyles(createStyles);
  return (
    <IconButton
      icon={icon}
      label={accessibilityLabel}
      size={22}
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { borderRadius: radius.full, backgroundColor: colors.raised, ...shadows.floating },
  });
