import { createStore } from 'zustand/vanilla';

import { createCourseStore } from './courseStore';
import { createOfflineAreaStore } from './offlineAreaStore';
import { createPositionStore } from './positionStore';
import { createSettingsStore } from './settingsStore';

/** Creates the app's zustand stores, with their saved state loaded. */
export async function createStores(platform) {
  const position = createPositionStore(platform);
  return {
    settings: await createSettingsStore(platform),
    position,
    course: await createCourseStore(platform, position),
    // What the user has been told since this launch.
    session: createStore(() => ({ hasSeenHazardNotice: false })),
    offlineAreas: createOfflineAreaStore(platform),
    network: createStore(() => ({ isOnline: true })),
  };
}
