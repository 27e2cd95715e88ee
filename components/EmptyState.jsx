import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import AppText from './AppText';
import Card from './Card';
import IconCircle from './IconCircle';

/**
 * A card that says why there is nothing to show. Its children are the buttons that lead on.
 * @param {import('react').ReactNode} [picture] Shown instead of `icon`.
 */
export default function EmptyState({ icon, tone, picture, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {picture ?? <IconCircle icon={icon} tone={tone} size={72} />}
        <AppText variant="section" role="heading" style={[styles.centered, styles.title]}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.lg },
  summary: { alignItems: 'center', gap: 6 },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
  title: { marginTop: spacing.md - 2 },
  actions: { gap: spacing.sm },
});
