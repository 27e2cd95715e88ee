import { getLocalCatchDate, getLocalHour } from '../../domain/catchTime';
import { getFieldEntries } from '../../domain/recordTypes';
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

/** Converts a row of the table of `type` to a record, in place: SQLite has no boolean type. */
export function convertRow(type, row) {
  for (const [name, field] of getFieldEntries(type)) {
    if (field.kind === 'boolean' && name in row) row[name] = row[name] === 1;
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

/** Stores complete `records` as they are, replacing those with the same ids. */
export async function upsertRecords(queries, type, records, syncState) {
  const { name: table, derivedColumns = {} } = TABLES[type];
  const fieldNames = getFieldEntries(type).map(([name]) => name);
  const deriveFunctions = Object.values(derivedColumns);
  const columns = [...fieldNames, ...Object.keys(derivedColumns), 'syncState', 'syncError'];
  const rows = records.map((record) => [
    ...fieldNames.map((name) => record[name] ?? null),
    ...deriveFunctions.map((derive) => (record.deleted ? null : derive(record))),
    syncState,
    null,
  ]);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  await insertRows(queries, table, columns, rows, `ON CONFLICT (id) DO UPDATE SET ${assignments}`);
}
