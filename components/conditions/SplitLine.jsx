import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';

/** Puts its two children at either end of a line, and on two lines if they do not fit. */
export default function SplitLine({ style, ...props }) {
  return <View style={[styles.line, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
