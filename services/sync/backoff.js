const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns an exponential delay. Its jitter keeps phones from all retrying at once after an outage. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
