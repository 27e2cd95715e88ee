import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** A validation message; nothing when `message` is empty. */
export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" color="danger" size={16} style={styles.icon} />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
