import { EARTH_RADIUS_KM, getLongitudeSpan, KM_PER_NM, toRadians } from '../geo';

/** The longest side of an area that can be saved. Mapbox limits the tiles that a phone may hold. */
export const MAX_AREA_SIDE_NM = 60;

/** Returns the width, at the middle latitude, and the height of `bounds` in nautical miles. */
function getAreaSizeNm(bounds) {
  const toNauticalMiles = (degrees) => (toRadians(degrees) * EARTH_RADIUS_KM) / KM_PER_NM;
  const lonScale = Math.cos(toRadians((bounds.minLat + bounds.maxLat) / 2));
  return {
    width: toNauticalMiles(getLongitudeSpan(bounds) * lonScale),
    height: toNauticalMiles(bounds.maxLat - bounds.minLat),
  };
}

export function isAreaTooLarge(bounds) {
  const { width, height } = getAreaSizeNm(bounds);
  return Math.max(width, height) > MAX_AREA_SIDE_NM;
}

/** Returns '12 × 18 nm'. */
export function formatAreaSize(bounds) {
  const { width, height } = getAreaSizeNm(bounds);
  const formatSide = (length) => (length < 2 ? length.toFixed(1) : Math.round(length));
  return `${formatSide(width)} × ${formatSide(height)} nm`;
}
