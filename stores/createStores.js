import { createStore } from 'zustand/vanilla';

import { createOfflineAreaStore } from './offlineAreaStore';
import { createPositionStore } from './positionStore';
import { createSettingsStore } from './settingsStore';

/** Creates the app's zustand stores, with their saved state loaded. */
export async function createStores(platform) {
  return {
    settings: await createSettingsStore(platform),
    position: createPositionStore(platform),
    offlineAreas: createOfflineAreaStore(platform),
    network: createStore(() => ({ isOnline: true })),
  };
}
