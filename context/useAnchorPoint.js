import { useState } from 'react';

import { getDistanceKm } from '../domain/geo';

/**
 * Returns coordinates that follow `position` only after it has moved more than `toleranceKm`, so
 * that costly work which depends on them does not run for each fix.
 */
export function useAnchorPoint(position, toleranceKm) {
  const [anchor, setAnchor] = useState(null);
  if (!position || (anchor && getDistanceKm(anchor, position) <= toleranceKm)) return anchor;
  const nextAnchor = { lat: position.lat, lon: position.lon };
  setAnchor(nextAnchor);
  return nextAnchor;
}
