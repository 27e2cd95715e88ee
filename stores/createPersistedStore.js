import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** Creates a zustand store that AsyncStorage keeps under `name`, and waits until it is loaded. */
export async function createPersistedStore(platform, name, createState) {
  const storage = createJSONStorage(() => platform.keyValueStorage);
  const store = createStore(persist(createState, { name, storage, skipHydration: true }));
  await store.persist.rehydrate();
  return store;
}
