import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** The title of a section, with an optional link at its right. */
export default function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {onAction && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <AppText variant="label" color="primary" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
  actionLabel: { fontWeight: '600' },
});
