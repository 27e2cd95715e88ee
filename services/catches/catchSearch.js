import { getDistanceKm } from '../../domain/geo';
import { normalizeText, splitSearchWords } from '../../domain/text';
import { findNearestRows } from '../database/nearest';
import { readPage } from '../database/pages';
import { createBoundsCondition } from '../database/sql';
import { createPhotoUriColumn } from '../photos/photoStore';

// SQLite sorts NULL lowest, so blank weights come last. The earlier of two equal fish ranks first.
export const SIZE_ORDER = 'weightKg DESC, lengthCm DESC, caughtAt';
const ORDERS = { recent: 'caughtAt DESC', largest: SIZE_ORDER };
const RADIUS_FRACTIONS = [1 / 64, 1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2, 1];
// A rare word never fills the page, and each step reads again every catch in its circle.
const TEXT_RADIUS_FRACTIONS = [1 / 64, 1];

/** The columns of a catch with `photoUri` and `isPersonalBest`. */
export const CATCH_COLUMNS = `catches.*, ${createPhotoUriColumn('catches.id')},
  (ifnull(weightKg, lengthCm) IS NOT NULL AND catches.rowid = (
    SELECT rowid FROM catches AS rival WHERE speciesKey = catches.speciesKey AND deleted = 0
    ORDER BY ${SIZE_ORDER} LIMIT 1)) AS isPersonalBest`;

/**
 * @typedef {object} CatchFilter
 * @property {'recent' | 'largest'} [order] Ignored with `area`, which sorts nearest first.
 * @property {string} [text] Words that must all occur in the species, method, bottom or notes.
 * @property {string} [speciesName]
 * @property {'lure' | 'bait' | 'fly'} [methodType]
 * @property {{ center: { lat: number, lon: number }, radiusKm: number }} [area]
 */

/** Returns the WHERE condition for `filter`, apart from its area. */
export function createFilterCondition({ text = '', speciesName, methodType }) {
  const conditions = [
    ...(speciesName ? [['speciesKey = ?', normalizeText(speciesName)]] : []),
    ...(methodType ? [['methodType = ?', methodType]] : []),
    ...splitSearchWords(text).map((word) => ['instr(searchText, ?)', word]),
  ];
  return {
    sql: conditions.map(([sql]) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.map(([, value]) => value),
  };
}

function selectInOrder(records, filter, offset, limit) {
  const condition = createFilterCondition(filter);
  return records.select(
    'catch',
    `SELECT ${CATCH_COLUMNS} FROM catches WHERE deleted = 0 AND ${condition.sql}
     ORDER BY ${ORDERS[filter.order ?? 'recent']} LIMIT ? OFFSET ?`,
    [...condition.parameters, limit, offset],
  );
}

async function selectNearest(records, filter, offset, limit) {
  const { center, radiusKm } = filter.area;
  const condition = createFilterCondition(filter);

  function selectCandidates(bounds, order, candidateCount) {
    const inBounds = createBoundsCondition(bounds);
    return records.select(
      'catch',
      `SELECT rowid AS rowId, lat, lon FROM catches
       WHERE deleted = 0 AND ${inBounds.sql} AND ${condition.sql}
       ORDER BY ${order.sql}, rowId DESC LIMIT ?`,
      [...inBounds.parameters, ...condition.parameters, ...order.parameters, candidateCount],
    );
  }

  const fractions = filter.text ? TEXT_RADIUS_FRACTIONS : RADIUS_FRACTIONS;
  const radiiKm = fractions.map((fraction) => fraction * radiusKm);
  const rows = await findNearestRows(center, radiiKm, offset + limit, selectCandidates);
  const catches = await records.select(
    'catch',
    `SELECT ${CATCH_COLUMNS} FROM json_each(?) AS page JOIN catches ON catches.rowid = page.value
     ORDER BY page.key`,
    [JSON.stringify(rows.slice(offset).map((row) => row.rowId))],
  );
  return catches.map((record) => ({ ...record, distanceKm: getDistanceKm(center, record) }));
}

/**
 * Returns one page of the catches that match `filter`.
 * @param {CatchFilter} filter
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export function searchCatches(records, filter, offset = 0, pageSize) {
  const selectCatches = filter.area ? selectNearest : selectInOrder;
  return readPage(offset, (limit) => selectCatches(records, filter, offset, limit), pageSize);
}
