import { useStores } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { UserError } from '../../domain/errors';

const FAILURE_MESSAGE =
  'Check your signal and free storage, then tap Resume under Maps in More. If it keeps stopping, delete an area that you no longer need.';

/** Returns a function that downloads an offline area and reports the result on any screen. */
export default function useAreaDownload() {
  const { offlineAreas } = useStores();
  const { showError, showSuccess } = useFeedback();
  return async function downloadArea(area) {
    try {
      if (await offlineAreas.getState().download(area))
        showSuccess(`${area.name} is saved offline`);
    } catch (error) {
      showError(`${area.name} didn’t finish`, new UserError(FAILURE_MESSAGE, { cause: error }));
    }
  };
}
