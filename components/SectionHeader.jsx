import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { useIsTextLarge } from '../context/useFontScale';
import AppText from './AppText';
import Touchable from './Touchable';

/** The title of a section, with an optional link at its right, or below it at large text. */
export default function SectionHeader({ title, actionLabel, onAction }) {
  const layout = useIsTextLarge() ? stackedStyles : inlineStyles;
  return (
    <View style={[styles.header, layout.header]}>
      <AppText variant="section" role="heading" style={layout.title}>
        {title}
      </AppText>
      {onAction && (
        <Touchable onPress={() => onAction()} style={[styles.action, layout.action]}>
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
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { fontWeight: '600' },
});

const inlineStyles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { paddingLeft: spacing.lg },
});

const stackedStyles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-start' },
});
