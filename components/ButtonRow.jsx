import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';

/** Buttons side by side, which wrap onto their own lines when their labels need the width. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
