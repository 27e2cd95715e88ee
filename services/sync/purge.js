import { RECORD_TYPES } from '../../domain/recordTypes';
import { DAY_MS } from '../../domain/time';
import { TABLES, upsertRecords } from '../records/tables';
import { createTombstone } from './mergeRecords';

export const RETENTION_DAYS = 30;

// Records that stay live when their owner is deleted, and are purged with it: [type, owner column].
const DEPENDENTS_BY_OWNER_TYPE = {
  catch: [['photo', 'ownerId']],
  location: [
    ['photo', 'ownerId'],
    ['mooring', 'id'],
  ],
};

/** Deletes the files of photos that are now tombstones. A crash leaves the rest for the next call. */
export async function deletePurgedPhotoFiles(database, files) {
  const rows = await database.getAll(
    'SELECT id, localUri FROM photos WHERE createdAt IS NULL AND localUri IS NOT NULL',
  );
  for (const { id, localUri } of rows) {
    await files.remove(localUri);
    await database.run('UPDATE photos SET localUri = NULL WHERE id = ?', [id]);
  }
}

/**
 * Replaces records deleted more than RETENTION_DAYS ago, and their dependents, with tombstones. Only
 * for a log with no account: any other receives its tombstones from the server.
 */
export async function purgeDeletedRecords({ database, records, clock }, files) {
  const cutoff = new Date(clock.getTime() - RETENTION_DAYS * DAY_MS).toISOString();
  const purgedCount = await database.runTransaction(async (transaction) => {
    async function purgeRecords(type, condition, parameter) {
      const rows = await transaction.getAll(
        `SELECT id, updatedAt FROM ${TABLES[type].name} WHERE createdAt IS NOT NULL AND ${condition}`,
        [parameter],
      );
      await upsertRecords(transaction, type, rows.map(createTombstone), 'local');
      return rows.map(({ id }) => id);
    }

    let recordCount = 0;
    for (const type of RECORD_TYPES) {
      const ids = await purgeRecords(type, 'deleted = 1 AND updatedAt <= ?', cutoff);
      for (const [dependentType, column] of DEPENDENTS_BY_OWNER_TYPE[type] ?? []) {
        const hasPurgedOwner = `${column} IN (SELECT value FROM json_each(?))`;
        await purgeRecords(dependentType, hasPurgedOwner, JSON.stringify(ids));
      }
      recordCount += ids.length;
    }
    return recordCount;
  });
  await deletePurgedPhotoFiles(database, files);
  if (purgedCount > 0) records.notifyChange({ origin: 'local' });
}
