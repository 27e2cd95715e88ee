import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { hasPoorAccuracy } from '../domain/positionInput';
import { useStores } from './AppContext';
import { moveAnchor } from './useAnchorPoint';

const TOLERANCE_KM = 0.02;

const moveOrigin = (origin, { position }) => moveAnchor(origin, position, TOLERANCE_KM);
const hasAccurateFix = ({ status, position }) => status === 'ready' && !hasPoorAccuracy(position);

/** Keeps the GPS on until one accurate fix or a timeout. Returns the function that cancels it. */
function requestOneFix(store) {
  if (hasAccurateFix(store.getState())) return undefined;
  const release = store.getState().acquire({ shouldPrompt: false });
  let isFinished = false;
  const unsubscribe = store.subscribe((state) => {
    if (state.status === 'unavailable' || hasAccurateFix(state)) finish();
  });
  function finish() {
    if (isFinished) return;
    isFinished = true;
    unsubscribe();
    release();
  }
  return finish;
}

/**
 * Returns the coordinates that a list measures distances from, or null. It takes one fix each time
 * the screen is focused, never prompts, and follows the boat while something else has the GPS on.
 */
export function useListOrigin() {
  const store = useStores().position;
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? requestOneFix(store) : undefined), [isFocused, store]);

  const [origin, setOrigin] = useState(() => moveOrigin(null, store.getState()));
  useEffect(() => {
    if (!isFocused) return undefined;
    const followFix = (state) => setOrigin((current) => moveOrigin(current, state));
    followFix(store.getState());
    return store.subscribe(followFix);
  }, [isFocused, store]);
  return origin;
}
