import { splitBounds } from '../../domain/geo';

// A longer statement takes longer to compile, and a shorter one needs more native calls.
const ROWS_PER_INSERT = 25;
const LAT_BANDS_PER_DEGREE = 20;

/** A condition whose one parameter is a JSON array of ids. */
export const IS_IN_ID_LIST = 'id IN (SELECT value FROM json_each(?))';

/** Returns '?, ?, ?' with `count` placeholders. */
export function createPlaceholders(count) {
  return Array(count).fill('?').join(', ');
}

/** Splits `items` into arrays of at most `batchSize`. */
export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Inserts `rows`, arrays of values in the order of `columns`. Call it in a transaction: `OR FAIL`
 * spares SQLite a copy of each page that a statement changes, but keeps the rows before an error.
 */
export async function insertRows(queries, table, columns, rows, conflictClause = '') {
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const tuple = `(${createPlaceholders(columns.length)})`;

  async function insertBatches(batches) {
    if (batches.length === 0) return;
    const tuples = Array(batches[0].length).fill(tuple).join(', ');
    await queries.runMany(
      `INSERT OR FAIL INTO ${table} (${columnList}) VALUES ${tuples} ${conflictClause}`,
      batches.map((batch) => [].concat(...batch)),
    );
  }

  const batches = splitIntoBatches(rows, ROWS_PER_INSERT);
  await insertBatches(batches.filter((batch) => batch.length === ROWS_PER_INSERT));
  await insertBatches(batches.filter((batch) => batch.length < ROWS_PER_INSERT));
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the index of the latitude band that holds `lat`, for `(latBand, lon)` indexes. */
export function getLatBand(lat) {
  return Math.floor(lat * LAT_BANDS_PER_DEGREE);
}

/** Returns an indexed condition that selects the rows whose `lat` and `lon` are inside `bounds`. */
export function createBoundsCondition(bounds) {
  const bands = createRange(getLatBand(bounds.minLat), getLatBand(bounds.maxLat));
  const parts = splitBounds(bounds);
  const partSql = `(latBand IN (${bands}) AND lon BETWEEN ? AND ? AND lat BETWEEN ? AND ?)`;
  return {
    sql: `(${parts.map(() => partSql).join(' OR ')})`,
    parameters: parts.flatMap((part) => [part.minLon, part.maxLon, part.minLat, part.maxLat]),
  };
}
