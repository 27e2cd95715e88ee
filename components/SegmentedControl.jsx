import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, shadows, sizes, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import Touchable from './Touchable';

const CROWDED_WIDTH = 72;

/**
 * One choice among a few.
 * @param {Record<string, string>} options Labels by value.
 * @param {'tab' | 'radio'} [role] `tab` when it switches what the screen shows.
 */
export default function SegmentedControl({ options, value, onChange, role = 'tab', label }) {
  const styles = useStyles(createStyles);
  const optionCount = Object.keys(options).length;
  const isCrowded = useWindowDimensions().width / optionCount < CROWDED_WIDTH;
  const isTextLarge = useIsTextLarge();
  // Four enlarged labels would otherwise wrap as three and one.
  const isTwoColumns = isTextLarge && optionCount === 4;
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {Object.entries(options).map(([optionValue, optionLabel], index) => {
        const isSelected = optionValue === value;
        // With nothing selected, the labels would read as one line of text. Enlarged ones may
        // wrap, which would start a line with a divider, so they get outlines.
        const hasDivider = index > 0 && !(value in options) && !isTextLarge;
        const hasOutline = !(value in options) && isTextLarge;
        return (
          <Touchable
            key={optionValue}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected }}
            onPress={() => onChange(optionValue)}
            style={[styles.target, isTwoColumns && styles.halfWidth]}
          >
            {hasDivider && <View style={styles.divider} />}
            <View
              style={[
                styles.segment,
                hasOutline && styles.outlinedSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <AppText
                variant={isCrowded ? 'caption' : 'label'}
                color={isSelected ? 'primary' : 'textMuted'}
                style={styles.label}
              >
                {optionLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: 3,
      borderRadius: radius.field + 2,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.chip,
    },
    target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
    halfWidth: { width: '49%' },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.field - 1,
    },
    divider: {
      position: 'absolute',
      left: 0,
      top: spacing.md,
      bottom: spacing.md,
      width: 1,
      backgroundColor: colors.fieldBorder,
    },
    outlinedSegment: { marginHorizontal: 2, borderWidth: 1, borderColor: colors.fieldBorder },
    selectedSegment: { backgroundColor: colors.raised, ...shadows.card },
    label: { fontWeight: '600' },
  });
