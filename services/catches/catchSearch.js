import { EARTH_RADIUS_KM, getBoundsAround, getDistanceKm } from '../../domain/geo';
import { normalizeText } from '../../domain/text';
import { createBoundsCondition } from '../database/sql';
import { createPhotoUriColumn } from '../photos/photoStore';

const PAGE_SIZE = 30;
// SQLite sorts NULL lowest, so blank weights come last. The earlier of two equal fish ranks first.
export const SIZE_ORDER = 'weightKg DESC, lengthCm DESC, caughtAt';
const ORDERS = { recent: 'caughtAt DESC', largest: SIZE_ORDER };
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const RADIUS_FRACTIONS = [1 / 64, 1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2, 1];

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
  const words = normalizeText(text).split(' ').filter(Boolean);
  const conditions = [
    ...(speciesName ? [['speciesKey = ?', normalizeText(speciesName)]] : []),
    ...(methodType ? [['methodType = ?', methodType]] : []),
    ...words.map((word) => ['instr(searchText, ?)', word]),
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

// Sorts by the flat-earth distance, which is within 0.5% of the great circle at these radii.
function selectNearestRowIds(records, filter, radiusKm, offset, limit) {
  const { lat, lon } = filter.area.center;
  const condition = createFilterCondition(filter);
  const bounds = createBoundsCondition(getBoundsAround(filter.area.center, radiusKm));
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const maxDegrees = (radiusKm / KM_PER_DEGREE) * 1.005;
  return records.select(
    'catch',
    `SELECT rowId, north * north + east * east AS squaredDegrees FROM (
       SELECT rowid AS rowId, lat - ? AS north, min(abs(lon - ?), 360 - abs(lon - ?)) * ? AS east
       FROM catches WHERE deleted = 0 AND ${bounds.sql} AND ${condition.sql})
     WHERE squaredDegrees <= ? ORDER BY squaredDegrees, rowId DESC LIMIT ? OFFSET ?`,
    [
      ...[lat, lon, lon, lonScale],
      ...bounds.parameters,
      ...condition.parameters,
      ...[maxDegrees ** 2, limit, offset],
    ],
  );
}

// Widens the circle until the page is full, so a crowded area costs no more than a quiet one.
async function selectNearest(records, filter, offset, limit) {
  const { center, radiusKm } = filter.area;
  let rows;
  for (const fraction of RADIUS_FRACTIONS) {
    rows = await selectNearestRowIds(records, filter, radiusKm * fraction, offset, limit);
    if (rows.length === limit) break;
  }
  const catches = await records.select(
    'catch',
    `SELECT ${CATCH_COLUMNS} FROM json_each(?) AS page JOIN catches ON catches.rowid = page.value
     ORDER BY page.key`,
    [JSON.stringify(rows.map((row) => row.rowId))],
  );
  return catches
    .map((record) => ({ ...record, distanceKm: getDistanceKm(center, record) }))
    .filter((record) => record.distanceKm <= radiusKm);
}

/**
 * Returns one page of the catches that match `filter`.
 * @param {CatchFilter} filter
 * @returns {Promise<{ items: object[], nextOffset: number | null }>}
 */
export async function searchCatches(records, filter, offset = 0, pageSize = PAGE_SIZE) {
  const selectCatches = filter.area ? selectNearest : selectInOrder;
  const catches = await selectCatches(records, filter, offset, pageSize + 1);
  return {
    items: catches.slice(0, pageSize),
    nextOffset: catches.length > pageSize ? offset + pageSize : null,
  };
}
