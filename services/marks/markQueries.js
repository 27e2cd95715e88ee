import {
  EARTH_RADIUS_KM,
  getBoundsAround,
  getLongitudeSpan,
  sortByDistance,
  toRadians,
} from '../../domain/geo';
import { ALL_MARK_KINDS } from '../../domain/marks';
import { createBoundsCondition, createPlaceholders } from '../database/sql';

const MAX_VIEWPORT_MARKER_COUNT = 1000;
const MERGE_CELLS_PER_SIDE = 64;
const FIRST_SEARCH_RADIUS_KM = 0.25;
const SEARCH_RADIUS_FACTOR = 4;
const MAX_DISTANCE_KM = Math.PI * EARTH_RADIUS_KM;
// SQL ranks by flat-earth distance, so it returns extra candidates for the exact sort.
const CANDIDATE_FACTOR = 4;

export const LOCATION_COLUMNS = 'locations.id, kind, name, lat, lon, notes, type, depthM';
export const LOCATION_TABLES = `locations LEFT JOIN moorings
  ON kind = 'mooring' AND moorings.id = locations.id AND moorings.deleted = 0`;

export const PAGE_SIZE = 50;

/** Returns the `items` read at `offset` as a page for `usePagedLogQuery`. */
export function toPage(items, offset) {
  return { items, nextOffset: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Converts a row of LOCATION_COLUMNS to a location with `mooring`, which may be null. */
export function toLocation({ type, depthM, ...location }) {
  return { ...location, mooring: type ? { type, depthM } : null };
}

/** Returns, for each table that holds one of `kinds`, how to select its marks inside `bounds`. */
function listSources(bounds, kinds) {
  const inBounds = createBoundsCondition(bounds);
  const locationKinds = kinds.filter((kind) => kind !== 'catch');
  const locationSource = {
    markerColumns: 'locations.id, kind, name, lat, lon',
    columns: LOCATION_COLUMNS,
    // The unary plus keeps SQLite from preferring the index on kind to the one on position.
    from: `FROM ${LOCATION_TABLES} WHERE locations.deleted = 0 AND ${inBounds.sql}
      AND +kind IN (${createPlaceholders(locationKinds.length)})`,
    parameters: [...inBounds.parameters, ...locationKinds],
    toMark: toLocation,
  };
  const catchMarkerColumns = "id, 'catch' AS kind, speciesName AS name, lat, lon";
  const catchSource = {
    markerColumns: catchMarkerColumns,
    columns: `${catchMarkerColumns}, caughtAt, timeZone, weightKg`,
    from: `FROM catches WHERE deleted = 0 AND ${inBounds.sql}`,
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
    return selectFromSources(bounds, kinds, async ({ columns, from, parameters, toMark }) => {
      const sql = `SELECT ${columns} ${from} ${suffixSql}`;
      return (await database.getAll(sql, [...parameters, ...suffixParameters])).map(toMark);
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

  /** Returns the `limit` nearest marks within `maxRadiusKm`, nearest first, with `distanceKm`. */
  async function findNearest(center, options) {
    const { kinds = defaultKinds, limit, maxRadiusKm = MAX_DISTANCE_KM } = options;
    const orderSql = `ORDER BY (lat - ?) * (lat - ?) +
      min(abs(lon - ?), 360 - abs(lon - ?)) * min(abs(lon - ?), 360 - abs(lon - ?)) * ? LIMIT ?`;
    const orderParameters = [
      ...Array(2).fill(center.lat),
      ...Array(4).fill(center.lon),
      Math.cos(toRadians(center.lat)) ** 2,
      limit * CANDIDATE_FACTOR,
    ];
    // The circle widens until it is full, so the cost depends on the marks nearby only.
    for (let stepKm = FIRST_SEARCH_RADIUS_KM; ; stepKm *= SEARCH_RADIUS_FACTOR) {
      const radiusKm = Math.min(stepKm, maxRadiusKm);
      const bounds = getBoundsAround(center, radiusKm);
      const candidates = await selectMarks(bounds, kinds, orderSql, orderParameters);
      const marks = sortByDistance(candidates, center, radiusKm);
      if (marks.length >= limit || radiusKm === maxRadiusKm) return marks.slice(0, limit);
    }
  }

  /** Returns one page of `findNearest` as `{ items, nextOffset }`. */
  async function findNearestPage(center, options, offset) {
    const nearest = await findNearest(center, { ...options, limit: offset + PAGE_SIZE });
    return toPage(nearest.slice(offset), offset);
  }

  /**
   * Returns the markers for a map of `bounds`. Where a table has too many, the marks in each cell
   * of a grid are merged into one marker with a `count`.
   */
  function findMarkers(bounds, { kinds = defaultKinds } = {}) {
    const span = Math.max(getLongitudeSpan(bounds), bounds.maxLat - bounds.minLat);
    const cellDegrees = 2 ** Math.floor(Math.log2(span / MERGE_CELLS_PER_SIDE));
    return selectFromSources(bounds, kinds, async ({ markerColumns, from, parameters }) => {
      const markers = await database.getAll(`SELECT ${markerColumns} ${from} LIMIT ?`, [
        ...parameters,
        MAX_VIEWPORT_MARKER_COUNT + 1,
      ]);
      if (markers.length <= MAX_VIEWPORT_MARKER_COUNT) return markers;
      return database.getAll(
        `SELECT ${markerColumns}, count(*) AS count ${from}
         GROUP BY CAST((lat + 90) / ? AS INTEGER), CAST((lon + 180) / ? AS INTEGER)`,
        [...parameters, cellDegrees, cellDegrees],
      );
    });
  }

  /** Returns the location or catch with a position that was added last, or null. */
  function findLatest() {
    const createSql = (table) => `SELECT * FROM (SELECT lat, lon, createdAt FROM ${table}
      WHERE +deleted = 0 AND lat IS NOT NULL ORDER BY rowid DESC LIMIT 1)`;
    return database.getFirst(
      `${createSql('locations')} UNION ALL ${createSql('catches')} ORDER BY createdAt DESC`,
    );
  }

  return { findInBounds, findNear, findNearest, findNearestPage, findMarkers, findLatest };
}
