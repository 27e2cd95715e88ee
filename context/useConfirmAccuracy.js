import { hasPoorAccuracy } from '../domain/positionInput';
import { useFeedback } from './FeedbackContext';

/** Returns a function that resolves to whether a fix may be saved, asking first if it is poor. */
export function useConfirmAccuracy() {
  const { confirm } = useFeedback();
  return async (position) =>
    !hasPoorAccuracy(position) ||
    confirm({
      title: 'Weak GPS signal',
      message: `This position could be out by ${Math.round(position.accuracyM)} m. You can wait for a better fix, or save it as it is.`,
      confirmLabel: 'Save Anyway',
      cancelLabel: 'Wait',
    });
}
