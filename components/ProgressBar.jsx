import { StyleSheet, View } from 'react-native';

import { radius } from '../config/theme';
import { useStyles } from '../context/ThemeContext';

/** Shows `fraction`, from 0 to 1, of some long work. */
export default function ProgressBar({ fraction, label }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: radius.full, backgroundColor: colors.border },
    fill: { height: 8, borderRadius: radius.full, backgroundColor: colors.primary },
  });
