import { RETENTION_DAYS } from '../services/sync/purge';
import { useFeedback } from './FeedbackContext';

const RESTORE_NOTE = `Recently Deleted, in More, can undo this for ${RETENTION_DAYS} days.`;

/**
 * Returns `confirmDeletion(subject, consequence)`, which resolves to whether the user wants to
 * delete `subject`, such as 'this catch'. `consequence` says what happens to related records.
 */
export function useConfirmDeletion() {
  const { confirm } = useFeedback();
  return (subject, consequence) =>
    confirm({
      title: `Delete ${subject}?`,
      message: consequence ? `${consequence} ${RESTORE_NOTE}` : RESTORE_NOTE,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
}
