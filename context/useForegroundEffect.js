import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls the stable function `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
