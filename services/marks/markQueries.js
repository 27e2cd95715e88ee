import {
  EARTH_RADIUS_KM,
  getBoundsAround,
  getLongitudeSpan,
  sortByDistance,
} from '../../domain/geo';
import { ALL_MARK_KINDS } from '../../domain/marks';
import { findNearestRows } from '../database/nearest';
import { readPage } from '../database/pages';
import { createBoundsCondition, createPlaceholders } from '../database/sql';

const MAX_VIEWPORT_MARKER_COUNT = 1000;
const MERGE_CELLS_PER_SIDE = 64;
const SEARCH_RADII_KM = [0.25, 1, 4, 16, 64, 256, 1024, 4096];
const MAX_DISTANCE_KM = Math.PI * EARTH_RADIUS_KM;

export const LOCATION_COLUMNS = 'locations.id, kind, name, lat, lon, notes, type, depthM';
export const LOCATION_TABLES = `locations LEFT JOIN moorings
  ON kind = 'mooring' AND moorings.id = locations.id AND moorings.deleted = 0`;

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
