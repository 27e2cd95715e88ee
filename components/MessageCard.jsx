import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import Icon from './Icon';
import SummaryCard from './SummaryCard';

/**
 * A `SummaryCard` with a title and a message. `picture`, or a spinner if `isLoading`, replaces `icon`.
 * Large text leaves no room for an icon or a picture.
 */
export default function MessageCard({ icon, picture, title, message, isLoading, onPress }) {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <SummaryCard onPress={onPress} style={styles.card}>
      {isLoading && <ActivityIndicator size="large" color={colors.aqua} />}
      {!isLoading && !isTextLarge && (picture ?? <Icon name={icon} color="aqua" size={36} />)}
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
