import { isValidFieldValue } from '../../domain/recordFields';
import {
  COMMON_FIELDS,
  getFieldNames,
  isValidRecord,
  RECORD_TYPES,
} from '../../domain/recordTypes';
import { createBackupWriter, openBackup } from '../../domain/transfer/backupArchive';
import { InvalidFileError } from '../../domain/transfer/errors';
import { forEachPage } from '../database/pages';
import { readRecordsById, TABLES } from '../records/tables';
import { createTombstone, isTombstone, mergeNewerRecords } from '../sync/mergeRecords';
import { createDatedFileName, writeDocument } from './documentFiles';
import { forEachBatch, ignoreProgress, scaleProgress } from './progress';

const INVALID_RECORD_MESSAGE =
  'This backup holds a record that Tidemark cannot read, so it is damaged or has been edited.';

/** Returns the synced fields of `row`, without the columns that belong to one phone. */
function toBackupRecord(type, row) {
  if (isTombstone(row)) return createTombstone(row);
  return Object.fromEntries(getFieldNames(type).map((name) => [name, row[name]]));
}

function isRestorable(type, record) {
  if (record === null) return false;
  if (!isTombstone(record)) return isValidRecord(type, record);
  return ['id', 'updatedAt'].every((name) => isValidFieldValue(COMMON_FIELDS[name], record[name]));
}

function countLive(records) {
  return records.filter(({ deleted }) => !deleted).length;
}

function readValidRecords(backup, page) {
  const pageRecords = backup.readRecords(page);
  const isValid =
    RECORD_TYPES.includes(page.type) &&
    pageRecords.every((record) => isRestorable(page.type, record));
  if (!isValid) throw new InvalidFileError(INVALID_RECORD_MESSAGE);
  return pageRecords.map((record) => toBackupRecord(page.type, record));
}

/** Writes and restores full backups. Only one page of records or one photo is in memory at a time. */
export function createBackups({ documents, files, database, records, photos }) {
  async function withBackup(file, task) {
    const source = await documents.openReader(file.uri);
    try {
      return await task(openBackup(source));
    } finally {
      source.close();
    }
  }

  async function writeRecords(writer, reportProgress) {
    for (const [index, type] of RECORD_TYPES.entries()) {
      const select = (sql, parameters) => records.select(type, sql, parameters);
      await forEachPage(select, `SELECT * FROM ${TABLES[type].name}`, ['id'], (rows) => {
        const pageRecords = rows.map((row) => toBackupRecord(type, row));
        writer.addRecords(type, pageRecords);
        return reportProgress(index / RECORD_TYPES.length);
      });
    }
  }

  /** Returns how many photos have no file on this phone. */
  async function writePhotos(writer, reportProgress) {
    const rows = await database.getAll('SELECT id, localUri FROM photos WHERE deleted = 0');
    let missingCount = 0;
    await forEachBatch(rows, 1, reportProgress, async ([{ id, localUri }]) => {
      const hasFile = localUri !== null && (await files.exists(localUri));
      if (hasFile) writer.addPhoto(id, await files.readBytes(localUri));
      else missingCount += 1;
    });
    return missingCount;
  }

  /** Extracts the photos that this phone lacks, and adds the id of each to `extractedIds`. */
  function extractPhotos(backup, extractedIds, reportProgress) {
    return forEachBatch(backup.manifest.photoIds, 1, reportProgress, async ([id]) => {
      // The id becomes part of a path.
      if (!isValidFieldValue(COMMON_FIELDS.id, id))
        throw new InvalidFileError(INVALID_RECORD_MESSAGE);
      const stored = await database.getFirst('SELECT localUri FROM photos WHERE id = ?', [id]);
      if (stored?.localUri && (await files.exists(stored.localUri))) return;
      extractedIds.push(id);
      await files.writeBytes(photos.getLocalUri(id), backup.readPhoto(id));
    });
  }

  async function mergeBackup(transaction, backup, extractedIds, reportProgress) {
    const result = { restoredCount: 0, unchangedCount: 0, deletedCount: 0, photoIds: new Set() };
    await forEachBatch(backup.manifest.pages, 1, reportProgress, async ([page]) => {
      const pageRecords = readValidRecords(backup, page);
      const ids = pageRecords.map(({ id }) => id);
      const storedById = await readRecordsById(transaction, page.type, ids);
      const merged = await mergeNewerRecords(transaction, page.type, pageRecords);
      // Users think of these two as parts of a catch or a mark.
      if (page.type === 'photo' || page.type === 'mooring') return;
      result.restoredCount += countLive(merged);
      result.unchangedCount += countLive(pageRecords) - countLive(merged);
      result.deletedCount += merged.filter(
        ({ id, deleted }) => deleted && storedById.get(id)?.deleted === false,
      ).length;
    });
    for (const id of extractedIds) {
      const { changes } = await transaction.run(
        'UPDATE photos SET localUri = ? WHERE id = ? AND deleted = 0',
        [photos.getLocalUri(id), id],
      );
      if (changes > 0) result.photoIds.add(id);
    }
    return result;
  }

  return {
    /** Writes a backup. Returns the file to share, and how many photos it could not include. */
    async create(reportProgress = ignoreProgress) {
      const fileName = `${createDatedFileName('backup')}.zip`;
      let missingPhotoCount;
      const uri = await writeDocument(documents, fileName, async (write) => {
        const writer = createBackupWriter(write);
        await writeRecords(writer, scaleProgress(reportProgress, 0, 0.2));
        missingPhotoCount = await writePhotos(writer, scaleProgress(reportProgress, 0.2, 1));
        writer.end(new Date().toISOString());
      });
      const file = { uri, fileName, mimeType: 'application/zip', UTI: 'public.zip-archive' };
      return { file, missingPhotoCount };
    },

    /**
     * Checks the records of a backup and counts the live ones by type. Changes nothing.
     * @returns {Promise<{ createdAt: string, counts: Record<string, number> }>}
     */
    preview: (file, reportProgress = ignoreProgress) =>
      withBackup(file, async (backup) => {
        const { createdAt, pages, photoIds } = backup.manifest;
        const counts = Object.fromEntries(RECORD_TYPES.map((type) => [type, 0]));
        await forEachBatch(pages, 1, reportProgress, ([page]) => {
          counts[page.type] += countLive(readValidRecords(backup, page));
        });
        return { createdAt, counts: { ...counts, photo: photoIds.length } };
      }),

    /**
     * Merges a backup into the log: of two copies of a record, the later edit wins. On a failure
     * the log and its photo directory stay as they were.
     * @returns {Promise<{ restoredCount, unchangedCount, deletedCount, photoCount }>}
     */
    restore: (file, reportProgress = ignoreProgress) =>
      withBackup(file, async (backup) => {
        const extractedIds = [];
        let attachedIds = new Set();
        try {
          await extractPhotos(backup, extractedIds, scaleProgress(reportProgress, 0, 0.7));
          const { photoIds, ...counts } = await records.write(({ transaction }) =>
            mergeBackup(transaction, backup, extractedIds, scaleProgress(reportProgress, 0.7, 1)),
          );
          attachedIds = photoIds;
          return { ...counts, photoCount: photoIds.size };
        } finally {
          for (const id of extractedIds) {
            if (!attachedIds.has(id)) await files.remove(photos.getLocalUri(id));
          }
        }
      }),
  };
}
