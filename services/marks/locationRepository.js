import { LOCATION_KINDS } from '../../domain/marks';
import { splitSearchWords } from '../../domain/text';
import { readPage } from '../database/pages';
import { createPlaceholders } from '../database/sql';
import { createMarkQueries, LOCATION_COLUMNS, LOCATION_TABLES, toLocation } from './markQueries';

const NO_LIMIT = -1;

/** Returns the SQL condition for locations whose name or notes contain every word of `text`. */
function createSearchCondition({ text = '', kinds = LOCATION_KINDS }) {
  const words = splitSearchWords(text);
  // One kind is read in order from the index on kind; several, from the index on name.
  const kindColumn = kinds.length === 1 ? 'kind' : '+kind';
  const conditions = [
    'locations.deleted = 0',
    `${kindColumn} IN (${createPlaceholders(kinds.length)})`,
    ...words.map(() => 'instr(searchText, ?)'),
  ];
  return { sql: conditions.join(' AND '), parameters: [...kinds, ...words] };
}

/** Queries and writes for locations and their mooring details. */
export function createLocationRepository({ database, records, photos }) {
  const { findInBounds, findNear, findNearest, findNearestPage } = createMarkQueries(
    database,
    LOCATION_KINDS,
  );

  /** Returns the locations that match `text` and `kinds`, in name order. */
  async function search({ limit = NO_LIMIT, offset = 0, ...filter } = {}) {
    const { sql, parameters } = createSearchCondition(filter);
    const rows = await database.getAll(
      `SELECT ${LOCATION_COLUMNS} FROM ${LOCATION_TABLES} WHERE ${sql}
       ORDER BY name COLLATE NOCASE LIMIT ? OFFSET ?`,
      [...parameters, limit, offset],
    );
    return rows.map(toLocation);
  }

  return {
    findInBounds,
    findNear,
    findNearest,
    findNearestPage,
    search,

    /** Returns one page of `search`. */
    searchPage: (filter, offset) =>
      readPage(offset, (limit) => search({ ...filter, limit, offset })),

    /** Returns the id of every match of `search`. */
    async searchIds(filter) {
      const { sql, parameters } = createSearchCondition(filter);
      const rows = await database.getAll(`SELECT id FROM locations WHERE ${sql}`, parameters);
      return rows.map((row) => row.id);
    },

    /** Returns the live location with `id`, with `photos` and `mooring` (or null), or null. */
    async get(id) {
      const location = await records.get('location', id);
      if (!location) return null;
      const mooring = location.kind === 'mooring' ? await records.get('mooring', id) : null;
      return {
        ...location,
        mooring: mooring && { type: mooring.type, depthM: mooring.depthM },
        photos: await photos.getForOwner(id),
      };
    },

    /** Saves the fields in `values`, its `mooring` and a form's photo edits in one transaction. */
    save: ({ mooring, ...values }, editedPhotos = [], initialPhotos = []) =>
      records.write(async (writer) => {
        const location = await writer.save('location', { ...values, deleted: false });
        const { id } = location;
        if (mooring)
          await writer.save('mooring', { ...mooring, id, locationId: id, deleted: false });
        await photos.saveForOwner(writer, id, editedPhotos, initialPhotos);
        return location;
      }),

    /** Soft-deletes a location. Its mooring details and photos stay, for a restore. */
    remove: (id) => records.remove('location', id),

    /** Soft-deletes the locations `ids` in one transaction. */
    removeMany: (ids) => records.write((writer) => writer.removeMany('location', ids)),

    /** Sets the `kind` of the locations `ids` in one transaction. */
    changeKind: (ids, kind) =>
      records.write((writer) =>
        writer.saveMany(
          'location',
          ids.map((id) => ({ id, kind })),
        ),
      ),
  };
}
