import { getLocalCatchDate, getLocalHour } from '../../domain/catchTime';
import { getFieldEntries, getFieldNames, RECORD_TYPES } from '../../domain/recordTypes';
import { normalizeText } from '../../domain/text';
import { getLatBand, insertRows, IS_IN_ID_LIST } from '../database/sql';

const getRecordLatBand = ({ lat }) => (lat === null ? null : getLatBand(lat));
const joinSearchText = (...parts) => normalizeText(parts.filter(Boolean).join(' '));

// Triggers count updates and deletions. One on each insert would slow a bulk write by a third.
const COUNT_INSERTED_CATCHES = `
INSERT INTO catchTotals
  SELECT speciesKey, ifnull(methodType, ''), count(*)
  FROM (SELECT speciesKey, methodType, deleted FROM catches ORDER BY rowid DESC LIMIT ?)
  WHERE deleted = 0 GROUP BY speciesKey, methodType
  ON CONFLICT DO UPDATE SET catchCount = catchCount + excluded.catchCount`;

/**
 * The table of each record type, and the columns that are computed for its indexes.
 * `afterInsertSql` runs after each insert, with the number of new rows.
 */
export const TABLES = {
  catch: {
    name: 'catches',
    afterInsertSql: COUNT_INSERTED_CATCHES,
    derivedColumns: {
      speciesKey: (record) => normalizeText(record.speciesName),
      searchText: (record) =>
        joinSearchText(
          record.speciesName,
          record.methodType,
          record.methodColour,
          record.methodDetail,
          record.technique,
          record.bottom,
          record.notes,
        ),
      latBand: getRecordLatBand,
      localDate: getLocalCatchDate,
      localHour: getLocalHour,
      lureKey: ({ methodColour, methodDetail }) =>
        methodDetail.trim() === '' ? null : joinSearchText(methodColour, methodDetail),
    },
  },
  location: {
    name: 'locations',
    derivedColumns: {
      searchText: (record) => joinSearchText(record.name, record.notes),
      latBand: getRecordLatBand,
    },
  },
  mooring: { name: 'moorings' },
  photo: { name: 'photos' },
  vessel: { name: 'vessels' },
  trip: { name: 'trips' },
  fuelEntry: { name: 'fuelEntries' },
  serviceEntry: { name: 'serviceEntries' },
  reminder: { name: 'reminders' },
};

const BOOLEAN_FIELD_NAMES = Object.fromEntries(
  RECORD_TYPES.map((type) => [
    type,
    getFieldEntries(type)
      .filter(([, field]) => field.kind === 'boolean')
      .map(([name]) => name),
  ]),
);

/** Converts a row of the table of `type` to a record, in place: SQLite has no boolean type. */
export function convertRow(type, row) {
  for (const name of BOOLEAN_FIELD_NAMES[type]) {
    if (name in row) row[name] = row[name] === 1;
  }
  return row;
}

async function selectByIds(queries, type, columns, ids) {
  const sql = `SELECT ${columns} FROM ${TABLES[type].name} WHERE ${IS_IN_ID_LIST}`;
  return ids.length === 0 ? [] : queries.getAll(sql, [JSON.stringify(ids)]);
}

/** Returns a Map from id to record, deleted ones included, for those of `ids` that are stored. */
export async function readRecordsById(queries, type, ids) {
  const rows = await selectByIds(queries, type, '*', ids);
  return new Map(rows.map((row) => [row.id, convertRow(type, row)]));
}

function getColumns(type) {
  const fieldNames = getFieldNames(type);
  const derivedNames = Object.keys(TABLES[type].derivedColumns ?? {});
  return [...fieldNames, ...derivedNames, 'syncState', 'syncError'];
}

function writeRecords(queries, type, records, syncState, conflictClause) {
  const { name: table, derivedColumns = {} } = TABLES[type];
  const fieldNames = getFieldNames(type);
  const deriveFunctions = Object.values(derivedColumns);
  const rows = records.map((record) => {
    const row = fieldNames.map((name) => record[name] ?? null);
    for (const derive of deriveFunctions) row.push(record.deleted ? null : derive(record));
    row.push(syncState, null);
    return row;
  });
  return insertRows(queries, table, getColumns(type), rows, conflictClause);
}

/** Stores complete `records`, whose ids must be new, as they are. */
export async function insertRecords(transaction, type, records, syncState) {
  if (records.length === 0) return;
  await writeRecords(transaction, type, records, syncState);
  const { afterInsertSql } = TABLES[type];
  if (afterInsertSql) await transaction.run(afterInsertSql, [records.length]);
}

/**
 * Stores complete `records` as they are, replacing those with the same ids.
 * @param {string} [replaceCondition] SQL on the stored row and the `excluded` new one.
 */
export async function upsertRecords(
  transaction,
  type,
  records,
  syncState,
  replaceCondition = 'TRUE',
) {
  const ids = records.map(({ id }) => id);
  const knownIds = new Set((await selectByIds(transaction, type, 'id', ids)).map(({ id }) => id));
  const newRecords = [];
  const replacements = [];
  for (const record of records) {
    (knownIds.has(record.id) ? replacements : newRecords).push(record);
    knownIds.add(record.id);
  }
  // Inserted apart, because SQLite copies each page that a statement with DO UPDATE changes.
  await insertRecords(transaction, type, newRecords, syncState);

  const assignments = getColumns(type)
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments} WHERE ${replaceCondition}`;
  await writeRecords(transaction, type, replacements, syncState, conflictClause);
}
