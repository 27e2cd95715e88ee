import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppStore, useStores } from './AppContext';
import { useFocusedStore } from './useFocusedStore';

const GOOD_ACCURACY_M = 20;
const REFINEMENT_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 60_000;

/** Keeps the GPS on while the screen is focused. Re-renders when `status` changes, not on a fix. */
export function usePositionWatch({ isEnabled = true, shouldPrompt }) {
  const { acquire, requestAccess } = useStores().position.getState();
  const isActive = useIsFocused() && isEnabled;
  useEffect(
    () => (isActive ? acquire({ shouldPrompt }) : undefined),
    [acquire, isActive, shouldPrompt],
  );
  const status = useAppStore('position', (state) => (isActive ? state.status : 'idle'));
  return { status: status === 'idle' ? 'locating' : status, requestAccess };
}

/**
 * Follows the GPS while the screen is focused, and re-renders on each fix: call it in the smallest
 * component that shows the position. `position` is the latest fix and may be old.
 * @returns {{ position: object | null, requestAccess: () => Promise<void>,
 *   status: 'locating' | 'ready' | 'unavailable' | 'undetermined' | 'denied' }}
 */
export function useLivePosition({ isEnabled = true, shouldPrompt = true } = {}) {
  const watch = usePositionWatch({ isEnabled, shouldPrompt });
  const position = useFocusedStore('position', (state) => (isEnabled ? state.position : null));
  return { ...watch, position };
}

function isBetterFix(candidate, current) {
  if (Date.now() - candidate.timestamp > MAX_FIX_AGE_MS) return false;
  const isCurrentStale = current && candidate.timestamp - current.timestamp > MAX_FIX_AGE_MS;
  return !current || isCurrentStale || candidate.accuracyM < current.accuracyM;
}

/**
 * Takes one fresh fix, improves on it until it is accurate, and then turns the GPS off.
 * Returns what `useLivePosition` does, and `refresh()`, which takes a new fix.
 */
export function useCurrentPosition({ isEnabled = true, shouldPrompt = true } = {}) {
  const store = useStores().position;
  const [position, setPosition] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const hasPosition = position !== null;
  const isSettled = hasPosition && (hasTimedOut || position.accuracyM <= GOOD_ACCURACY_M);
  const isWatching = isEnabled && !isSettled;
  const watch = usePositionWatch({ isEnabled: isWatching, shouldPrompt });

  useEffect(() => {
    if (!isWatching) return undefined;
    function considerFix({ position: fix, status }) {
      if (status !== 'ready') return;
      setPosition((current) => (isBetterFix(fix, current) ? fix : current));
    }
    considerFix(store.getState());
    return store.subscribe(considerFix);
  }, [store, isWatching]);

  useEffect(() => {
    if (!hasPosition || isSettled) return undefined;
    const timeoutId = setTimeout(() => setHasTimedOut(true), REFINEMENT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [hasPosition, isSettled]);

  const refresh = useCallback(() => {
    setPosition(null);
    setHasTimedOut(false);
    store.getState().restart();
  }, [store]);

  const pendingStatus = watch.status === 'ready' ? 'locating' : watch.status;
  return { ...watch, position, refresh, status: hasPosition ? 'ready' : pendingStatus };
}
