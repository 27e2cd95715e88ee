import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** Level bars, one a row, the longest of them highlighted. Takes the `bars` of `BarChart`. */
export default function BarList({ bars }) {
  const styles = useStyles(createStyles);
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return (
    <View style={styles.list}>
      {bars.map(({ label, value, valueText, accessibilityLabel, onPress }) => {
        const Row = onPress ? Touchable : View;
        const width = value > 0 ? `${(value / maxValue) * 100}%` : 0;
        return (
          <Row
            key={label}
            accessible
            aria-label={accessibilityLabel}
            onPress={onPress && (() => onPress())}
            style={styles.row}
          >
            <AppText variant="secondary" color="textMuted" style={styles.label}>
              {label}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, value < maxValue && styles.mutedBar, { width }]} />
            </View>
            <AppText variant="label" style={styles.value}>
              {valueText || '0'}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { marginVertical: -spacing.sm },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
    },
    label: { minWidth: 56 },
    track: { flex: 1 },
    bar: { height: 16, borderRadius: spacing.xs, backgroundColor: colors.primary },
    mutedBar: { opacity: 0.35 },
    value: { minWidth: 28, fontWeight: '700', textAlign: 'right' },
  });
