import { isValidRecord, RECORD_TYPES } from '../../domain/recordTypes';
import { getCheckpoint, updateCheckpoint } from './checkpoint';
import { isTombstone, mergeServerRecords } from './mergeRecords';
import { claimPage, countPushableRecords, markAllPending, settleRecords } from './pendingRecords';
import { applyMissingPhotoIds } from './photoSync';
import { describeRejection } from './rejections';

const countRecords = (recordsByType) => Object.values(recordsByType).flat().length;
const sumValues = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

/**
 * Pushes the pending records of `log`, then pulls what is new, one request at a time.
 * @param {(progress: import('./syncEngine').Progress) => void} options.onProgress Called after each
 *   page that changed the log.
 */
export async function syncRecords({ log, syncApi, appVersion, onProgress, onTokenRenewed }) {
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
  function commitReply(reply, storePage) {
    const { epoch, cursor } = reply;
    const clockOffsetMs = clock.adjustToServer(reply.serverTime);
    return database.runTransaction(async (transaction) => {
      const previousEpoch = (await getCheckpoint(transaction)).epoch;
      if (previousEpoch !== null && previousEpoch !== epoch) {
        await markAllPending(transaction);
        await updateCheckpoint(transaction, { epoch, cursor: null, clockOffsetMs });
        return false;
      }
      await storePage(transaction);
      await updateCheckpoint(transaction, { epoch, cursor, clockOffsetMs });
      return true;
    });
  }

  async function storePushResults(transaction, page, { winners, rejections }) {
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

  async function pushPendingRecords() {
    const counts = await countPushableRecords(database);
    const types = RECORD_TYPES.filter((type) => counts[type] > 0);
    const totalCount = sumValues(counts);
    let completedCount = 0;
    while (types.length > 0) {
      const page = await database.runTransaction((transaction) => claimPage(transaction, types));
      if (countRecords(page) === 0) break;
      const reply = await syncApi.pushRecords((await getCheckpoint(database)).cursor, page);
      const storePage = (transaction) => storePushResults(transaction, page, reply);
      if (!(await commitReply(reply, storePage))) return false;
      completedCount = Math.min(completedCount + countRecords(page), totalCount);
      onProgress({ stage: 'push', completedCount, totalCount });
    }
    return true;
  }

  async function storePulledPage(transaction, reply) {
    await storeServerRecords(transaction, reply.records);
    if (reply.remainingCount > 0) return;
    await applyMissingPhotoIds(transaction, reply.missingPhotoIds);
    await updateCheckpoint(transaction, { syncedAt: clock.getDeviceTime() });
  }

  async function pullChanges() {
    let completedCount = 0;
    let reply;
    do {
      reply = await syncApi.pullRecords((await getCheckpoint(database)).cursor);
      if (reply.renewedToken) await onTokenRenewed(reply.renewedToken);
      const storePage = (transaction) => storePulledPage(transaction, reply);
      if (!(await commitReply(reply, storePage))) return false;
      completedCount += countRecords(reply.records);
      const totalCount = completedCount + reply.remainingCount;
      if (totalCount > 0) onProgress({ stage: 'pull', completedCount, totalCount });
    } while (reply.remainingCount > 0);
    return true;
  }

  async function rewindAfterAppUpdate() {
    const { skippedByVersion } = await getCheckpoint(database);
    if (skippedByVersion === null || skippedByVersion === appVersion) return;
    await database.runTransaction((transaction) =>
      updateCheckpoint(transaction, { cursor: null, skippedByVersion: null }),
    );
  }

  await rewindAfterAppUpdate();
  // An epoch change makes everything pending, so the sync starts again.
  let isComplete = false;
  while (!isComplete) isComplete = (await pushPendingRecords()) && (await pullChanges());
}
