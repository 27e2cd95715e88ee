import { readRecordsById, upsertRecords } from '../records/tables';

/** Returns whether `record` is what remains after a purge: only id, updatedAt and deleted. */
export function isTombstone(record) {
  return record.deleted === true && !record.createdAt;
}

export function createTombstone({ id, updatedAt }) {
  return { id, updatedAt, deleted: true };
}

/** Stores the server's copies. Each replaces the local one unless that is pending and strictly newer. */
export function mergeServerRecords(transaction, type, records) {
  const replaceCondition = "syncState = 'synced' OR updatedAt <= excluded.updatedAt";
  return upsertRecords(transaction, type, records, 'synced', replaceCondition);
}

/**
 * Stores valid records from a backup or another log as pending, with their own timestamps. Each
 * replaces the local one only if it is strictly newer.
 * @returns {Promise<object[]>} The records that were stored.
 */
export async function mergeNewerRecords(transaction, type, records) {
  const latestById = await readRecordsById(
    transaction,
    type,
    records.map(({ id }) => id),
  );
  const newerRecords = records.filter((record) => {
    if (latestById.get(record.id)?.updatedAt >= record.updatedAt) return false;
    latestById.set(record.id, record);
    return true;
  });
  await upsertRecords(transaction, type, newerRecords, 'local');
  return newerRecords;
}
