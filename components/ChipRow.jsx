import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';

/** Chips on one line that scrolls to the edges of a padded screen or card, or wrapped. */
export default function ChipRow({ isWrapped = false, children }) {
  if (isWrapped) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
