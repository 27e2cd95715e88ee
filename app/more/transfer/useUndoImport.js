import { useServices } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';

/**
 * Returns `undoImport(summary)`, which asks first and then removes the last import of `type`.
 * @param {(count: number) => string} formatRecords Returns a text such as '12 marks'.
 */
export function useUndoImport({ type, formatRecords, task, onUndone }) {
  const { importHistory } = useServices();
  const { confirm, showSuccess } = useFeedback();

  return async ({ fileName, addedCount }) => {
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
      onUndone();
    });
  };
}
