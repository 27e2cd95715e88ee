import { splitBounds } from '../../domain/geo';
import { createRange, insertRows } from '../database/sql';

const CELLS_PER_DEGREE = 4;

const getCellIndex = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const getCellRange = (min, max) => createRange(getCellIndex(min), getCellIndex(max));

function getRecordBounds({ bounds, lat, lon }) {
  if (bounds) return bounds;
  return lat === undefined ? null : { minLat: lat, maxLat: lat, minLon: lon, maxLon: lon };
}

function createRecordRow(type, record) {
  const {
    minLat = null,
    maxLat = null,
    minLon = null,
    maxLon = null,
  } = getRecordBounds(record) ?? {};
  return [type, record.id, minLat, maxLat, minLon, maxLon, JSON.stringify(record)];
}

function createCellRows(type, record) {
  const bounds = getRecordBounds(record);
  if (!bounds) return [];
  const lonIndexes = splitBounds(bounds).flatMap((part) => getCellRange(part.minLon, part.maxLon));
  return getCellRange(bounds.minLat, bounds.maxLat).flatMap((latIndex) =>
    lonIndexes.map((lonIndex) => [type, latIndex, lonIndex, record.id]),
  );
}

/** Replaces the stored records of `type`. */
export async function replaceRecords(transaction, type, records) {
  await transaction.run('DELETE FROM referenceRecords WHERE type = ?', [type]);
  await transaction.run('DELETE FROM referenceCells WHERE type = ?', [type]);
  await insertRecords(transaction, type, records);
}

/** Stores one record of `type`, replacing any with its id. */
export async function saveRecord(transaction, type, record) {
  const key = [type, record.id];
  await transaction.run('DELETE FROM referenceRecords WHERE type = ? AND id = ?', key);
  await transaction.run('DELETE FROM referenceCells WHERE type = ? AND id = ?', key);
  await insertRecords(transaction, type, [record]);
}

async function insertRecords(transaction, type, records) {
  await insertRows(
    transaction,
    'referenceRecords',
    ['type', 'id', 'minLat', 'maxLat', 'minLon', 'maxLon', 'body'],
    records.map((record) => createRecordRow(type, record)),
  );
  await insertRows(
    transaction,
    'referenceCells',
    ['type', 'latIndex', 'lonIndex', 'id'],
    records.flatMap((record) => createCellRows(type, record)),
  );
}

/** Returns the stored records of `type`, in the server's order. */
export async function readRecords(database, type) {
  const rows = await database.getAll(
    'SELECT body FROM referenceRecords WHERE type = ? ORDER BY rowid',
    [type],
  );
  return rows.map((row) => JSON.parse(row.body));
}

/** Returns the stored records of `type` whose point or bounds intersect `bounds`. */
export async function readRecordsInBounds(database, type, bounds) {
  const recordsById = new Map();
  for (const { minLat, maxLat, minLon, maxLon } of splitBounds(bounds)) {
    const rows = await database.getAll(
      `SELECT id, body FROM referenceRecords
       WHERE type = ? AND id IN (
           SELECT id FROM referenceCells
           WHERE type = ? AND latIndex IN (${getCellRange(minLat, maxLat)})
             AND lonIndex BETWEEN ? AND ?)
         AND maxLat >= ? AND minLat <= ? AND (minLon > maxLon OR (maxLon >= ? AND minLon <= ?))`,
      [type, type, getCellIndex(minLon), getCellIndex(maxLon), minLat, maxLat, minLon, maxLon],
    );
    for (const row of rows) recordsById.set(row.id, JSON.parse(row.body));
  }
  return [...recordsById.values()];
}
