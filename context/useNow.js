import { useCallback, useEffect, useState } from 'react';

import { MINUTE_MS } from '../domain/time';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns the time in epoch milliseconds, updated every `intervalMs` and on return to the app. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(Date.now);
  const updateNow = useCallback(() => setNow(Date.now()), []);

  useEffect(() => {
    const intervalId = setInterval(updateNow, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, updateNow]);
  useForegroundEffect(updateNow);

  return now;
}
