import { useCallback } from 'react';

import { getFixAgeMs, isFixStale } from '../domain/course';
import { useStores } from './AppContext';
import { useFocusedSnapshot } from './useFocusedStore';

const TICK_MS = 1000;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, TICK_MS);
  return () => clearInterval(intervalId);
}

function getStaleAgeMs(position) {
  const now = Date.now();
  if (!position || !isFixStale(position, now)) return null;
  return Math.floor(getFixAgeMs(position, now) / TICK_MS) * TICK_MS;
}

/** Returns the age of `position` in milliseconds once it is stale, updated each second; else null. */
export function useStaleFixAge(position) {
  return useFocusedSnapshot(subscribeToClock, () => getStaleAgeMs(position));
}

/** Like `useStaleFixAge`, for the latest fix. A fresh fix after a fresh one re-renders nothing. */
export function useLatestStaleFixAge() {
  const store = useStores().position;
  const subscribe = useCallback(
    (onChange) => {
      const unsubscribers = [subscribeToClock(onChange), store.subscribe(onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store],
  );
  return useFocusedSnapshot(subscribe, () => getStaleAgeMs(store.getState().position));
}
