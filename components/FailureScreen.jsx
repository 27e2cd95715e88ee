import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import { describeError } from '../domain/errors';
import Button from './Button';
import EmptyState from './EmptyState';

/** Fills the window when the app cannot go on, and offers a restart. */
export default function FailureScreen({ title, error, onRestart }) {
  const styles = useStyles(createStyles);
  const message = describeError(
    error,
    'Everything you saved is still on this phone. If a restart doesn’t help, update Tidemark. Don’t uninstall it, as that would erase your log.',
  );
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="help-buoy-outline" tone="warning" title={title} message={message}>
        <Button label="Restart Tidemark" icon="refresh-outline" onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  });
