import { useState } from 'react';

import { usePlatform, useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { assertImportableSize } from '../../../services/transfer/readText';
import { useFileTask } from './useFileTask';

/**
 * The state of an import. `draft` is the chosen file with the user's choices, until it is saved;
 * `result` then holds the counts.
 * @param {{ type: string, formatRecords: (count: number) => string }} content
 * @param {(file, reportProgress) => Promise<object>} readDraft
 */
export function useImportFlow({ type, formatRecords }, readDraft) {
  const { haptics } = usePlatform();
  const { importHistory } = useServices();
  const { confirm, showSuccess } = useFeedback();
  const task = useFileTask();
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState(null);

  const chooseFile = () =>
    task.chooseFile(async (file, reportProgress) => {
      setDraft({ file, ...(await readDraft(file, reportProgress)) });
    }, assertImportableSize);

  /** Runs `saveRecords(reportProgress)`, which resolves to the import's summary. */
  function saveDraft({ newCount, duplicateCount, skipped }, saveRecords) {
    const texts = {
      label: `Saving ${formatRecords(newCount)}`,
      failureTitle: 'Nothing was imported',
    };
    return task.runTask(texts, async (reportProgress) => {
      setResult({ ...(await saveRecords(reportProgress)), duplicateCount, skipped });
      setDraft(null);
      haptics.notifySuccess();
    });
  }

  async function undoImport({ fileName, addedCount }) {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `This moves the ${formatRecords(addedCount)} from ${fileName} to Recently Deleted, with any changes you have made since.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const texts = { label: 'Undoing the import', failureTitle: 'Couldn’t undo the import' };
    await task.runTask(texts, async (reportProgress) => {
      const removedCount = await importHistory.undoLastImport(type, reportProgress);
      showSuccess(`${formatRecords(removedCount)} removed`);
      setResult(null);
    });
  }

  const changeDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

  return { task, draft, result, chooseFile, changeDraft, saveDraft, undoImport };
}
