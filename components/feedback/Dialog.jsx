import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../config/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Overlay from './Overlay';

/** A question with one or two buttons. Screens open it through `useFeedback().confirm`. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  return (
    <Overlay onClose={() => onAnswer(false)} style={styles.overlay}>
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.group}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="textMuted">{message}</AppText> : null}
        </ScrollView>
        <View style={styles.group}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel && (
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          )}
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    padding: spacing.xl,
    gap: spacing.xl,
    borderRadius: radius.sheet,
  },
  group: { gap: spacing.sm },
});
