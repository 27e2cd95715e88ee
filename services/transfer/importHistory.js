import { deleteValue, getValue, setValue } from '../database/keyValues';
import { readRecordsById } from '../records/tables';
import { forEachBatch, ignoreProgress } from './progress';

const BATCH_SIZE = 500;

const getSummaryKey = (type) => `lastImport:${type}`;
const getIdsKey = (type) => `lastImportIds:${type}`;

/** Saves imports atomically, and remembers the latest of each record type so it can be undone. */
export function createImportHistory({ database, records }) {
  return {
    /** Creates a record of `type` for each of `valuesList`: all of them, or on failure none. */
    saveImport: (type, fileName, valuesList, reportProgress = ignoreProgress) =>
      records.write(async (writer) => {
        const ids = [];
        await forEachBatch(valuesList, BATCH_SIZE, reportProgress, async (batch) => {
          for (const record of await writer.saveMany(type, batch)) ids.push(record.id);
        });
        const summary = { fileName, addedCount: ids.length, importedAt: new Date().toISOString() };
        await setValue(writer.transaction, getSummaryKey(type), summary);
        await setValue(writer.transaction, getIdsKey(type), ids);
        return summary;
      }),

    /** @returns {Promise<{ fileName: string, addedCount: number, importedAt: string } | null>} */
    getLastImport: (type) => getValue(database, getSummaryKey(type)),

    /** Soft-deletes what is left of the last import of `type`, and returns how many records that is. */
    undoLastImport: (type, reportProgress = ignoreProgress) =>
      records.write(async (writer) => {
        const ids = (await getValue(writer.transaction, getIdsKey(type))) ?? [];
        let removedCount = 0;
        await forEachBatch(ids, BATCH_SIZE, reportProgress, async (batch) => {
          const stored = await readRecordsById(writer.transaction, type, batch);
          const liveIds = batch.filter((id) => stored.get(id)?.deleted === false);
          await writer.removeMany(type, liveIds);
          removedCount += liveIds.length;
        });
        await deleteValue(writer.transaction, getSummaryKey(type));
        await deleteValue(writer.transaction, getIdsKey(type));
        return removedCount;
      }),
  };
}
