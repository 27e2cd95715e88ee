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
