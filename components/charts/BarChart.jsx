import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from '../AppText';
import Touchable from '../Touchable';

const DEFAULT_PLOT_HEIGHT = 88;
const AXIS_HEIGHT = 20;
const MIN_BAR_HEIGHT = 4;

/**
 * Upright bars, the tallest of them highlighted. A bar with `onPress` is a button.
 * @param {{ label?: string, picture?: import('react').ReactNode, value: number, valueText?: string,
 *   accessibilityLabel: string, onPress?: () => void }[]} bars `label` or `picture` goes below a
 *   bar, and `valueText` above it.
 */
export default function BarChart({ bars, plotHeight = DEFAULT_PLOT_HEIGHT }) {
  const styles = useStyles(createStyles);
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return (
    <View style={[styles.chart, { minHeight: plotHeight + AXIS_HEIGHT }]}>
      {bars.map(({ label, picture, value, valueText, accessibilityLabel, onPress }, index) => {
        const Column = onPress ? Touchable : View;
        const isTallest = value > 0 && value === maxValue;
        const height = value > 0 ? Math.max((value / maxValue) * plotHeight, MIN_BAR_HEIGHT) : 2;
        return (
          <Column
            key={index}
            accessible
            aria-label={accessibilityLabel}
            onPress={onPress && (() => onPress())}
            style={styles.column}
          >
            {valueText ? <AxisText isStrong={isTallest}>{valueText}</AxisText> : null}
            <View style={[styles.bar, !isTallest && styles.mutedBar, { height }]} />
            {picture ?? <AxisText>{label || ' '}</AxisText>}
          </Column>
        );
      })}
    </View>
  );
}

// A column is too narrow for enlarged text; its accessibility label carries the same figures.
function AxisText({ isStrong = false, children }) {
  const styles = useStyles(createStyles);
  return (
    <AppText
      aria-hidden
      variant="caption"
      color={isStrong ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={1.2}
      style={[styles.axisText, isStrong && styles.strongAxisText]}
    >
      {children}
    </AppText>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chart: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
    bar: { width: '78%', borderRadius: spacing.xs, backgroundColor: colors.primary },
    mutedBar: { opacity: 0.35 },
    axisText: { width: 48, textAlign: 'center' },
    strongAxisText: { fontWeight: '700' },
  });
