import { UserError } from '../../domain/errors';
import { applyFieldDefaults, isValidRecord, validateRecord } from '../../domain/recordTypes';
import { createEmitter } from '../createEmitter';
import { convertRow, insertRecords, readRecordsById, upsertRecords } from './tables';

/**
 * The writes of one transaction.
 * @typedef {object} RecordWriter
 * @property {import('../database/serializeConnection').Queries} transaction
 * @property {(type: string, values: object) => Promise<object>} save Creates a record, or changes
 *   the given fields of the record with `values.id`.
 * @property {(type: string, valuesList: object[]) => Promise<object[]>} saveMany
 * @property {(type: string, ids: string[]) => Promise<object[]>} removeMany Soft-deletes records.
 */

/**
 * Reads and writes the synced records of one log. Every local write goes through it, so each is
 * validated, stamped for sync and announced to subscribers.
 */
export function createRecordStore({ database, createId, getTime = Date.now }) {
  const changeEmitter = createEmitter();

  function stampRecord(type, stored, values) {
    const now = getTime();
    // Later than the stored copy even when another phone's clock was ahead of this one's.
    const updatedAt = stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now;
    const record = applyFieldDefaults(type, {
      ...stored,
      ...values,
      id: values.id ?? createId(),
      createdAt: stored?.createdAt ?? values.createdAt ?? new Date(now).toISOString(),
      updatedAt: new Date(updatedAt).toISOString(),
    });
    // A sync can replace a record with its tombstone while a form is editing it.
    if (stored?.createdAt === null && !isValidRecord(type, record)) {
      throw new UserError('This was deleted for good on another phone, so it can’t be changed.');
    }
    validateRecord(type, record);
    return record;
  }

  /** @returns {RecordWriter} */
  function createWriter(transaction) {
    async function saveMany(type, valuesList) {
      const ids = valuesList.map((values) => values.id).filter(Boolean);
      const storedById = await readRecordsById(transaction, type, ids);
      const records = valuesList.map((values) =>
        stampRecord(type, storedById.get(values.id), values),
      );
      // An import has only new ids, and a plain insert is quicker.
      const storeRecords = ids.length === 0 ? insertRecords : upsertRecords;
      await storeRecords(transaction, type, records, 'local');
      return records;
    }

    return {
      transaction,
      saveMany,
      save: async (type, values) => (await saveMany(type, [values]))[0],
      async removeMany(type, ids) {
        const storedById = await readRecordsById(transaction, type, ids);
        const unpurgedIds = ids.filter((id) => storedById.get(id)?.createdAt !== null);
        return saveMany(
          type,
          unpurgedIds.map((id) => ({ id, deleted: true })),
        );
      },
    };
  }

  /** Runs `task(writer)` in one transaction, then notifies subscribers. */
  async function write(task) {
    const result = await database.runTransaction((transaction) => task(createWriter(transaction)));
    changeEmitter.emit({ origin: 'local' });
    return result;
  }

  return {
    write,
    save: (type, values) => write((writer) => writer.save(type, values)),
    remove: (type, id) => write((writer) => writer.removeMany(type, [id])),

    /** Returns the live record with `id`, or null. */
    async get(type, id) {
      const record = (await readRecordsById(database, type, [id])).get(id);
      return record && !record.deleted ? record : null;
    },

    /** Runs a SELECT on the table of `type` and returns its rows as records. */
    async select(type, sql, parameters) {
      return (await database.getAll(sql, parameters)).map((row) => convertRow(type, row));
    },

    /** Calls `listener({ origin: 'local' | 'remote' })` after each committed change. */
    subscribe: changeEmitter.subscribe,
    notifyChange: changeEmitter.emit,
  };
}
