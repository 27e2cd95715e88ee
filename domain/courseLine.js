import {
  doBoundsIntersect,
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getBoundsAround,
  getBoundsOfPoints,
  getDestination,
  getDistanceKm,
  isInBounds,
  normalizeLongitude,
  sampleGreatCircle,
  toRadians,
} from './geo';
import { isPointInMultiPolygon } from './polygon';
import { formatKilometres, formatNauticalMiles } from './units';

export const HAZARD_KINDS = ['snag', 'obstacle'];
const HAZARD_CORRIDOR_KM = 0.1;
// Over this length a great circle stays within a few metres of a straight line in degrees.
const MAX_SEGMENT_KM = 10;
const MIN_NAUTICAL_MILE_DISTANCE_KM = 0.5;
const LAND_AT_BOAT_KM = 0.06;

/**
 * Returns how close the line from `origin` to `destination` comes to `point` (`offsetKm`), and how
 * far along it that is (`alongKm`, negative if `point` is behind `origin`).
 */
export function getClosestApproach(origin, destination, point) {
  const lengthKm = getDistanceKm(origin, destination);
  const distanceKm = getDistanceKm(origin, point);
  const distanceAngle = distanceKm / EARTH_RADIUS_KM;
  const turn = toRadians(getBearingDegrees(origin, point) - getBearingDegrees(origin, destination));
  const alongKm =
    EARTH_RADIUS_KM * Math.atan2(Math.sin(distanceAngle) * Math.cos(turn), Math.cos(distanceAngle));

  if (alongKm < 0) return { alongKm, offsetKm: distanceKm };
  if (alongKm > lengthKm) return { alongKm: lengthKm, offsetKm: getDistanceKm(destination, point) };
  const crossTrackAngle = Math.asin(Math.sin(distanceAngle) * Math.sin(turn));
  return { alongKm, offsetKm: EARTH_RADIUS_KM * Math.abs(crossTrackAngle) };
}

/**
 * Returns the `hazards` within 100 m of the line ahead, nearest first.
 * @returns {{ hazard: object, alongKm: number, offsetKm: number }[]}
 */
export function findHazardsAhead(origin, destination, hazards) {
  return hazards
    .map((hazard) => ({ hazard, ...getClosestApproach(origin, destination, hazard) }))
    .filter(({ alongKm, offsetKm }) => alongKm >= 0 && offsetKm <= HAZARD_CORRIDOR_KM)
    .sort((first, second) => first.alongKm - second.alongKm);
}

/** Returns bounds that contain the great-circle line and `marginKm` all around it. */
export function getLineBounds(origin, destination, marginKm) {
  const corners = sampleGreatCircle(origin, destination, MAX_SEGMENT_KM).flatMap((point) => {
    const { minLat, maxLat, minLon, maxLon } = getBoundsAround(point, marginKm);
    return [
      { lat: minLat, lon: minLon },
      { lat: maxLat, lon: maxLon },
    ];
  });
  return getBoundsOfPoints(corners);
}

/** Returns the fraction of the segment `start`-`end` at which it first meets `ring`, or Infinity. */
function findRingCrossing(start, end, ring) {
  const segmentX = normalizeLongitude(end.lon - start.lon);
  const segmentY = end.lat - start.lat;
  let firstFraction = Infinity;
  for (let index = 1; index < ring.length; index += 1) {
    const [edgeLon, edgeLat] = ring[index - 1];
    const edgeX = ring[index][0] - edgeLon;
    const edgeY = ring[index][1] - edgeLat;
    const gapX = normalizeLongitude(edgeLon - start.lon);
    const gapY = edgeLat - start.lat;
    // A parallel edge has a determinant of 0, and its fractions fail the range checks.
    const determinant = segmentX * edgeY - segmentY * edgeX;
    const fraction = (gapX * edgeY - gapY * edgeX) / determinant;
    const edgeFraction = (gapX * segmentY - gapY * segmentX) / determinant;
    if (fraction >= 0 && fraction <= 1 && edgeFraction >= 0 && edgeFraction <= 1) {
      firstFraction = Math.min(firstFraction, fraction);
    }
  }
  return firstFraction;
}

/**
 * Returns the first point of the line that is in one of the `areas`, or null. Null does not mean
 * that the line is clear: land tiles are coarse, and they and zones cover only some regions.
 * @param {{ polygon: object, bounds: object }[]} areas `polygon` is a GeoJSON MultiPolygon
 */
export function findAreaCrossing(origin, destination, areas) {
  const startsInside = areas.some(
    (area) => isInBounds(origin, area.bounds) && isPointInMultiPolygon(origin, area.polygon),
  );
  if (startsInside) return origin;

  const points = sampleGreatCircle(origin, destination, MAX_SEGMENT_KM);
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    const segmentBounds = getBoundsOfPoints([start, end]);
    const fraction = areas
      .filter((area) => doBoundsIntersect(area.bounds, segmentBounds))
      .flatMap((area) => area.polygon.coordinates.flat())
      .reduce((minimum, ring) => Math.min(minimum, findRingCrossing(start, end, ring)), Infinity);
    if (fraction <= 1) {
      return getDestination(
        start,
        getBearingDegrees(start, end),
        getDistanceKm(start, end) * fraction,
      );
    }
  }
  return null;
}

function formatDistanceAhead(km) {
  return `${km < MIN_NAUTICAL_MILE_DISTANCE_KM ? formatKilometres(km) : formatNauticalMiles(km)} ahead`;
}

/** Returns the warning for a non-empty result of `findHazardsAhead`. */
export function describeHazardsAhead([{ hazard, offsetKm, alongKm }, ...laterHazards]) {
  const moreText = laterHazards.length > 0 ? `, then ${laterHazards.length} more` : '';
  const offsetText = `${formatKilometres(offsetKm)} off your line`;
  return `Saved ${hazard.kind} ${offsetText}, ${formatDistanceAhead(alongKm)}${moreText}`;
}

/** Returns the warning for a `crossing` that `findAreaCrossing` found. */
export function describeLandCrossing(position, crossing) {
  const distanceKm = getDistanceKm(position, crossing);
  return distanceKm < LAND_AT_BOAT_KM
    ? 'Your line crosses land from where you are'
    : `Your line crosses land ${formatDistanceAhead(distanceKm)}`;
}

/** Returns the warning for a `crossing` of a no-entry zone. */
export function describeNoEntryCrossing(position, crossing) {
  return `Your line enters a no-entry zone ${formatDistanceAhead(getDistanceKm(position, crossing))}`;
}
