const MAX_FIX_AGE_MS = 5000;
const FIX_TIMEOUT_MS = 10_000;
const FAILED_STATUSES = ['denied', 'undetermined', 'unavailable'];

const hasFreshFix = ({ status, position }) =>
  status === 'ready' && Date.now() - position.timestamp <= MAX_FIX_AGE_MS;

/** Keeps the GPS on until `positionStore` has a fresh fix. Resolves to it, or to null for none. */
export function waitForFix(positionStore) {
  const initialState = positionStore.getState();
  if (hasFreshFix(initialState)) return Promise.resolve(initialState.position);

  return new Promise((resolve) => {
    const release = initialState.acquire();
    const timeoutId = setTimeout(() => finish(null), FIX_TIMEOUT_MS);
    const unsubscribe = positionStore.subscribe((state) => {
      if (hasFreshFix(state)) finish(state.position);
      else if (FAILED_STATUSES.includes(state.status)) finish(null);
    });

    function finish(position) {
      clearTimeout(timeoutId);
      unsubscribe();
      release();
      resolve(position);
    }
  });
}
