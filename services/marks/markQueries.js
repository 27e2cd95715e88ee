import {
  EARTH_RADIUS_KM,
  getBoundsAround,
  getBoundsOfPoints,
  getLongitudeSpan,
  sortByDistance,
  WORLD_BOUNDS,
} from '../../domain/geo';
import { ALL_MARK_KINDS } from '../../domain/marks';
import { createCircleCondition, findNearestRows } from '../database/nearest';
import { readPage } from '../database/pages';
import { createBoundsCondition, createPlaceholders } from '../database/sql';

const MAX_VIEWPORT_MARKER_COUNT = 1000;
const MERGE_CELLS_PER_SIDE = 32;
const MAX_MERGED_CELL_COUNT = 400;
// The lowest bit of a cell key's row and of its column.
const BLOCK_KEY_MASK = 2 ** 32 + 1;
const SEARCH_RADII_KM = [0.25, 1, 4, 16, 64, 256, 1024, 4096];
const MAX_DISTANCE_KM = Math.PI * EARTH_RADIUS_KM;

export const LOCATION_COLUMNS = 'locations.id, kind, name, lat, lon, notes, type, depthM';
export const LOCATION_TABLES = `locations LEFT JOIN moorings
  ON kind = 'mooring' AND moorings.id = locations.id AND moorings.deleted = 0`;

/** Converts a row of LOCATION_COLUMNS to a location with `mooring`, which may be null. */
export function toLocation({ type, depthM, ...location }) {
  return { ...location, mooring: type ? { type, depthM } : null };
}

/**
 * Returns, for each table that holds one of `kinds`, how to select its marks inside `bounds`.
 * The index on position alone answers `condition`, so queries rank, group and count rowids first,
 * and read only the rows that they return.
 */
function listSources(bounds, kinds) {
  const inBounds = createBoundsCondition(bounds);
  const locationKinds = kinds.filter((kind) => kind !== 'catch');
  const locationSource = {
    table: 'locations',
    markerColumns: 'id, kind, name, lat, lon',
    selectMarksSql: `SELECT ${LOCATION_COLUMNS} FROM ${LOCATION_TABLES}`,
    // The unary plus keeps SQLite from preferring the index on kind to the one on position.
    condition: `deleted = 0 AND ${inBounds.sql}
      AND +kind IN (${createPlaceholders(locationKinds.length)})`,
    parameters: [...inBounds.parameters, ...locationKinds],
    toMark: toLocation,
  };
  const catchMarkerColumns = "id, 'catch' AS kind, speciesName AS name, lat, lon";
  const catchSource = {
    table: 'catches',
    markerColumns: catchMarkerColumns,
    selectMarksSql: `SELECT ${catchMarkerColumns}, caughtAt, timeZone, weightKg FROM catches`,
    condition: `deleted = 0 AND ${inBounds.sql}`,
    parameters: inBounds.parameters,
    toMark: (row) => row,
  };
  return [
    ...(locationKinds.length > 0 ? [locationSource] : []),
    ...(kinds.includes('catch') ? [catchSource] : []),
  ];
}

/**
 * Spatial queries over the marks of `defaultKinds`: locations, and catches that have a position.
 * Each mark has `id`, `kind`, `name`, `lat` and `lon`. A location adds `notes` and `mooring`, and
 * a catch `caughtAt`, `timeZone` and `weightKg`.
 */
