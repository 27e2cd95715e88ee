import { useEffect, useId } from 'react';

import { usePlatform } from './AppContext';

/** Keeps the screen on while the component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled) {
  const { keepAwake } = usePlatform();
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [keepAwake, isEnabled, tag]);
}
