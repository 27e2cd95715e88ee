import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useUnits } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import { getScaleBar } from '../../domain/map/scaleBar';
import AppText from '../AppText';

/** The scale at the centre of `viewport`, at the bottom left of a map. */
export default function ScaleBar({ viewport, bottom }) {
  const styles = useStyles(createStyles);
  const { width, label } = getScaleBar(viewport, useUnits());
  return (
    <View style={[styles.bar, { width, bottom: bottom + spacing.md }]}>
      <View style={[StyleSheet.absoluteFill, styles.backing]} />
      <AppText variant="caption" aria-label={`Scale: ${label}`} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      left: spacing.lg,
      paddingLeft: spacing.xs,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.text,
      pointerEvents: 'none',
    },
    // Keeps the label readable over satellite imagery.
    backing: { backgroundColor: colors.mapWater, opacity: 0.7 },
  });