export function createMarkQueries(database, defaultKinds = ALL_MARK_KINDS) {
  async function selectFromSources(bounds, kinds, select) {
    return (await Promise.all(listSources(bounds, kinds).map(select))).flat();
  }

  function selectMarks(bounds, kinds, suffixSql = '', suffixParameters = []) {
    return selectFromSources(bounds, kinds, async (source) => {
      const { table, selectMarksSql, condition, parameters, toMark } = source;
      const rows = await database.getAll(
        `${selectMarksSql} WHERE ${table}.rowid IN (
           SELECT rowid FROM ${table} WHERE ${condition} ${suffixSql})`,
        [...parameters, ...suffixParameters],
      );
      return rows.map(toMark);
    });
  }

  function findInBounds(bounds, { kinds = defaultKinds } = {}) {
    return selectMarks(bounds, kinds);
  }

  /** Returns every mark within `radiusKm`, nearest first, with `distanceKm`. */
  async function findNear(center, radiusKm, options) {
    return sortByDistance(
      await findInBounds(getBoundsAround(center, radiusKm), options),
      center,
      radiusKm,
    );
  }

  /** Returns the number of marks within `radiusKm`, a few kilometres at most, from the indexes. */
  async function countNear(center, radiusKm, { kinds = defaultKinds } = {}) {
    const circle = createCircleCondition(center, radiusKm);
    const rows = await selectFromSources(
      getBoundsAround(center, radiusKm),
      kinds,
      ({ table, condition, parameters }) =>
        database.getAll(
          `SELECT count(*) AS markCount FROM ${table} WHERE ${condition} AND ${circle.sql}`,
          [...parameters, ...circle.parameters],
        ),
    );
    return rows.reduce((total, { markCount }) => total + markCount, 0);
  }

  /** Returns the `limit` nearest marks within `maxRadiusKm`, nearest first, with `distanceKm`. */
  function findNearest(center, { kinds = defaultKinds, limit, maxRadiusKm = MAX_DISTANCE_KM }) {
    const radiiKm = [...SEARCH_RADII_KM.filter((radiusKm) => radiusKm < maxRadiusKm), maxRadiusKm];
    return findNearestRows(center, radiiKm, limit, (bounds, order, candidateCount) =>
      selectMarks(bounds, kinds, `ORDER BY ${order.sql} LIMIT ?`, [
        ...order.parameters,
        candidateCount,
      ]),
    );
  }

  /** Returns one page of `findNearest`. */
  function findNearestPage(center, options, offset) {
    return readPage(offset, async (limit) =>
      (await findNearest(center, { ...options, limit: offset + limit })).slice(offset),
    );
  }

  /**
   * Returns one marker with a `count` for each occupied cell of a grid. When more than
   * MAX_MERGED_CELL_COUNT are occupied, each 2 × 2 block of cells becomes one marker, in its fullest
   * cell: with `max(count)`, SQLite takes the bare `markRowId` from the row that has the maximum.
   */
  function selectMergedMarkers({ table, markerColumns, condition, parameters }, cellDegrees) {
    // `cellKey` packs the cell's row and column into one integer, which SQLite sorts fastest.
    return database.getAll(
      `WITH cells AS MATERIALIZED (
         SELECT rowid AS markRowId, count(*) AS count,
           (CAST((lat + 90) / ? AS INTEGER) << 32) + CAST((lon + 180) / ? AS INTEGER) AS cellKey
         FROM ${table} WHERE ${condition} GROUP BY cellKey
       ), blocks AS (
         SELECT markRowId, max(count), sum(count) AS count FROM cells
         GROUP BY iif((SELECT count(*) FROM cells) > ?, cellKey | ${BLOCK_KEY_MASK}, cellKey)
       )
       SELECT ${markerColumns}, blocks.count FROM blocks JOIN ${table} ON ${table}.rowid = markRowId`,
      [cellDegrees, cellDegrees, ...parameters, MAX_MERGED_CELL_COUNT],
    );
  }

  /**
   * Returns the markers for a map of `bounds`. Where a table has too many, the marks in each cell
   * of a grid are merged into one marker with a `count`.
   */
  function findMarkers(bounds, { kinds = defaultKinds } = {}) {
    const span = Math.max(getLongitudeSpan(bounds), bounds.maxLat - bounds.minLat);
    const cellDegrees = 2 ** Math.floor(Math.log2(span / MERGE_CELLS_PER_SIDE));
    return selectFromSources(bounds, kinds, async (source) => {
      const { table, markerColumns, condition, parameters } = source;
      const from = `FROM ${table} WHERE ${condition}`;
      const isCrowded = await database.getFirst(`SELECT 1 ${from} LIMIT 1 OFFSET ?`, [
        ...parameters,
        MAX_VIEWPORT_MARKER_COUNT,
      ]);
      if (!isCrowded) return database.getAll(`SELECT ${markerColumns} ${from}`, parameters);
      return selectMergedMarkers(source, cellDegrees);
    });
  }

  /** Returns the smallest bounds that hold every mark, or null if there is none. */
  async function findExtent({ kinds = defaultKinds } = {}) {
    // One row for each degree of longitude, so that the bounds can cross the antimeridian.
    const strips = await selectFromSources(
      WORLD_BOUNDS,
      kinds,
      ({ table, condition, parameters }) =>
        database.getAll(
          `SELECT min(lat) AS minLat, max(lat) AS maxLat, min(lon) AS minLon, max(lon) AS maxLon
         FROM ${table} WHERE ${condition} GROUP BY CAST(lon AS INTEGER)`,
          parameters,
        ),
    );
    return getBoundsOfPoints(
      strips.flatMap(({ minLat, maxLat, minLon, maxLon }) => [
        { lat: minLat, lon: minLon },
        { lat: maxLat, lon: maxLon },
      ]),
    );
  }

  /** Returns the location or catch with a position that was added last, or null. */
  function findLatest() {
    const createSql = (table) => `SELECT * FROM (SELECT lat, lon, createdAt FROM ${table}
      WHERE +deleted = 0 AND lat IS NOT NULL ORDER BY rowid DESC LIMIT 1)`;
    return database.getFirst(
      `${createSql('locations')} UNION ALL ${createSql('catches')} ORDER BY createdAt DESC`,
    );
  }

  return {
    findInBounds,
    findNear,
    countNear,
    findNearest,
    findNearestPage,
    findMarkers,
    findExtent,
    findLatest,
  };
}
