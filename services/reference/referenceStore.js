import { isWithinRegion } from '../../domain/regions';
import { fetchReferenceRecords } from '../api/reference';
import { createEmitter } from '../createEmitter';
import {
  deleteRecordSet,
  readRecords,
  readRecordsInBounds,
  writeRecordSet,
} from './referenceTables';
import { DOWNLOAD_GROUPS, REFERENCE_TYPES } from './referenceTypes';

/** Returns whether `record` applies to `regionCode`, directly or through its country. */
export function isForRegion(record, regionCode) {
  const recordCodes = record.regionCodes ?? (record.regionCode ? [record.regionCode] : []);
  if (!regionCode || recordCodes.length === 0) return true;
  return recordCodes.some((recordCode) => isWithinRegion(regionCode, recordCode));
}

/** Returns the records of `type` that ship with the app, for one region or for all. */
export function getBundled(type, regionCode = null) {
  const records = REFERENCE_TYPES[type].loadBundled?.() ?? [];
  return records.filter((record) => isForRegion(record, regionCode));
}

/** Keeps one downloaded copy of each reference type, and falls back to the bundled seed. */
export function createReferenceStore({ database, api }) {
  const changeEmitter = createEmitter();
  let pendingReplacement = Promise.resolve();

  const getCopy = (type) =>
    database.getFirst('SELECT * FROM referenceCopies WHERE type = ?', [type]);

  /** Returns which of the two record sets of `type` its copy does not use. */
  async function getSpareRecordSet(type) {
    const copy = await getCopy(type);
    return copy?.recordSet === `${type}/1` ? `${type}/2` : `${type}/1`;
  }

  /**
   * Replaces the copy of each download's `type` with its `records`. They are written to the spare
   * record sets while other queries go on, and one short transaction then switches every copy.
   */
  async function replaceCopies(regionCode, downloads) {
    const copyRows = [];
    for (const { type, records, etag } of downloads) {
      const recordSet = await getSpareRecordSet(type);
      await writeRecordSet(database, recordSet, records);
      copyRows.push([type, recordSet, regionCode, etag, new Date().toISOString(), records.length]);
    }
    await database.runTransaction(async (transaction) => {
      for (const row of copyRows) {
        await transaction.run(
          'INSERT OR REPLACE INTO referenceCopies VALUES (?, ?, ?, ?, ?, ?)',
          row,
        );
      }
    });
    for (const { type } of downloads) changeEmitter.emit(type);
    for (const { type } of downloads)
      await deleteRecordSet(database, await getSpareRecordSet(type));
  }

  // Two replacements at once would write to the same spare record set.
  function enqueueReplacement(regionCode, downloads) {
    const result = pendingReplacement.then(() => replaceCopies(regionCode, downloads));
    pendingReplacement = result.catch(() => {});
    return result;
  }

  /** Returns the server's records of `type`, or null if the copy is up to date. */
  async function downloadChanges(type, regionCode) {
    const copy = await getCopy(type);
    const etag = copy?.regionCode === regionCode ? copy.etag : null;
    const download = await fetchReferenceRecords(api, type, regionCode, etag);
    if (download) return { type, ...download };
    await database.run('UPDATE referenceCopies SET checkedAt = ? WHERE type = ?', [
      new Date().toISOString(),
      type,
    ]);
    return null;
  }

  async function refreshGroup(types, regionCode) {
    const downloads = [];
    for (const type of types) downloads.push(await downloadChanges(type, regionCode));
    await enqueueReplacement(regionCode, downloads.filter(Boolean));
  }

  return {
    getBundled,
    getCopy,
    replaceCopy: (type, regionCode, download) =>
      enqueueReplacement(regionCode, [{ type, ...download }]),

    /** Returns every record of `type` for the region. Use it for the small types only. */
    async getAll(type, regionCode) {
      const copy = await getCopy(type);
      if (copy && copy.regionCode === regionCode) return readRecords(database, type);
      return getBundled(type, regionCode);
    },

    /** Returns the downloaded records of `type` that intersect `bounds`. */
    getInBounds: (type, bounds) => readRecordsInBounds(database, type, bounds),

    /** Brings every type up to date. A type that fails keeps its copy. Returns whether all worked. */
    async refresh(regionCode) {
      let isComplete = true;
      for (const types of DOWNLOAD_GROUPS) {
        try {
          await refreshGroup(types, regionCode);
        } catch {
          isComplete = false;
        }
      }
      return isComplete;
    },

    /** Calls `listener(type)` after a copy is replaced. */
    subscribe: changeEmitter.subscribe,
  };
}
