import { getLongitudeSpan, normalizeLongitude, toDegrees, toRadians } from '../geo';

/**
 * The Web Mercator projection, with Mapbox's zoom levels.
 *
 * @typedef {{ x: number, y: number }} WorldPoint 0..1 from the north-west corner of the world.
 * @typedef {{ width: number, height: number }} Size In screen points.
 * @typedef {{ center: import('../geo').Coordinates, zoom: number }} View
 * @typedef {{ center?: import('../geo').Coordinates, zoom?: number,
 *   bounds?: import('../geo').Bounds }} Camera A centre and optional zoom, or bounds to fit.
 */

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
const DEFAULT_ZOOM = 12;
/** The width of the world at zoom 0, in screen points. */
export const TILE_SIZE = 512;

const MAX_MERCATOR_LAT = 85.051129;
const MAX_FIT_ZOOM = 16;
const FIT_MARGIN = 48;
const REVEAL_MARGIN = 32;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);
export const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

/** Wraps a difference of world x values into -0.5..0.5: the shorter way around the world. */
export const wrapWorldOffset = (offset) => offset - Math.round(offset);

/** @returns {WorldPoint} */
export function toWorldPoint({ lat, lon }) {
  const latRadians = toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

/** @param {WorldPoint} point */
export function fromWorldPoint({ x, y }) {
  return {
    lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1))))),
    lon: normalizeLongitude((x - 0.5) * 360),
  };
}

/**
 * Returns conversions between coordinates and screen points for `view` drawn at `size`.
 * @param {View} view
 * @param {Size} size
 */
export function createProjection({ center, zoom }, size) {
  const origin = toWorldPoint(center);
  const worldSize = getWorldSize(zoom);

  function toScreenPoint(coordinates) {
    const point = toWorldPoint(coordinates);
    return {
      x: size.width / 2 + wrapWorldOffset(point.x - origin.x) * worldSize,
      y: size.height / 2 + (point.y - origin.y) * worldSize,
    };
  }

  function toCoordinates({ x, y }) {
    return fromWorldPoint({
      x: origin.x + (x - size.width / 2) / worldSize,
      y: origin.y + (y - size.height / 2) / worldSize,
    });
  }

  const northWest = toCoordinates({ x: 0, y: 0 });
  const southEast = toCoordinates({ x: size.width, y: size.height });
  const isWholeWorld = size.width >= worldSize;
  const bounds = {
    minLat: southEast.lat,
    maxLat: northWest.lat,
    minLon: isWholeWorld ? -180 : northWest.lon,
    maxLon: isWholeWorld ? 180 : southEast.lon,
  };
  return { origin, worldSize, size, zoom, bounds, toScreenPoint, toCoordinates };
}

function fitBounds(bounds, size, { top = 0, bottom = 0 }) {
  const northWest = toWorldPoint({ lat: bounds.maxLat, lon: bounds.minLon });
  const worldWidth = getLongitudeSpan(bounds) / 360;
  const worldHeight = toWorldPoint({ lat: bounds.minLat, lon: 0 }).y - northWest.y;
  const availableWidth = Math.max(FIT_MARGIN, size.width - 2 * FIT_MARGIN);
  const availableHeight = Math.max(FIT_MARGIN, size.height - top - bottom - 2 * FIT_MARGIN);
  const fittedWorldSize = Math.min(availableWidth / worldWidth, availableHeight / worldHeight);
  const zoom = clamp(Math.log2(fittedWorldSize / TILE_SIZE), MIN_ZOOM, MAX_FIT_ZOOM);
  const center = fromWorldPoint({
    x: northWest.x + worldWidth / 2,
    y: northWest.y + worldHeight / 2 + (bottom - top) / 2 / getWorldSize(zoom),
  });
  return { center, zoom };
}

/**
 * Returns the view that `camera` asks for. Fitted bounds stay clear of `padding`.
 * @param {Camera} camera
 * @param {Size} size
 * @param {{ padding?: { top?: number, bottom?: number }, currentZoom?: number }} [options]
 * @returns {View}
 */
export function resolveCamera(camera, size, { padding = {}, currentZoom = DEFAULT_ZOOM } = {}) {
  if (camera.bounds) {
    return fitBounds(camera.bounds, size, padding);
  }
  const { lat, lon } = camera.center;
  return { center: { lat, lon }, zoom: clampZoom(camera.zoom ?? currentZoom) };
}

/** Returns the argument of a map's `onViewportChange`. */
export function createViewport(view, size, isUserGesture) {
  return { ...view, size, bounds: createProjection(view, size).bounds, isUserGesture };
}

/**
 * Returns the centre that puts `coordinates` midway between the overlays in `padding`, or null if
 * the overlays do not cover them.
 * @param {View & { size: Size }} viewport
 */
export function getRevealingCenter(coordinates, viewport, { top, bottom }) {
  const { size, zoom } = viewport;
  const { x, y } = createProjection(viewport, size).toScreenPoint(coordinates);
  const isOnMap = x >= 0 && x <= size.width && y >= 0 && y <= size.height;
  const isClear = y >= top + REVEAL_MARGIN && y <= size.height - bottom - REVEAL_MARGIN;
  if (!isOnMap || isClear) return null;
  const point = toWorldPoint(coordinates);
  return fromWorldPoint({ x: point.x, y: point.y + (bottom - top) / 2 / getWorldSize(zoom) });
}

/**
 * Returns `bounds` with a margin of at least half their span on each side, snapped to a
 * power-of-two grid. Small pans give equal results, so a query keyed by them is not repeated.
 * @param {import('../geo').Bounds} bounds
 */
export function getPrefetchBounds(bounds) {
  const lonSpan = getLongitudeSpan(bounds);
  const step = 2 ** Math.ceil(Math.log2(Math.max(lonSpan, bounds.maxLat - bounds.minLat) / 2));
  const snapDown = (degrees) => (Math.floor(degrees / step) - 1) * step;
  const snapUp = (degrees) => (Math.ceil(degrees / step) + 1) * step;
  const minLon = snapDown(bounds.minLon);
  const maxLon = snapUp(bounds.minLon + lonSpan);
  const isWholeWorld = maxLon - minLon >= 360;
  return {
    minLat: Math.max(-90, snapDown(bounds.minLat)),
    maxLat: Math.min(90, snapUp(bounds.maxLat)),
    minLon: isWholeWorld ? -180 : normalizeLongitude(minLon),
    maxLon: isWholeWorld ? 180 : normalizeLongitude(maxLon),
  };
}
