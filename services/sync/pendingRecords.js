/**
 * The `syncState` of records. A record is pending unless it is 'synced'. One with a `syncError` was
 * rejected, and is not pushed again until it is edited or `clearRejections` runs.
 */
import { getFieldEntries, RECORD_TYPES } from '../../domain/recordTypes';
import { convertRow, TABLES } from '../records/tables';
import { createTombstone, isTombstone } from './mergeRecords';

const MAX_PAGE_RECORDS = 500;
// JSON takes at most 6 bytes per UTF-16 unit of text, which keeps a page under the limit of 8 MB.
const MAX_PAGE_TEXT_LENGTH = 1_000_000;

export const IS_PENDING = "syncState != 'synced'";
export const IS_IN_ID_LIST = 'id IN (SELECT value FROM json_each(?))';
const IS_PUSHABLE = `${IS_PENDING} AND syncError IS NULL`;

async function updateAllTables(queries, assignments, condition, parameters) {
  for (const type of RECORD_TYPES) {
    const sql = `UPDATE ${TABLES[type].name} SET ${assignments} WHERE ${condition}`;
    await queries.run(sql, parameters);
  }
}

const createIdList = (records) => JSON.stringify(records.map(({ id }) => id));

function getTextLength(row) {
  let length = 0;
  for (const name in row) if (typeof row[name] === 'string') length += row[name].length;
  return length;
}

/** Returns the number of records of each type that the next sync would push. */
export function countPushableRecords(queries) {
  const columns = RECORD_TYPES.map(
    (type) => `(SELECT count(*) FROM ${TABLES[type].name} WHERE ${IS_PUSHABLE}) AS "${type}"`,
  );
  return queries.getFirst(`SELECT ${columns.join(', ')}`);
}

/**
 * Marks one page of the pushable records of `types` as 'syncing', and returns them by type. It skips
 * those in `unsettledPages`, even if edited since: settling their page would mark the edit as synced.
 */
export async function claimPage(transaction, types, unsettledPages, pageSize = MAX_PAGE_RECORDS) {
  const recordsByType = {};
  let recordCount = 0;
  let textLength = 0;
  for (const type of types) {
    const columns = getFieldEntries(type).map(([name]) => `"${name}"`);
    const rows = await transaction.getAll(
      `SELECT ${columns.join(', ')} FROM ${TABLES[type].name}
       WHERE ${IS_PUSHABLE} AND NOT ${IS_IN_ID_LIST} LIMIT ?`,
      [createIdList(unsettledPages.flatMap((page) => page[type] ?? [])), pageSize - recordCount],
    );
    const records = [];
    for (const row of rows) {
      textLength += getTextLength(row);
      if (textLength > MAX_PAGE_TEXT_LENGTH) break;
      const record = convertRow(type, row);
      records.push(isTombstone(record) ? createTombstone(record) : record);
    }
    if (records.length === 0) continue;
    await transaction.run(
      `UPDATE ${TABLES[type].name} SET syncState = 'syncing' WHERE ${IS_IN_ID_LIST}`,
      [createIdList(records)],
    );
    recordsByType[type] = records;
    recordCount += records.length;
  }
  return recordsByType;
}

/** Records the outcome of a push. A record edited meanwhile is 'local' again, and stays so. */
export async function settleRecords(transaction, type, ids, syncState, syncError = null) {
  await transaction.run(
    `UPDATE ${TABLES[type].name} SET syncState = ?, syncError = ?
     WHERE ${IS_IN_ID_LIST} AND syncState = 'syncing'`,
    [syncState, syncError, JSON.stringify(ids)],
  );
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
