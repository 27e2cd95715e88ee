import { StyleSheet } from 'react-native';

import Card from '../../../../components/Card';
import { spacing } from '../../../../config/theme';

/** A card of form fields. */
export default function FieldCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
