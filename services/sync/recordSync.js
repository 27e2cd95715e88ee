import { isValidRecord, RECORD_TYPES } from '../../domain/recordTypes';
import { getCheckpoint, updateCheckpoint } from './checkpoint';
import { isTombstone, mergeServerRecords } from './mergeRecords';
import {
  countPushableRecords,
  createPageClaimer,
  markAllPending,
  settlePage,
  settleRejectedRecord,
} from './pendingRecords';
import { applyMissingPhotoIds } from './photoSync';
import { describeRejection } from './rejections';

// A commit rewrites most pages of the phone's indexes. Quick pages therefore share one, and
// a crash repeats them.
const COMMIT_INTERVAL_MS = 2000;

const countRecords = (recordsByType) =>
  Object.values(recordsByType).reduce((sum, records) => sum + records.length, 0);
const sumValues = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

/** Like `Promise.all`, but a failure leaves no work running after the sync has ended. */
async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/**
 * Pushes the pending records of `log`, then pulls what is new, one request at a time.
 * @param {number} [options.pageSize] Records per pushed page, by default the server's limit.
 * @param {(progress: import('./syncEngine').Progress) => void} options.onProgress Called after each
 *   page that changed the log.
 */
export async function syncRecords({
  log,
  syncApi,
  appVersion,
  pageSize,
  onProgress,
  onTokenRenewed,
}) {
  const { database, clock } = log;
  let lastCommitTime = clock.getDeviceTime();

  async function flushWhenDue() {
    if (clock.getDeviceTime() - lastCommitTime < COMMIT_INTERVAL_MS) return;
    await database.flushBuffer();
    lastCommitTime = clock.getDeviceTime();
  }

  async function storeServerRecords(transaction, recordsByType) {
    let readableCount = 0;
    for (const type of RECORD_TYPES) {
      const records = (recordsByType[type] ?? []).filter(
        (record) => isTombstone(record) || isValidRecord(type, record),
      );
      await mergeServerRecords(transaction, type, records);
      readableCount += records.length;
    }
    // A later app version wrote them. They stay on the server, and are pulled again after an update.
    if (readableCount < countRecords(recordsByType)) {
      await updateCheckpoint(transaction, { skippedByVersion: appVersion });
    }
  }

  /**
   * Stores a page that was requested with the cursor `since`, and its own cursor, atomically.
   * Returns false, and stores no records, if the sync has to start again from the checkpoint.
   */
  function storeReply(since, exchange, storePage) {
    const { epoch, cursor, serverTime } = exchange.reply;
    const clockOffsetMs = clock.adjustToServer(serverTime);
    return database.runBufferedTransaction(async (transaction) => {
      const checkpoint = await getCheckpoint(transaction);
      // Earlier pages were rolled back before their commit, and this cursor would skip them.
      if (checkpoint.cursor !== since) return false;
      if (checkpoint.epoch !== null && checkpoint.epoch !== epoch) {
        await markAllPending(transaction);
        await updateCheckpoint(transaction, { epoch, cursor: null, clockOffsetMs });
        return false;
      }
      await storePage(transaction, exchange);
      await updateCheckpoint(transaction, { epoch, cursor, clockOffsetMs });
      return true;
    });
  }

  async function storePushResults(transaction, { page, reply: { winners, rejections } }) {
    await storeServerRecords(transaction, winners);
    for (const rejection of rejections) {
      const { type, index, code } = rejection;
      const id = page.ids[type][index];
      if (code === 'deferred') await settleRejectedRecord(transaction, type, id, 'local');
      else await settleRejectedRecord(transaction, type, id, 'error', describeRejection(rejection));
    }
    await settlePage(transaction, page);
  }

  /**
   * Stores each page while the next one is in flight. Returns false if the sync has to start again.
   * `requestPage(cursor, previousExchange)` resolves to an exchange, `{ reply, ... }`, or to null
   * after the last page.
   */
  async function exchangePages(requestPage, storePage, onStore) {
    let since = (await getCheckpoint(database)).cursor;
    let exchange = await requestPage(since, null);
    while (exchange) {
      const [next, stored, flushed] = await Promise.allSettled([
        requestPage(exchange.reply.cursor, exchange),
        storeReply(since, exchange, storePage),
        flushWhenDue(),
      ]);
      if (stored.status === 'rejected') throw stored.reason;
      if (flushed.status === 'rejected') throw flushed.reason;
      if (!stored.value) return false;
      onStore(exchange);
      if (next.status === 'rejected') throw next.reason;
      since = exchange.reply.cursor;
      exchange = next.value;
    }
    return true;
  }

  function pushRecords(counts) {
    const types = RECORD_TYPES.filter((type) => counts[type] > 0);
    const totalCount = sumValues(counts);
    let completedCount = 0;

    const claimPage = createPageClaimer(types, pageSize);
    const claimNextPage = () => database.runBufferedTransaction(claimPage);

    // The next page is read from the database while this one is in flight.
    async function pushPage(cursor, previousExchange) {
      const page = previousExchange?.nextPage ?? (await claimNextPage());
      if (countRecords(page.ids) === 0) return null;
      const [reply, nextPage] = await waitForAll([
        syncApi.pushRecords(cursor, page.json),
        claimNextPage(),
      ]);
      return { reply, page, nextPage };
    }

    return exchangePages(pushPage, storePushResults, ({ page }) => {
      completedCount = Math.min(completedCount + countRecords(page.ids), totalCount);
      onProgress({ stage: 'push', completedCount, totalCount });
    });
  }

  async function storePulledPage(transaction, { reply }) {
    await storeServerRecords(transaction, reply.records);
    if (reply.remainingCount > 0) return;
    await applyMissingPhotoIds(transaction, reply.missingPhotoIds);
    await updateCheckpoint(transaction, { syncedAt: clock.getDeviceTime() });
  }

  function pullRecords() {
    let completedCount = 0;

    async function pullPage(cursor, previousExchange) {
      if (previousExchange?.reply.remainingCount === 0) return null;
      const reply = await syncApi.pullRecords(cursor);
      if (reply.renewedToken) await onTokenRenewed(reply.renewedToken);
      return { reply };
    }

    return exchangePages(pullPage, storePulledPage, ({ reply }) => {
      completedCount += countRecords(reply.records);
      const totalCount = completedCount + reply.remainingCount;
      if (totalCount > 0) onProgress({ stage: 'pull', completedCount, totalCount });
    });
  }

  async function rewindAfterAppUpdate() {
    const { skippedByVersion } = await getCheckpoint(database);
    if (skippedByVersion === null || skippedByVersion === appVersion) return;
    await database.runTransaction((transaction) =>
      updateCheckpoint(transaction, { cursor: null, skippedByVersion: null }),
    );
  }

  await rewindAfterAppUpdate();
  // An edit during a push, or an epoch change, leaves records pending, so the push runs again.
  let isComplete = false;
  try {
    while (!isComplete) {
      const counts = await countPushableRecords(database);
      if (sumValues(counts) > 0) await pushRecords(counts);
      else isComplete = await pullRecords();
    }
  } finally {
    await database.flushBuffer();
  }
}
