import {
  EARTH_RADIUS_KM,
  getBoundsAround,
  sortByDistance,
  toDegrees,
  toRadians,
} from '../../domain/geo';

// SQL ranks by flat-earth distance, so it returns extra candidates for the exact sort.
const CANDIDATE_FACTOR = 4;

/** Returns an expression for a row's squared flat-earth distance from a point, in degrees. */
function createSquaredDistance({ lat, lon }) {
  const lonOffset = 'min(abs(lon - ?), 360 - abs(lon - ?))';
  return {
    sql: `(lat - ?) * (lat - ?) + ${lonOffset} * ${lonOffset} * ?`,
    parameters: [lat, lat, lon, lon, lon, lon, Math.cos(toRadians(lat)) ** 2],
  };
}

/** Returns a condition for the rows within `radiusKm` of `center`, for radii of a few kilometres. */
export function createCircleCondition(center, radiusKm) {
  const { sql, parameters } = createSquaredDistance(center);
  const radiusDegrees = toDegrees(radiusKm / EARTH_RADIUS_KM);
  return { sql: `${sql} <= ?`, parameters: [...parameters, radiusDegrees ** 2] };
}

/**
 * Returns the `limit` rows nearest to `center`, each with `distanceKm`. The search widens through
 * the ascending `radiiKm` until it has enough, so its cost depends on the nearby rows only.
 * @param {(bounds: object, order: { sql: string, parameters: number[] }, candidateCount: number)
 *   => Promise<{ lat: number, lon: number }[]>} selectCandidates
 */
export async function findNearestRows(center, radiiKm, limit, selectCandidates) {
  const order = createSquaredDistance(center);
  let rows = [];
  for (const radiusKm of radiiKm) {
    const bounds = getBoundsAround(center, radiusKm);
    const candidates = await selectCandidates(bounds, order, limit * CANDIDATE_FACTOR);
    rows = sortByDistance(candidates, center, radiusKm);
    if (rows.length >= limit) break;
  }
  return rows.slice(0, limit);
}
