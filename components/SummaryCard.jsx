import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import Gradient from './Gradient';
import Touchable from './Touchable';

/** The deep blue card at the top of a screen. Its text is `onSummary` or `onSummaryMuted`. */
export default function SummaryCard({ onPress, accessibilityLabel, style, children }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      <Gradient startColor={colors.summaryStart} endColor={colors.summaryEnd} isDiagonal />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card, overflow: 'hidden' },
});
