import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { MARK_KINDS } from '../../config/markKinds';
import { useServices, useStores } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useConfirmAccuracy } from '../../context/useConfirmAccuracy';
import { createDefaultName } from '../../domain/marks';
import { waitForFix } from '../../stores/waitForFix';

const NO_FIX_DIALOG = {
  title: 'Tidemark can’t find you',
  message: 'Location is off or there’s no GPS fix. You can pin the mark on the map or type it in.',
  confirmLabel: 'Place It Myself',
};

/** Returns `markPosition`, which saves the current position as a waypoint to be named later. */
export default function useQuickMark() {
  const navigation = useNavigation();
  const { locations } = useServices();
  const stores = useStores();
  const { confirm, showError, showSuccess } = useFeedback();
  const confirmAccuracy = useConfirmAccuracy();
  const [isMarking, setIsMarking] = useState(false);
  const isMarkingRef = useRef(false);

  async function saveCurrentPosition() {
    const position = await waitForFix(stores.position);
    if (!position) {
      if (await confirm(NO_FIX_DIALOG)) navigation.navigate('MarkForm');
      return;
    }
    if (!(await confirmAccuracy(position))) return;
    const name = createDefaultName(MARK_KINDS.location.label, position, Date.now());
    await locations.save({ kind: 'location', name, lat: position.lat, lon: position.lon });
    showSuccess('Position marked. You can name it later.');
  }

  function markPosition() {
    if (isMarkingRef.current) return;
    isMarkingRef.current = true;
    setIsMarking(true);
    saveCurrentPosition()
      .catch((error) => showError('Not marked', error))
      .finally(() => {
        isMarkingRef.current = false;
        setIsMarking(false);
      });
  }

  return { markPosition, isMarking };
}
