import { LOCATION_KINDS } from '../../domain/marks';
import { normalizeText } from '../../domain/text';
import { createPlaceholders } from '../database/sql';
import { createMarkQueries, LOCATION_COLUMNS, LOCATION_TABLES, toLocation } from './markQueries';

const PAGE_SIZE = 50;

function toPage(items, offset) {
  return { items, nextOffset: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Queries and writes for locations and their mooring details. */
export function createLocationRepository({ database, records, photos }) {
  const { findInBounds, findNear, findNearest } = createMarkQueries(database, LOCATION_KINDS);

  /** Returns locations in name order whose name or notes contain every word of `text`. */
  async function search({ text = '', kinds = LOCATION_KINDS, limit = PAGE_SIZE, offset = 0 } = {}) {
    const words = normalizeText(text).split(' ').filter(Boolean);
    // One kind is read in order from the index on kind; several, from the index on name.
    const kindColumn = kinds.length === 1 ? 'kind' : '+kind';
    const conditions = [
      'locations.deleted = 0',
      `${kindColumn} IN (${createPlaceholders(kinds.length)})`,
      ...words.map(() => 'instr(searchText, ?)'),
    ];
    const rows = await database.getAll(
      `SELECT ${LOCATION_COLUMNS} FROM ${LOCATION_TABLES} WHERE ${conditions.join(' AND ')}
       ORDER BY name COLLATE NOCASE LIMIT ? OFFSET ?`,
      [...kinds, ...words, limit, offset],
    );
    return rows.map(toLocation);
  }

  return {
    findInBounds,
    findNear,
    findNearest,
    search,

    /** Returns one page of `search` as `{ items, nextOffset }`. */
    searchPage: async (filter, offset) => toPage(await search({ ...filter, offset }), offset),

    /** Returns one page of `findNearest` as `{ items, nextOffset }`. */
    async findNearestPage(center, options, offset) {
      const nearest = await findNearest(center, { ...options, limit: offset + PAGE_SIZE });
      return toPage(nearest.slice(offset), offset);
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
  };
}
