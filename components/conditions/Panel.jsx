import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import AppText from '../AppText';
import Card from '../Card';

/** A titled card. `status` says when its data is from, or why it has none. */
export default function Panel({ title, status, isStatusWarning = false, style, children }) {
  return (
    <Card testID={`${title} panel`} style={style}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading" style={styles.text}>
          {title}
        </AppText>
        {status ? (
          <AppText
            variant="caption"
            color={isStatusWarning ? 'warning' : 'textMuted'}
            style={styles.text}
          >
            {status}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
