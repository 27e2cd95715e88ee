import { useState } from 'react';

import { getDistanceKm } from '../domain/geo';

/** Returns `anchor` if `position` is null or within `toleranceKm` of it, else a new anchor there. */
export function moveAnchor(anchor, position, toleranceKm) {
  if (!position || (anchor && getDistanceKm(anchor, position) <= toleranceKm)) return anchor;
  return { lat: position.lat, lon: position.lon };
}

/**
 * Returns coordinates that follow `position` only after it has moved more than `toleranceKm`, so
 * that costly work which depends on them does not run for each fix.
 */
export function useAnchorPoint(position, toleranceKm) {
  const [anchor, setAnchor] = useState(null);
  const nextAnchor = moveAnchor(anchor, position, toleranceKm);
  if (nextAnchor !== anchor) setAnchor(nextAnchor);
  return nextAnchor;
}
