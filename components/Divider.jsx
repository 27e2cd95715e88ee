import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';

/** The line between two rows of a card. */
export default function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
  });
