import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import DetailRow from '../DetailRow';

/**
 * A `DetailRow` for a `RowGroup` that opens its children, an editor, below itself.
 * @param {boolean} [needsAttention] Opens the editor when it turns true, as for an error.
 */
export default function ExpandableRow({ needsAttention = false, children, ...rowProps }) {
  const [isExpanded, setIsExpanded] = useState(needsAttention);
  const [neededAttention, setNeededAttention] = useState(needsAttention);
  if (needsAttention !== neededAttention) {
    setNeededAttention(needsAttention);
    if (needsAttention) setIsExpanded(true);
  }
  return (
    <View>
      <DetailRow {...rowProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && <View style={styles.editor}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
});
