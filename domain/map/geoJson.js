import { normalizeLongitude, sampleGreatCircle } from '../geo';

const GREAT_CIRCLE_SEGMENT_KM = 25;

/** Returns the GeoJSON position, `[lon, lat]`, of `coordinates`. */
export const toLonLat = ({ lat, lon }) => [lon, lat];

/** Returns the coordinates of a GeoJSON position. */
export const fromLonLat = ([lon, lat]) => ({ lat, lon: normalizeLongitude(lon) });

export const createFeature = (geometry, properties = {}) => ({
  type: 'Feature',
  geometry,
  properties,
});

export const createFeatureCollection = (features) => ({ type: 'FeatureCollection', features });

export const createPointFeature = (coordinates, properties) =>
  createFeature({ type: 'Point', coordinates: toLonLat(coordinates) }, properties);

/**
 * Returns the GeoJSON positions of a line through `points`. Longitudes continue past ±180, so a
 * segment across the antimeridian is drawn the short way.
 */
export function toLinePositions(points) {
  let previousLon = points[0]?.lon;
  return points.map(({ lat, lon }) => {
    previousLon += normalizeLongitude(lon - previousLon);
    return [previousLon, lat];
  });
}

/** Returns points along the great circle, which is a curve on a Mercator map. */
export function getGreatCirclePoints({ origin, destination }) {
  return sampleGreatCircle(origin, destination, GREAT_CIRCLE_SEGMENT_KM);
}
