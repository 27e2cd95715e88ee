import { getFixAgeMs, isFixStale } from '../domain/course';
import { useFocusedSnapshot } from './useFocusedStore';

const TICK_MS = 1000;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, TICK_MS);
  return () => clearInterval(intervalId);
}

/** Returns the age of `position` in milliseconds once it is stale, updated each second; else null. */
export function useStaleFixAge(position) {
  return useFocusedSnapshot(subscribeToClock, () => {
    const now = Date.now();
    if (!position || !isFixStale(position, now)) return null;
    return Math.floor(getFixAgeMs(position, now) / TICK_MS) * TICK_MS;
  });
}
