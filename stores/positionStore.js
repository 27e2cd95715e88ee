import { createStore } from 'zustand/vanilla';

const FIX_TIMEOUT_MS = 10_000;

/**
 * Shares one GPS watch between its users, and stops it when the last one releases it.
 *
 * `position` is the latest fix, which may be old. `status` describes the current watch:
 * idle, locating, ready, unavailable (no fix in 10 s, or location services are off),
 * undetermined (the user has not been asked) or denied.
 */
export function createPositionStore({ location, system }) {
  let userCount = 0;
  let hasPrompted = false;
  let stopWatch = null;
  let timeoutId;
  let pendingUpdate = Promise.resolve();

  return createStore((set, get) => {
    function stop() {
      clearTimeout(timeoutId);
      stopWatch?.();
      stopWatch = null;
    }

    function handlePosition(position) {
      clearTimeout(timeoutId);
      set({ position, status: 'ready' });
    }

    async function start(shouldPrompt) {
      let permission = await location.getPermission();
      if (shouldPrompt && !hasPrompted && permission === 'undetermined') {
        hasPrompted = true;
        permission = await location.requestPermission();
      }
      if (permission !== 'granted') {
        set({ status: permission === 'blocked' || hasPrompted ? 'denied' : 'undetermined' });
        return;
      }
      set({ status: 'locating' });
      const markUnavailable = () => set({ status: 'unavailable' });
      timeoutId = setTimeout(markUnavailable, FIX_TIMEOUT_MS);
      stopWatch = await location.watchPosition(handlePosition, markUnavailable);
    }

    // Updates run one at a time, so two screens never start two watches or two prompts.
    function updateWatch({ shouldPrompt = false, shouldRestart = false } = {}) {
      pendingUpdate = pendingUpdate
        .then(async () => {
          if (userCount === 0 || shouldRestart) stop();
          if (userCount === 0) set({ status: 'idle' });
          else if (!stopWatch) await start(shouldPrompt);
        })
        .catch(() => set({ status: 'unavailable' }));
      return pendingUpdate;
    }

    return {
      position: null,
      status: 'idle',

      /** Keeps the GPS on until the returned function is called. */
      acquire({ shouldPrompt = true } = {}) {
        userCount += 1;
        updateWatch({ shouldPrompt });
        return () => {
          userCount -= 1;
          updateWatch();
        };
      },

      /** Checks the permission again and restarts the watch, as after a visit to the settings. */
      restart: () => updateWatch({ shouldRestart: true }),

      /** Asks for the permission, or opens the system settings if the phone will not ask again. */
      async requestAccess() {
        const previousPermission = await location.getPermission();
        // Android also reports a dismissed prompt as blocked, and does ask again after one.
        const permission = await location.requestPermission();
        if (previousPermission === 'blocked' && permission === 'blocked')
          await system.openSettings();
        await get().restart();
      },
    };
  });
}
