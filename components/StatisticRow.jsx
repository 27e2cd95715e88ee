import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';

/**
 * Large figures side by side, each over its label.
 * @param {{ label: string, parts: { value: string, unit?: string }[] | null }[]} statistics Null
 *   parts show a dash.
 * @param {boolean} [isOnSummary] Set inside a `SummaryCard`.
 */
export default function StatisticRow({ statistics, isOnSummary = false }) {
  const color = isOnSummary ? 'onSummary' : 'text';
  const mutedColor = isOnSummary ? 'onSummaryMuted' : 'textMuted';
  const isTextLarge = useIsTextLarge();
  const isTwoColumns = isTextLarge && statistics.length === 4;
  return (
    <View style={[styles.row, isTextLarge && styles.spacedRow]}>
      {statistics.map(({ label, parts }) => {
        const text = parts?.map(({ value, unit = '' }) => `${value} ${unit}`.trim()).join(' ');
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${text ?? 'none'}`}
            style={[styles.cell, isTwoColumns && styles.halfCell]}
          >
            <AppText variant="statistic" color={parts ? color : mutedColor}>
              {parts?.map(({ value, unit }, index) => (
                <AppText key={index} variant="statistic" color={color}>
                  {index > 0 ? ` ${value}` : value}
                  {unit ? (
                    <AppText variant="secondary" color={mutedColor} style={styles.unit}>
                      {` ${unit}`}
                    </AppText>
                  ) : null}
                </AppText>
              )) ?? '–'}
            </AppText>
            <AppText variant="secondary" color={mutedColor}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  spacedRow: { gap: spacing.lg },
  cell: { flexGrow: 1, minWidth: '22%', justifyContent: 'space-between' },
  halfCell: { minWidth: '45%' },
  unit: { fontWeight: '400', lineHeight: 30 },
});
