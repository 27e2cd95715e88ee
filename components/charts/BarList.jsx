import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import { useFontScale } from '../../context/useFontScale';
import AppText from '../AppText';
import Touchable from '../Touchable';

const LABEL_WIDTH = 52;
const VALUE_WIDTH = 28;

/** Level bars, one a row, the longest of them highlighted. Takes the `bars` of `BarChart`. */
export default function BarList({ bars }) {
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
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
            <View style={{ width: LABEL_WIDTH * fontScale }}>
              <AppText variant="secondary" color="textMuted">
                {label}
              </AppText>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, value < maxValue && styles.mutedBar, { width }]} />
            </View>
            <View style={{ minWidth: VALUE_WIDTH * fontScale }}>
              <AppText variant="label" style={styles.value}>
                {valueText || '0'}
              </AppText>
            </View>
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
    track: { flex: 1 },
    bar: { height: 16, borderRadius: spacing.xs, backgroundColor: colors.primary },
    mutedBar: { opacity: 0.35 },
    value: { fontWeight: '700', textAlign: 'right' },
  });
