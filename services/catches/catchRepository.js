import { CATCH_COLUMNS, createFilterCondition, searchCatches, SIZE_ORDER } from './catchSearch';

/** Queries and writes for the catch log. */
export function createCatchRepository({ database, records, photos }) {
  return {
    search: (filter, offset, pageSize) => searchCatches(records, filter, offset, pageSize),

    /** Returns the live catch with `id`, with `photos` and `isPersonalBest`, or null. */
    async get(id) {
      const [record] = await records.select(
        'catch',
        `SELECT ${CATCH_COLUMNS} FROM catches WHERE id = ? AND deleted = 0`,
        [id],
      );
      return record ? { ...record, photos: await photos.getForOwner(id) } : null;
    },

    /** Saves the fields in `values` and a form's photo edits in one transaction. */
    save: (values, editedPhotos = [], initialPhotos = []) =>
      records.write(async (writer) => {
        const record = await writer.save('catch', { ...values, deleted: false });
        await photos.saveForOwner(writer, record.id, editedPhotos, initialPhotos);
        return record;
      }),

    /** Soft-deletes a catch. Its photos stay until it is purged, so a restore brings them back. */
    remove: (id) => records.remove('catch', id),

    /** Returns the number of catches, of one species or method if the filter names one. */
    async count({ speciesName, methodType } = {}) {
      const condition = createFilterCondition({ speciesName, methodType });
      const row = await database.getFirst(
        `SELECT total(catchCount) AS catchCount FROM catchTotals WHERE ${condition.sql}`,
        condition.parameters,
      );
      return row.catchCount;
    },

    /** Returns each species in the log, most recently caught first, with its count and best size. */
    getSpeciesSummaries: () =>
      database.getAll(
        `SELECT totals.speciesKey, totals.catchCount, latest.speciesId, latest.speciesName,
           best.weightKg, best.lengthCm
         FROM (SELECT speciesKey, sum(catchCount) AS catchCount FROM catchTotals
               GROUP BY speciesKey HAVING sum(catchCount) > 0) AS totals
         JOIN catches AS latest ON latest.rowid = (
           SELECT rowid FROM catches WHERE speciesKey = totals.speciesKey AND deleted = 0
           ORDER BY caughtAt DESC LIMIT 1)
         JOIN catches AS best ON best.rowid = (
           SELECT rowid FROM catches WHERE speciesKey = totals.speciesKey AND deleted = 0
           ORDER BY ${SIZE_ORDER} LIMIT 1)
         ORDER BY latest.caughtAt DESC`,
      ),
  };
}
