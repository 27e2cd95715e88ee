import { getErrorCode, isOfflineError } from '../api/errors';
import { createSyncApi } from '../api/sync';
import { getRetryDelayMs } from './backoff';
import { subscribeToNotifications } from './notifications';
import { clearRejections, setPushableState } from './pendingRecords';
import { syncLog } from './syncLog';

const WRITE_DEBOUNCE_MS = 500;
const SCREEN_REFRESH_INTERVAL_MS = 1000;
const FAILURES_BEFORE_ERROR = 3;

/**
 * @typedef {{ stage: 'push' | 'pull' | 'upload' | 'download', completedCount: number,
 *   totalCount: number }} Progress
 * @typedef {{ phase: 'idle' | 'syncing' | 'offline' | 'failed', progress?: Progress,
 *   error?: Error, isRetrying?: boolean }} SyncStatus A failure's phase stays while it is retried.
 */

/**
 * Syncs `log` with one login: now, after each write, on reconnect and on a notification, with
 * backoff after a failure.
 * @param {(status: SyncStatus) => void} options.onStatusChange
 * @param {(token: string | null) => Promise<void>} options.onTokenChange Receives a renewed token,
 *   or null once the server refuses the current one.
 */
export function startSyncEngine({ platform, api, log, token, onStatusChange, onTokenChange }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let currentToken = token;
  const syncApi = createSyncApi(api, () => currentToken, signal);

  let isOnline = null;
  let isRequested = false;
  let shouldClearRejections = true;
  let failureCount = 0;
  let failureStatus = null;
  let activeRun = null;
  let timeoutId;
  let closeNotifications = null;
  let hasUnannouncedChanges = false;
  let announcedAt = 0;

  function announceChanges() {
    if (!hasUnannouncedChanges) return;
    hasUnannouncedChanges = false;
    announcedAt = Date.now();
    log.records.notifyChange({ origin: 'remote' });
  }

  function handleProgress(progress) {
    hasUnannouncedChanges = true;
    if (Date.now() - announcedAt >= SCREEN_REFRESH_INTERVAL_MS) announceChanges();
    onStatusChange({ phase: 'syncing', progress });
  }

  function handleTokenRenewal(renewedToken) {
    currentToken = renewedToken;
    return onTokenChange(renewedToken);
  }

  async function handleFailure(error) {
    failureCount += 1;
    const syncState = failureCount >= FAILURES_BEFORE_ERROR ? 'error' : 'local';
    // This fails too on a full disk, and the records are pending in either state.
    await setPushableState(log.database, syncState).catch(() => {});
    if (getErrorCode(error) === 'invalid_token') {
      releaseResources();
      await onTokenChange(null);
      return;
    }
    isRequested = false;
    failureStatus = isOfflineError(error) ? { phase: 'offline' } : { phase: 'failed', error };
    onStatusChange(failureStatus);
    scheduleSync(getRetryDelayMs(failureCount));
  }

  async function runSync() {
    onStatusChange(failureStatus ? { ...failureStatus, isRetrying: true } : { phase: 'syncing' });
    try {
      if (shouldClearRejections) {
        shouldClearRejections = false;
        await log.database.runTransaction(clearRejections);
      }
      await syncLog({
        platform,
        log,
        syncApi,
        onProgress: handleProgress,
        onTokenRenewed: handleTokenRenewal,
        shouldYield: () => isRequested,
      });
      failureCount = 0;
      failureStatus = null;
      if (!isRequested) onStatusChange({ phase: 'idle' });
    } catch (error) {
      if (!signal.aborted) await handleFailure(error);
    } finally {
      announceChanges();
    }
  }

  async function runRequestedSyncs() {
    while (isRequested && !signal.aborted) {
      isRequested = false;
      if (isOnline) await runSync();
      else onStatusChange({ phase: 'offline' });
    }
  }

  /** Resolves once a sync that began after this call has ended. It never rejects. */
  function requestSync() {
    clearTimeout(timeoutId);
    isRequested = true;
    activeRun ??= runRequestedSyncs().finally(() => {
      activeRun = null;
      // A request can arrive between the end of the loop and this callback.
      return isRequested && !signal.aborted ? requestSync() : undefined;
    });
    return activeRun;
  }

  function scheduleSync(delayMs) {
    clearTimeout(timeoutId);
    if (!signal.aborted) timeoutId = setTimeout(requestSync, delayMs);
  }

  /** Replaces the socket, which the system may have dropped silently, and syncs. */
  function reconnect() {
    closeNotifications?.();
    closeNotifications =
      isOnline && !signal.aborted
        ? subscribeToNotifications(platform, () => currentToken, requestSync)
        : null;
    return requestSync();
  }

  const unsubscribeFromRecords = log.records.subscribe(({ origin }) => {
    if (origin === 'local') scheduleSync(WRITE_DEBOUNCE_MS);
  });
  const unsubscribeFromNetwork = platform.network.subscribe((isConnected) => {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    reconnect();
  });

  function releaseResources() {
    abortController.abort();
    clearTimeout(timeoutId);
    closeNotifications?.();
    closeNotifications = null;
    unsubscribeFromRecords();
    unsubscribeFromNetwork();
  }

  return {
    reconnect,

    /** Syncs now, and offers rejected records and photos again. */
    retry() {
      shouldClearRejections = true;
      return requestSync();
    },

    /** Cancels any request, and resolves once the engine no longer uses the log. */
    async stop() {
      releaseResources();
      await activeRun;
    },
  };
}
