import { useState } from 'react';

import { usePlatform, useServices } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { formatMarkText } from '../../domain/transfer/markText';
import useShareFile from './useShareFile';

/** Returns `shareAsGpx(locationIds)` and `shareAsText(location)`, which report their own failures. */
export default function useShareMarks() {
  const { share } = usePlatform();
  const { exporter } = useServices();
  const { showError } = useFeedback();
  const shareFile = useShareFile();
  const [isSharing, setIsSharing] = useState(false);

  async function runShare(openShareSheet) {
    setIsSharing(true);
    await openShareSheet().catch((error) => showError('Couldn’t share', error));
    setIsSharing(false);
  }

  return {
    isSharing,
    shareAsGpx: (locationIds) => runShare(() => exporter.exportMarks(locationIds).then(shareFile)),
    shareAsText: (location) => runShare(() => share.shareText(formatMarkText(location))),
  };
}
