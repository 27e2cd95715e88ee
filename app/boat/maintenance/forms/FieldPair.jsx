import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../config/theme';
import { useFontScale } from '../../../../context/useFontScale';

const MIN_FIELD_WIDTH = 120;

/** Two fields side by side, or one above the other when enlarged text needs the width. */
export default function FieldPair({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1 },
});
