import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useUnits } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import { getScaleBar } from '../../domain/map/scaleBar';
import AppText from '../AppText';

/**
 * The scale at the centre of `viewport`, at the bottom left of a map.
 * @param {string | null} note Shown below the bar.
 */
function ScaleBar({ viewport, bottom, note }) {
  const styles = useStyles(createStyles);
  const { width, label } = getScaleBar(viewport, useUnits());
  return (
    <View style={[styles.corner, { bottom: bottom + spacing.md }]}>
      <View accessible role="img" aria-label={`Scale: ${label}`} style={[styles.bar, { width }]}>
        <View style={[StyleSheet.absoluteFill, styles.backing]} />
        <AppText aria-hidden variant="caption" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
      {note && (
        <AppText variant="caption" color="textMuted" allowFontScaling={false} style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

// Memoised, because its map renders on each GPS fix.
export default memo(ScaleBar);

const createStyles = (colors) =>
  StyleSheet.create({
    corner: { position: 'absolute', left: spacing.lg, gap: spacing.xs, pointerEvents: 'none' },
    note: { paddingHorizontal: spacing.xs, backgroundColor: colors.mapWater },
    bar: { paddingLeft: spacing.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.text },
    // Keeps the label readable over satellite imagery.
    backing: { backgroundColor: colors.mapWater, opacity: 0.7 },
  });
