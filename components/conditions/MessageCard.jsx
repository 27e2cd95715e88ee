import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../AppText';
import Icon from '../Icon';
import SummaryCard from '../SummaryCard';

/** A `SummaryCard` that says why it has no figures. `isLoading` shows a spinner in place of `icon`. */
export default function MessageCard({ icon, title, message, isLoading, onPress }) {
  const { colors } = useTheme();
  return (
    <SummaryCard onPress={onPress} style={styles.card}>
      {isLoading ? (
        <ActivityIndicator size="large" color={colors.aqua} />
      ) : (
        <Icon name={icon} color="aqua" size={36} />
      )}
      <View style={styles.texts}>
        <AppText variant="section" color="onSummary">
          {title}
        </AppText>
        <AppText variant="secondary" color="onSummaryMuted">
          {message}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" color="onSummaryMuted" size={18} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 108, gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
