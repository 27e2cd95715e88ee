import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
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
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  return (
    <Overlay onClose={() => onAnswer(false)} style={styles.overlay}>
      <Card style={[styles.card, { borderColor: colors.border }]}>
        {/* The scroll bar shows that an enlarged message goes on. */}
        <ScrollView
          ref={scrollRef}
          persistentScrollbar
          onLayout={() => scrollRef.current?.flashScrollIndicators()}
          contentContainerStyle={styles.group}
        >
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3}>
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
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    padding: spacing.xl,
    gap: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  group: { gap: spacing.sm },
});
