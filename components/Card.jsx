import { StyleSheet, View } from 'react-native';

import { radius, shadows, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';

/**
 * A raised surface.
 * @param {boolean} [isFlush] Drops the padding and clips the content, for pictures and rows.
 */
export default function Card({ isFlush = false, style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, ...shadows.card },
    padded: { padding: spacing.lg, gap: spacing.md },
    flush: { overflow: 'hidden' },
  });
