import { EARTH_RADIUS_KM, normalizeLongitude, toRadians } from './geo';

/** Casts a ray east from the point and tests whether it crosses `ring` an odd number of times. */
function isPointInRing({ lat, lon }, ring) {
  let isInside = false;
  for (let index = 1; index < ring.length; index += 1) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start[1] > lat === end[1] > lat) continue;
    const crossingLon = start[0] + ((lat - start[1]) * (end[0] - start[0])) / (end[1] - start[1]);
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}

/**
 * Tests whether `coordinates` lie inside a GeoJSON MultiPolygon and outside its holes.
 * Rings may wind either way.
 */
export function isPointInMultiPolygon(coordinates, multiPolygon) {
  return multiPolygon.coordinates.some(
    ([outerRing, ...holes]) =>
      isPointInRing(coordinates, outerRing) &&
      !holes.some((hole) => isPointInRing(coordinates, hole)),
  );
}

/** Returns the squared distance from the origin to the segment from (x, y) to (x + dx, y + dy). */
function getSquaredDistanceToSegment(x, y, dx, dy) {
  const squaredLength = dx * dx + dy * dy;
  const projection = squaredLength === 0 ? 0 : -(x * dx + y * dy) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return (x + fraction * dx) ** 2 + (y + fraction * dy) ** 2;
}

/**
 * Returns the distance from `coordinates` to the nearest edge of a GeoJSON MultiPolygon, holes
 * included. It is measured on a plane around `coordinates`, which suits tens of kilometres.
 */
export function getDistanceToBoundaryKm({ lat, lon }, multiPolygon) {
  const lonScale = Math.cos(toRadians(lat));
  let minSquaredDegrees = Infinity;
  for (const ring of multiPolygon.coordinates.flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      const squaredDegrees = getSquaredDistanceToSegment(
        normalizeLongitude(start[0] - lon) * lonScale,
        start[1] - lat,
        (end[0] - start[0]) * lonScale,
        end[1] - start[1],
      );
      minSquaredDegrees = Math.min(minSquaredDegrees, squaredDegrees);
    }
  }
  return toRadians(Math.sqrt(minSquaredDegrees)) * EARTH_RADIUS_KM;
}
