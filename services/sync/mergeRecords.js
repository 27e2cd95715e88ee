import { createPlaceholders, splitIntoBatches } from '../database/sql';
import { TABLES, upsertRecords } from '../records/tables';

/** Returns whether `record` is what remains after a purge: only id, updatedAt and deleted. */
export function isTombstone(record) {
  return record.deleted === true && !record.createdAt;
}

export function createTombstone({ id, updatedAt }) {
  return { id, updatedAt, deleted: true };
}

async function mergeRecords(transaction, type, records, syncState, shouldReplace) {
  const mergedRecords = [];
  for (const batch of splitIntoBatches(records)) {
    const rows = await transaction.getAll(
      `SELECT id, updatedAt, syncState FROM ${TABLES[type].name}
       WHERE id IN (${createPlaceholders(batch.length)})`,
      batch.map(({ id }) => id),
    );
    const storedById = new Map(rows.map((row) => [row.id, row]));
    const winners = batch.filter((record) => {
      const stored = storedById.get(record.id);
      if (stored && !shouldReplace(stored, record)) return false;
      storedById.set(record.id, { updatedAt: record.updatedAt, syncState });
      return true;
    });
    await upsertRecords(transaction, type, winners, syncState);
    mergedRecords.push(...winners);
  }
  return mergedRecords;
}

/**
 * Stores the server's copies. Each replaces the local one unless that is pending and strictly newer.
 * @returns {Promise<object[]>} The records that were stored.
 */
export function mergeServerRecords(transaction, type, records) {
  const shouldReplace = (stored, record) =>
    stored.syncState === 'synced' || stored.updatedAt <= record.updatedAt;
  return mergeRecords(transaction, type, records, 'synced', shouldReplace);
}

/**
 * Stores valid records from a backup or another log as pending, with their own timestamps. Each
 * replaces the local one only if it is strictly newer.
 * @returns {Promise<object[]>} The records that were stored.
 */
export function mergeNewerRecords(transaction, type, records) {
  const shouldReplace = (stored, record) => stored.updatedAt < record.updatedAt;
  return mergeRecords(transaction, type, records, 'local', shouldReplace);
}
