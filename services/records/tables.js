import { getLocalCatchDate, getLocalHour } from '../../domain/catchTime';
import { getFieldEntries, getFieldNames, RECORD_TYPES } from '../../domain/recordTypes';
import { normalizeText } from '../../domain/text';
import { createPlaceholders, getLatBand, insertRows, splitIntoBatches } from '../database/sql';

const getRecordLatBand = ({ lat }) => (lat === null ? null : getLatBand(lat));
const joinSearchText = (...parts) => normalizeText(parts.filter(Boolean).join(' '));

/** The table of each record type, and the columns that are computed for its indexes. */
export const TABLES = {
  catch: {
    name: 'catches',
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

/** Returns a Map from id to record, deleted ones included, for those of `ids` that are stored. */
export async function readRecordsById(queries, type, ids) {
  const recordsById = new Map();
  for (const batch of splitIntoBatches(ids)) {
    const rows = await queries.getAll(
      `SELECT * FROM ${TABLES[type].name} WHERE id IN (${createPlaceholders(batch.length)})`,
      batch,
    );
    for (const row of rows) recordsById.set(row.id, convertRow(type, row));
  }
  return recordsById;
}

function getColumns(type) {
  const fieldNames = getFieldNames(type);
  const derivedNames = Object.keys(TABLES[type].derivedColumns ?? {});
  return [...fieldNames, ...derivedNames, 'syncState', 'syncError'];
}

/** Stores complete `records` as they are. Without `conflictClause`, their ids must be new. */
export function insertRecords(queries, type, records, syncState, conflictClause) {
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

/**
 * Stores complete `records` as they are, replacing those with the same ids.
 * @param {string} [replaceCondition] SQL on the stored row and the `excluded` new one.
 */
export function upsertRecords(queries, type, records, syncState, replaceCondition = 'TRUE') {
  const assignments = getColumns(type)
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments} WHERE ${replaceCondition}`;
  return insertRecords(queries, type, records, syncState, conflictClause);
}
