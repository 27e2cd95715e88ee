import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';

/**
 * Shows the progress or the file error of a `useFileTask`, and otherwise its children, which are
 * the screen's current step.
 */
export default function FileTaskScreen({ title, task, onChooseFile, children }) {
  const { progress, fileError, cancelTask } = task;
  if (progress) {
    return (
      <Screen
        title={title}
        footer={<Button label="Cancel" variant="secondary" onPress={cancelTask} />}
      >
        <EmptyState
          icon="hourglass-outline"
          title={progress.label}
          message="Keep Tidemark open until this finishes."
        >
          <ProgressBar fraction={progress.fraction} label={progress.label} />
          <AppText variant="label" color="textMuted" style={styles.percentage}>
            {Math.floor(progress.fraction * 100)}%
          </AppText>
        </EmptyState>
      </Screen>
    );
  }
  if (!fileError) return children;
  return (
    <Screen
      title={title}
      footer={<Button label="Choose Another File" icon="document-outline" onPress={onChooseFile} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="This file can’t be used"
        message={`${fileError.message}\n\nNothing on this phone was changed.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  percentage: { textAlign: 'center' },
});
