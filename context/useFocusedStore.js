import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useStores } from './AppContext';

const subscribeToNothing = () => () => {};

/** Like `useSyncExternalStore`, but a change re-renders only while the screen is focused. */
export function useFocusedSnapshot(subscribe, getSnapshot) {
  return useSyncExternalStore(useIsFocused() ? subscribe : subscribeToNothing, getSnapshot);
}

/** Like `useAppStore`, for state that changes with each fix and that a hidden screen can skip. */
export function useFocusedStore(name, selector) {
  const store = useStores()[name];
  return useFocusedSnapshot(store.subscribe, () => selector(store.getState()));
}
