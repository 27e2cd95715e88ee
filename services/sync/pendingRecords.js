/**
 * The `syncState` of records. A record is pending unless it is 'synced'. One with a `syncError` was
 * rejected, and is not pushed again until it is edited or `clearRejections` runs.
 */
import { getFieldNames, RECORD_TYPES } from '../../domain/recordTypes';
import { convertRow, TABLES } from '../records/tables';
import { createTombstone, isTombstone } from './mergeRecords';

const MAX_PAGE_RECORDS = 500;
// UTF-8 takes at most 3 bytes per UTF-16 unit, which keeps a page under the limit of 8 MB.
const MAX_PAGE_JSON_LENGTH = 2_000_000;

export const IS_PENDING = "syncState != 'synced'";
const IS_PUSHABLE = `${IS_PENDING} AND syncError IS NULL`;

async function updateAllTables(queries, assignments, condition, parameters) {
  for (const type of RECORD_TYPES) {
    const sql = `UPDATE ${TABLES[type].name} SET ${assignments} WHERE ${condition}`;
    await queries.run(sql, parameters);
  }
}

function serializeRecord(record, fieldNames) {
  const values = isTombstone(record) ? createTombstone(record) : record;
  return JSON.stringify(fieldNames.map((name) => values[name] ?? null));
}

/** Returns the number of records of each type that the next sync would push. */
export function countPushableRecords(queries) {
  const columns = RECORD_TYPES.map(
    (type) => `(SELECT count(*) FROM ${TABLES[type].name} WHERE ${IS_PUSHABLE}) AS "${type}"`,
  );
  return queries.getFirst(`SELECT ${columns.join(', ')}`);
}

/**
 * @typedef {object} PushPage
 * @property {Record<string, string[]>} ids The ids of its records, by type.
 * @property {string} json The `RecordTable` of each type, with its rows in the order of `ids`.
 * @property {Record<string, [number, number]>} rowIdRanges By type: the rowid after which the page
 *   starts, and its last rowid.
 */

async function getRowId(queries, type, id) {
  const sql = `SELECT rowid AS rowId FROM ${TABLES[type].name} WHERE id = ?`;
  return (await queries.getFirst(sql, [id])).rowId;
}

async function setStateInRange(transaction, type, rowIdRange, syncState, condition) {
  const { name } = TABLES[type];
  await transaction.run(
    `UPDATE ${name} INDEXED BY ${name}Pending SET syncState = ?
     WHERE ${IS_PUSHABLE} AND rowid > ? AND rowid <= ? AND ${condition}`,
    [syncState, ...rowIdRange],
  );
}

/**
 * Returns a function that marks the next page of the pushable records of `types` as 'syncing', and
 * returns it. It passes each row once, so a record that is edited while in flight is not claimed
 * again: settling its first page would mark the edit as synced.
 * @returns {(transaction: object) => Promise<PushPage>}
 */
export function createPageClaimer(types, pageSize = MAX_PAGE_RECORDS) {
  const lastRowIds = Object.fromEntries(types.map((type) => [type, 0]));

  return async function claimPage(transaction) {
    const page = { ids: {}, rowIdRanges: {} };
    const jsonTables = [];
    let recordCount = 0;
    let jsonLength = 0;
    for (const type of types) {
      const { name } = TABLES[type];
      const fieldNames = getFieldNames(type);
      const columns = fieldNames.map((fieldName) => `"${fieldName}"`);
      const previousRowId = lastRowIds[type];
      const rows = await transaction.getAll(
        `SELECT ${columns.join(', ')} FROM ${name} INDEXED BY ${name}Pending
         WHERE ${IS_PUSHABLE} AND rowid > ? ORDER BY rowid LIMIT ?`,
        [previousRowId, pageSize - recordCount],
      );
      const ids = [];
      const jsonRows = [];
      for (const row of rows) {
        const json = serializeRecord(convertRow(type, row), fieldNames);
        jsonLength += json.length;
        if (jsonLength > MAX_PAGE_JSON_LENGTH) break;
        ids.push(row.id);
        jsonRows.push(json);
      }
      if (ids.length === 0) continue;
      lastRowIds[type] = await getRowId(transaction, type, ids[ids.length - 1]);
      jsonTables.push(`"${type}":{"fields":${JSON.stringify(fieldNames)},"rows":[${jsonRows}]}`);
      page.ids[type] = ids;
      page.rowIdRanges[type] = [previousRowId, lastRowIds[type]];
      await setStateInRange(transaction, type, page.rowIdRanges[type], 'syncing', 'TRUE');
      recordCount += ids.length;
    }
    return { ...page, json: `{${jsonTables}}` };
  };
}

/** Records why the server did not store a record, unless it was edited meanwhile. */
export async function settleRejectedRecord(transaction, type, id, syncState, syncError = null) {
  await transaction.run(
    `UPDATE ${TABLES[type].name} SET syncState = ?, syncError = ?
     WHERE id = ? AND syncState = 'syncing'`,
    [syncState, syncError, id],
  );
}

/** Marks the records of `page` as synced. One edited meanwhile is 'local' again, and stays so. */
export async function settlePage(transaction, page) {
  for (const [type, rowIdRange] of Object.entries(page.rowIdRanges)) {
    await setStateInRange(transaction, type, rowIdRange, 'synced', "syncState = 'syncing'");
  }
}

/** Sets the state of every pushable record to 'local' or 'error' after a failed sync. */
export function setPushableState(queries, syncState) {
  const condition = `${IS_PUSHABLE} AND syncState != ?`;
  return updateAllTables(queries, 'syncState = ?', condition, [syncState, syncState]);
}

export function markAllPending(transaction) {
  return updateAllTables(transaction, "syncState = 'local', syncError = NULL", 'TRUE');
}

/** Lets the next sync offer rejected records and refused photo files again. */
export async function clearRejections(transaction) {
  const condition = `${IS_PENDING} AND syncError IS NOT NULL`;
  await updateAllTables(transaction, "syncState = 'local', syncError = NULL", condition);
  await transaction.run(
    "UPDATE photos SET uploadState = 'pending', syncError = NULL WHERE uploadState = 'failed' AND deleted = 0",
  );
}
