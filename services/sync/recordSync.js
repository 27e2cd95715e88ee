import { isValidRecord, RECORD_TYPES } from '../../domain/recordTypes';
import { getCheckpoint, updateCheckpoint } from './checkpoint';
import { isTombstone, mergeServerRecords } from './mergeRecords';
import { claimPage, countPushableRecords, markAllPending, settleRecords } from './pendingRecords';
import { applyMissingPhotoIds } from './photoSync';
import { describeRejection } from './rejections';

const countRecords = (recordsByType) => Object.values(recordsByType).flat().length;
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

  /** Commits a page with its cursor. Returns false if it only learnt that the epoch changed. */
  function commitReply(exchange, storePage) {
    const { epoch, cursor, serverTime } = exchange.reply;
    const clockOffsetMs = clock.adjustToServer(serverTime);
    return database.runTransaction(async (transaction) => {
      const previousEpoch = (await getCheckpoint(transaction)).epoch;
      if (previousEpoch !== null && previousEpoch !== epoch) {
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
      const ids = [page[type][index].id];
      if (code === 'deferred') await settleRecords(transaction, type, ids, 'local');
      else await settleRecords(transaction, type, ids, 'error', describeRejection(rejection));
    }
    for (const [type, records] of Object.entries(page)) {
      const ids = records.map(({ id }) => id);
      await settleRecords(transaction, type, ids, 'synced');
    }
  }

  /**
   * Commits each page while the next one is in flight. Returns false if the epoch changed.
   * `requestPage(cursor, previousExchange)` resolves to an exchange, `{ reply, ... }`, or to null
   * after the last page.
   */
  async function exchangePages(requestPage, storePage, onCommit) {
    let exchange = await requestPage((await getCheckpoint(database)).cursor, null);
    while (exchange) {
      const [next, commit] = await Promise.allSettled([
        requestPage(exchange.reply.cursor, exchange),
        commitReply(exchange, storePage),
      ]);
      if (commit.status === 'rejected') throw commit.reason;
      if (!commit.value) return false;
      onCommit(exchange);
      if (next.status === 'rejected') throw next.reason;
      exchange = next.value;
    }
    return true;
  }

  function pushRecords(counts) {
    const types = RECORD_TYPES.filter((type) => counts[type] > 0);
    const totalCount = sumValues(counts);
    let completedCount = 0;

    const claimNextPage = (unsettledPages) =>
      database.runTransaction((transaction) =>
        claimPage(transaction, types, unsettledPages, pageSize),
      );

    // The next page is read from the database while this one is in flight.
    async function pushPage(cursor, previousExchange) {
      const page = previousExchange?.nextPage ?? (await claimNextPage([]));
      if (countRecords(page) === 0) return null;
      const [reply, nextPage] = await waitForAll([
        syncApi.pushRecords(cursor, page),
        claimNextPage([previousExchange?.page ?? {}, page]),
      ]);
      return { reply, page, nextPage };
    }

    return exchangePages(pushPage, storePushResults, ({ page }) => {
      completedCount = Math.min(completedCount + countRecords(page), totalCount);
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
  while (!isComplete) {
    const counts = await countPushableRecords(database);
    if (sumValues(counts) > 0) await pushRecords(counts);
    else isComplete = await pullRecords();
  }
}
