import { VESSEL_CHILD_TYPES } from '../../domain/recordTypes';
import { DAY_MS } from '../../domain/time';
import { readPage } from '../database/pages';
import { readRecordsById, TABLES } from '../records/tables';
import { RETENTION_DAYS } from '../sync/purge';

/** The record types of each filter of Recently Deleted. */
const DELETED_TYPE_GROUPS = {
  all: ['catch', 'location', 'vessel', ...VESSEL_CHILD_TYPES],
  catches: ['catch'],
  marks: ['location'],
  boat: ['vessel', ...VESSEL_CHILD_TYPES],
};

// A purged record has no `createdAt`, and nothing to restore.
const IS_RESTORABLE = 'deleted = 1 AND createdAt IS NOT NULL';

function createSelect(type) {
  // The entries of a deleted vessel come back with it.
  const vesselCondition = VESSEL_CHILD_TYPES.includes(type)
    ? 'AND vesselId IN (SELECT id FROM vessels WHERE deleted = 0)'
    : '';
  return `SELECT '${type}' AS type, id, updatedAt FROM ${TABLES[type].name}
    WHERE ${IS_RESTORABLE} AND updatedAt > ? ${vesselCondition}`;
}

// Deleting a vessel deletes it first and then its entries, so theirs are the later times.
async function restoreVesselChildren(writer, vessel) {
  for (const type of VESSEL_CHILD_TYPES) {
    const rows = await writer.transaction.getAll(
      `SELECT id FROM ${TABLES[type].name} WHERE ${IS_RESTORABLE} AND vesselId = ? AND updatedAt >= ?`,
      [vessel.id, vessel.updatedAt],
    );
    await writer.saveMany(
      type,
      rows.map(({ id }) => ({ id, deleted: false })),
    );
  }
}

/** Lists and restores the records that were deleted in the last RETENTION_DAYS days. */
export function createDeletedRecords({ database, records }) {
  return {
    /**
     * Returns one page, the latest deletion first.
     * @param {keyof DELETED_TYPE_GROUPS} group
     * @returns {Promise<{ items: { id, type, record, remainingDays }[], nextOffset: number | null }>}
     */
    async search(group, offset = 0) {
      const types = DELETED_TYPE_GROUPS[group];
      const cutoffMs = Date.now() - RETENTION_DAYS * DAY_MS;
      const { items: rows, nextOffset } = await readPage(offset, (limit) =>
        database.getAll(
          `${types.map(createSelect).join(' UNION ALL ')} ORDER BY updatedAt DESC, id LIMIT ? OFFSET ?`,
          [...types.map(() => new Date(cutoffMs).toISOString()), limit, offset],
        ),
      );
      const recordsByType = {};
      for (const type of types) {
        const ids = rows.filter((row) => row.type === type).map(({ id }) => id);
        recordsByType[type] = await readRecordsById(database, type, ids);
      }
      const items = rows.map(({ type, id, updatedAt }) => ({
        id,
        type,
        record: recordsByType[type].get(id),
        remainingDays: Math.min(
          Math.ceil((Date.parse(updatedAt) - cutoffMs) / DAY_MS),
          RETENTION_DAYS,
        ),
      }));
      return { items, nextOffset };
    },

    /** Restores a record, and with a vessel the entries that were deleted along with it. */
    restore: (type, id) =>
      records.write(async (writer) => {
        const stored = (await readRecordsById(writer.transaction, type, [id])).get(id);
        await writer.save(type, { id, deleted: false });
        if (type === 'vessel' && stored.deleted) await restoreVesselChildren(writer, stored);
      }),
  };
}
