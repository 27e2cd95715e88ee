import { splitBounds } from '../../domain/geo';
import { createRange, insertRows, splitIntoBatches } from '../database/sql';

const CELLS_PER_DEGREE = 4;
// Other queries wait for at most one statement or transaction of this many rows.
const BATCH_SIZE = 100;
// Takes the type twice. A type that is never downloaded has one record set, of the same name.
const CURRENT_RECORD_SET = 'ifnull((SELECT recordSet FROM referenceCopies WHERE type = ?), ?)';

const getCellIndex = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const getCellRange = (min, max) => createRange(getCellIndex(min), getCellIndex(max));

function getRecordBounds({ bounds, lat, lon }) {
  if (bounds) return bounds;
  return lat === undefined ? null : { minLat: lat, maxLat: lat, minLon: lon, maxLon: lon };
}

function createRecordRow(recordSet, record) {
  const {
    minLat = null,
    maxLat = null,
    minLon = null,
    maxLon = null,
  } = getRecordBounds(record) ?? {};
  return [recordSet, record.id, minLat, maxLat, minLon, maxLon, JSON.stringify(record)];
}

function createCellRows(recordSet, record) {
  const bounds = getRecordBounds(record);
  if (!bounds) return [];
  const lonIndexes = splitBounds(bounds).flatMap((part) => getCellRange(part.minLon, part.maxLon));
  return getCellRange(bounds.minLat, bounds.maxLat).flatMap((latIndex) =>
    lonIndexes.map((lonIndex) => [recordSet, latIndex, lonIndex, record.id]),
  );
}

/** Deletes the rows of `recordSet` in batches. */
export async function deleteRecordSet(database, recordSet) {
  for (const [table, keyColumns] of [
    ['referenceCells', 'latIndex, lonIndex, id'],
    ['referenceRecords', 'id'],
  ]) {
    const sql = `DELETE FROM ${table} WHERE (recordSet, ${keyColumns}) IN (
      SELECT recordSet, ${keyColumns} FROM ${table} WHERE recordSet = ? LIMIT ${BATCH_SIZE})`;
    let result;
    do {
      result = await database.run(sql, [recordSet]);
    } while (result.changes === BATCH_SIZE);
  }
}

/** Makes `records` the content of `recordSet`, in batches. It is not atomic. */
export async function writeRecordSet(database, recordSet, records) {
  await deleteRecordSet(database, recordSet);
  for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
    await database.runTransaction((transaction) => insertRecords(transaction, recordSet, batch));
  }
}

/** Stores one record of a `type` that is never downloaded, replacing any with its id. */
export async function saveRecord(transaction, type, record) {
  const key = [type, record.id];
  await transaction.run('DELETE FROM referenceRecords WHERE recordSet = ? AND id = ?', key);
  await transaction.run('DELETE FROM referenceCells WHERE recordSet = ? AND id = ?', key);
  await insertRecords(transaction, type, [record]);
}

async function insertRecords(transaction, recordSet, records) {
  await insertRows(
    transaction,
    'referenceRecords',
    ['recordSet', 'id', 'minLat', 'maxLat', 'minLon', 'maxLon', 'body'],
    records.map((record) => createRecordRow(recordSet, record)),
  );
  await insertRows(
    transaction,
    'referenceCells',
    ['recordSet', 'latIndex', 'lonIndex', 'id'],
    records.flatMap((record) => createCellRows(recordSet, record)),
  );
}

/** Returns the stored records of `type`, in the server's order. */
export async function readRecords(database, type) {
  const rows = await database.getAll(
    `SELECT body FROM referenceRecords WHERE recordSet = ${CURRENT_RECORD_SET} ORDER BY rowid`,
    [type, type],
  );
  return rows.map((row) => JSON.parse(row.body));
}

/** Returns the stored records of `type` whose point or bounds intersect `bounds`. */
export async function readRecordsInBounds(database, type, bounds) {
  const recordsById = new Map();
  for (const { minLat, maxLat, minLon, maxLon } of splitBounds(bounds)) {
    const rows = await database.getAll(
      `SELECT id, body FROM referenceRecords
       WHERE recordSet = ${CURRENT_RECORD_SET} AND id IN (
           SELECT id FROM referenceCells
           WHERE recordSet = ${CURRENT_RECORD_SET} AND latIndex IN (${getCellRange(minLat, maxLat)})
             AND lonIndex BETWEEN ? AND ?)
         AND maxLat >= ? AND minLat <= ? AND (minLon > maxLon OR (maxLon >= ? AND minLon <= ?))`,
      [
        ...Array(4).fill(type),
        ...[getCellIndex(minLon), getCellIndex(maxLon)],
        ...[minLat, maxLat, minLon, maxLon],
      ],
    );
    for (const row of rows) recordsById.set(row.id, JSON.parse(row.body));
  }
  return [...recordsById.values()];
}
