import { RECORD_TYPES } from '../../domain/recordTypes';
import { forEachPage } from '../database/pages';
import { TABLES } from '../records/tables';
import { mergeNewerRecords } from '../sync/mergeRecords';

// Photos and moorings stay live when their owner is deleted.
const OWNER_CONDITIONS = {
  photo: `EXISTS (SELECT 1 FROM catches WHERE id = photos.ownerId AND deleted = 0
    UNION ALL SELECT 1 FROM locations WHERE id = photos.ownerId AND deleted = 0)`,
  mooring: 'EXISTS (SELECT 1 FROM locations WHERE id = moorings.id AND deleted = 0)',
};

/** Returns the number of records of each type that the user can see. */
export function countLiveRecords(database) {
  const columns = RECORD_TYPES.map(
    (type) => `(SELECT count(*) FROM ${TABLES[type].name}
      WHERE deleted = 0 AND ${OWNER_CONDITIONS[type] ?? 'TRUE'}) AS "${type}"`,
  );
  return database.getFirst(`SELECT ${columns.join(', ')}`);
}

function copyRecords(source, destination, type) {
  const select = (sql, parameters) => source.records.select(type, sql, parameters);
  return forEachPage(select, `SELECT * FROM ${TABLES[type].name}`, ['id'], (records) =>
    destination.database.runTransaction((transaction) =>
      mergeNewerRecords(transaction, type, records),
    ),
  );
}

async function copyPhotoFiles(source, destination, files) {
  const rows = await source.database.getAll(
    'SELECT id, localUri FROM photos WHERE localUri IS NOT NULL',
  );
  for (const { id, localUri } of rows) {
    if (!(await files.exists(localUri))) continue;
    const destinationUri = destination.photos.getLocalUri(id);
    await files.writeBytes(destinationUri, await files.readBytes(localUri));
    await destination.database.run('UPDATE photos SET localUri = ? WHERE id = ?', [
      destinationUri,
      id,
    ]);
  }
}

/** Merges the records and photo files of `source` into `destination`. It is safe to repeat. */
export async function copyLog(source, destination, files) {
  for (const type of RECORD_TYPES) await copyRecords(source, destination, type);
  await copyPhotoFiles(source, destination, files);
}
