import { useState } from 'react';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useShareFile from '../../../components/transfer/useShareFile';
import { usePlatform, useServices } from '../../../context/AppContext';
import { formatCount } from '../../../domain/text';
import FileTaskScreen from './FileTaskScreen';
import RestoreDoneStep from './RestoreDoneStep';
import RestorePreviewStep from './RestorePreviewStep';
import { useFileTask } from './useFileTask';

const TITLE = 'Backup';

/** Makes a full backup file, and restores one. */
export default function BackupScreen({ navigation }) {
  const { documents, haptics } = usePlatform();
  const { backups } = useServices();
  const shareFile = useShareFile();
  const task = useFileTask();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState(null);

  const createBackup = () =>
    task.runTask(
      { label: 'Making your backup', failureTitle: 'Couldn’t make the backup' },
      backups.create,
      (backup) => {
        setMissingPhotoCount(backup.missingPhotoCount);
        return shareFile(backup.file);
      },
    );

  const chooseFile = () =>
    task.chooseFile(async (file, reportProgress) => {
      setDraft({ file, preview: await backups.preview(file, reportProgress) });
    });

  // The cached copy of a backup can take gigabytes.
  function closeDraft() {
    setDraft(null);
    documents.remove(draft.file.uri);
  }

  const restoreBackup = () =>
    task.runTask(
      { label: 'Restoring your backup', failureTitle: 'Nothing was restored' },
      async (reportProgress) => {
        setResult(await backups.restore(draft.file, reportProgress));
        haptics.notifySuccess();
        closeDraft();
      },
    );

  function renderStep() {
    if (draft) {
      return (
        <RestorePreviewStep
          preview={draft.preview}
          onRestore={restoreBackup}
          onCancel={closeDraft}
        />
      );
    }
    if (result) return <RestoreDoneStep result={result} onDone={navigation.goBack} />;
    return (
      <Screen title={TITLE}>
        {missingPhotoCount > 0 && (
          <Banner
            tone="warning"
            message={`That backup lacks ${formatCount(missingPhotoCount, 'photo')} that this phone doesn’t have yet. Let it finish syncing, then back up again.`}
          />
        )}
        <EmptyState
          icon="archive-outline"
          title="Everything in one file"
          message="Catches, marks, boats and photos. Keep it on a cloud drive or a computer, and keep it private: it holds your spots."
        >
          <Button label="Back Up Now" icon="share-outline" onPress={createBackup} />
        </EmptyState>
        <EmptyState
          icon="phone-portrait-outline"
          title="On a new phone?"
          message="A backup is merged with what is here already. No account needed."
        >
          <Button
            label="Choose Backup File"
            icon="document-outline"
            variant="secondary"
            onPress={chooseFile}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <FileTaskScreen title={TITLE} task={task} onChooseFile={chooseFile}>
      {renderStep()}
    </FileTaskScreen>
  );
}
