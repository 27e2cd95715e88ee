/**
 * Great-circle geometry on a spherical Earth.
 *
 * @typedef {{ lat: number, lon: number }} Coordinates Decimal degrees.
 * @typedef {{ minLat: number, maxLat: number, minLon: number, maxLon: number }} Bounds
 *   A box in decimal degrees. `minLon > maxLon` means that it crosses the antimeridian.
 */

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_NM = 1.852;

/** @type {Bounds} */
export const WORLD_BOUNDS = { minLat: -90, maxLat: 90, minLon: -180, maxLon: 180 };

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Wraps a longitude, or a difference of longitudes, into -180..180. */
export function normalizeLongitude(lon) {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/**
 * Returns the haversine distance in kilometres.
 * @param {Coordinates} origin
 * @param {Coordinates} destination
 */
export function getDistanceKm(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lon - origin.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/**
 * Returns the initial great-circle bearing in degrees true, unrounded: 0 <= bearing < 360.
 * @param {Coordinates} origin
 * @param {Coordinates} destination
 */
export function getBearingDegrees(origin, destination) {
  const originLat = toRadians(origin.lat);
  const destinationLat = toRadians(destination.lat);
  const lonDelta = toRadians(destination.lon - origin.lon);
  const east = Math.sin(lonDelta) * Math.cos(destinationLat);
  const north =
    Math.cos(originLat) * Math.sin(destinationLat) -
    Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/**
 * Returns the point `distanceKm` from `origin` on the great circle with the initial bearing.
 * @param {Coordinates} origin
 * @returns {Coordinates}
 */
export function getDestination(origin, bearingDegrees, distanceKm) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);
  const sinLat =
    Math.sin(originLat) * Math.cos(angle) +
    Math.cos(originLat) * Math.sin(angle) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(Math.max(-1, Math.min(1, sinLat)))),
    lon: normalizeLongitude(origin.lon + toDegrees(lonDelta)),
  };
}

/**
 * Returns the smallest bounds that contain the circle of `radiusKm` around `coordinates`.
 * @param {Coordinates} coordinates
 * @returns {Bounds}
 */
export function getBoundsAround({ lat, lon }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const minLat = Math.max(-90, lat - toDegrees(angle));
  const maxLat = Math.min(90, lat + toDegrees(angle));
  const containsPole = minLat === -90 || maxLat === 90;
  if (containsPole) {
    return { ...WORLD_BOUNDS, minLat, maxLat };
  }
  const lonDelta = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat))));
  return {
    minLat,
    maxLat,
    minLon: normalizeLongitude(lon - lonDelta),
    maxLon: normalizeLongitude(lon + lonDelta),
  };
}

/**
 * Returns the narrowest bounds that contain every point, across the antimeridian if that is
 * narrower, or `null` for no points.
 * @param {Coordinates[]} points
 * @returns {Bounds | null}
 */
export function getBoundsOfPoints(points) {
  if (points.length === 0) {
    return null;
  }
  const lats = Float64Array.from(points, (point) => point.lat).sort();
  const lons = Float64Array.from(points, (point) => point.lon).sort();
  // The bounds are the complement of the widest longitude gap between neighbouring points.
  let minLon = lons[0];
  let maxLon = lons[lons.length - 1];
  let widestGap = minLon + 360 - maxLon;
  for (let index = 1; index < lons.length; index += 1) {
    const gap = lons[index] - lons[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      minLon = lons[index];
      maxLon = lons[index - 1];
    }
  }
  return { minLat: lats[0], maxLat: lats[lats.length - 1], minLon, maxLon };
}

/**
 * Splits bounds at the antimeridian.
 * @param {Bounds} bounds
 * @returns {Bounds[]} One or two bounds, each with `minLon <= maxLon`.
 */
export function splitBounds(bounds) {
  if (bounds.minLon <= bounds.maxLon) {
    return [bounds];
  }
  return [
    { ...bounds, maxLon: 180 },
    { ...bounds, minLon: -180 },
  ];
}

/** Returns the width of `bounds` in degrees of longitude, 0..360. */
export function getLongitudeSpan({ minLon, maxLon }) {
  return minLon <= maxLon ? maxLon - minLon : maxLon - minLon + 360;
}

/** Tests whether `coordinates` lie inside `bounds` or on their edge. */
export function isInBounds({ lat, lon }, bounds) {
  return splitBounds(bounds).some(
    (part) => lat >= part.minLat && lat <= part.maxLat && lon >= part.minLon && lon <= part.maxLon,
  );
}

/** Tests whether two bounds overlap or touch. */
export function doBoundsIntersect(first, second) {
  return (
    first.minLat <= second.maxLat &&
    first.maxLat >= second.minLat &&
    splitBounds(first).some((part) =>
      splitBounds(second).some(
        (other) => part.minLon <= other.maxLon && part.maxLon >= other.minLon,
      ),
    )
  );
}

/**
 * Returns the records within `radiusKm` of `origin`, nearest first, each with `distanceKm` added.
 * @template {Coordinates} Record
 * @param {Record[]} records
 * @param {Coordinates} origin
 * @returns {(Record & { distanceKm: number })[]}
 */
export function sortByDistance(records, origin, radiusKm = Infinity) {
  return records
    .map((record) => ({ ...record, distanceKm: getDistanceKm(origin, record) }))
    .filter((record) => record.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Returns points on the great circle, both ends included, at most `maxSegmentKm` apart. */
export function sampleGreatCircle(origin, destination, maxSegmentKm) {
  const distanceKm = getDistanceKm(origin, destination);
  const bearingDegrees = getBearingDegrees(origin, destination);
  const segmentCount = Math.max(1, Math.ceil(distanceKm / maxSegmentKm));
  const points = Array.from({ length: segmentCount }, (_, index) =>
    getDestination(origin, bearingDegrees, (distanceKm * index) / segmentCount),
  );
  return [...points, destination];
}
