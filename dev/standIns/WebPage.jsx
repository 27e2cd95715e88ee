import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import { spacing } from '../../config/theme';

/** Stands in for the web view. It shows the address and loads nothing. */
export default function WebPage({ url, onLoad }) {
  return (
    <View onLayout={() => onLoad()} style={styles.page}>
      <EmptyState icon="globe-outline" title="A phone shows this page here" message={url} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: spacing.lg } });
