import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { useKeepAwake } from '../../../context/useKeepAwake';
import { InvalidFileError } from '../../../domain/transfer/errors';
import { CancelledError, createProgressReporter } from '../../../services/transfer/progress';

const LEAVE_DIALOG = {
  title: 'Stop and leave?',
  message: 'If you stop before it finishes, nothing is changed.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep Going',
};

/**
 * Runs one long, cancellable task at a time for a `FileTaskScreen`. A problem with the user's file
 * becomes `fileError`; any other failure opens a dialog.
 */
export function useFileTask() {
  const navigation = useNavigation();
  const { documents } = usePlatform();
  const { confirm, showError } = useFeedback();
  const [progress, setProgress] = useState(null);
  const [fileError, setFileError] = useState(null);
  const controllerRef = useRef(null);
  const isPickingRef = useRef(false);

  useKeepAwake(progress !== null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  usePreventRemove(progress !== null, async ({ data }) => {
    if (await confirm(LEAVE_DIALOG)) navigation.dispatch(data.action);
  });

  /**
   * Awaits `task(reportProgress)` while the screen shows `label` and a progress bar. If it
   * succeeds, `onResult(result)` runs once the bar is gone.
   */
  async function runTask({ label, failureTitle }, task, onResult) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const showProgress = (fraction) => setProgress({ label, fraction });
    setFileError(null);
    showProgress(0);
    await task(createProgressReporter(showProgress, controllerRef.current.signal))
      .finally(() => {
        controllerRef.current = null;
        setProgress(null);
      })
      .then(onResult)
      .catch((error) => {
        if (error instanceof InvalidFileError) setFileError(error);
        else if (!(error instanceof CancelledError)) showError(failureTitle, error);
      });
  }

  /**
   * Opens the file picker, then runs `readFile(file, reportProgress)` on a copy, as a task.
   * @param {(size: ?number) => void} [assertSize] Refuses a file before it is copied.
   */
  async function chooseFile(readFile, assertSize) {
    if (isPickingRef.current) return;
    const failureTitle = 'Couldn’t open the file';
    isPickingRef.current = true;
    const file = await documents.pick().catch((error) => void showError(failureTitle, error));
    isPickingRef.current = false;
    if (!file) return;
    await runTask({ label: `Reading ${file.name}`, failureTitle }, async (reportProgress) => {
      assertSize?.(file.size);
      const uri = await documents.copyToCache(file.uri);
      // Throws if the task was cancelled during the copy.
      await reportProgress(0);
      return readFile({ name: file.name, uri }, reportProgress);
    });
  }

  return {
    progress,
    fileError,
    runTask,
    chooseFile,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
