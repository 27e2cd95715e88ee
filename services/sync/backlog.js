import { RECORD_TYPES } from '../../domain/recordTypes';
import { TABLES } from '../records/tables';
import { getCheckpoint } from './checkpoint';
import { countPushableRecords, IS_PENDING } from './pendingRecords';
import { NEEDS_DOWNLOAD, NEEDS_UPLOAD } from './photoSync';

const NAME_COLUMNS = {
  catch: 'speciesName',
  location: 'name',
  vessel: 'name',
  trip: 'name',
  serviceEntry: 'description',
  reminder: 'label',
};

/**
 * What differs between a log and its backup.
 * @typedef {object} Backlog
 * @property {Record<string, number>} pendingCounts By record type. A photo counts until its file
 *   is uploaded too.
 * @property {{ type: string, reason: string, recordCount: number, name: string | null }[]} rejections
 *   Grouped by type and reason; `name` is that of one record in the group.
 * @property {number} downloadCount Photo files that the server has and this phone lacks.
 * @property {boolean} hasSkippedRecords Whether some records need a newer app.
 * @property {number | null} syncedAt
 */

function selectRejections(type, condition) {
  return `SELECT '${type}' AS type, syncError AS reason, count(*) AS recordCount,
      ${NAME_COLUMNS[type] ?? 'NULL'} AS name
    FROM ${TABLES[type].name} WHERE ${condition} AND syncError IS NOT NULL GROUP BY syncError`;
}

/** @returns {Promise<Backlog>} */
export async function getBacklog(database) {
  const pendingCounts = await countPushableRecords(database);
  const { uploadCount, downloadCount } = await database.getFirst(
    `SELECT (SELECT count(*) FROM photos WHERE ${NEEDS_UPLOAD} AND syncState = 'synced') AS uploadCount,
       (SELECT count(*) FROM photos WHERE ${NEEDS_DOWNLOAD}) AS downloadCount`,
  );
  const rejections = await database.getAll(
    [
      ...RECORD_TYPES.map((type) => selectRejections(type, IS_PENDING)),
      selectRejections('photo', "deleted = 0 AND uploadState = 'failed' AND syncState = 'synced'"),
    ].join(' UNION ALL '),
  );
  const { syncedAt, skippedByVersion } = await getCheckpoint(database);
  return {
    pendingCounts: { ...pendingCounts, photo: pendingCounts.photo + uploadCount },
    rejections,
    downloadCount,
    hasSkippedRecords: skippedByVersion !== null,
    syncedAt,
  };
}
