import { keepPreviousData } from '@tanstack/react-query';

import { ZONE_STYLES } from '../../config/zoneStyles';
import { useReferenceQuery } from '../../context/queries';

const STEP_DEGREES = 0.25;

const snapDown = (degrees) => Math.floor(degrees / STEP_DEGREES) * STEP_DEGREES;
const snapUp = (degrees) => Math.ceil(degrees / STEP_DEGREES) * STEP_DEGREES;

/** Widens `bounds` to a grid, so that a map that follows the boat does not query on each fix. */
function snapBounds({ minLat, maxLat, minLon, maxLon }) {
  return {
    minLat: snapDown(minLat),
    maxLat: snapUp(maxLat),
    minLon: snapDown(minLon),
    maxLon: snapUp(maxLon),
  };
}

/** Returns the zones in `viewport`, coloured for MapView's `zones`. */
export default function useViewportZones(viewport) {
  const bounds = viewport ? snapBounds(viewport.bounds) : null;
  const query = useReferenceQuery(
    ['viewportZones', bounds],
    async ({ reference }) =>
      (await reference.getInBounds('zones', bounds)).map((zone) => ({
        ...zone,
        color: ZONE_STYLES[zone.kind].color,
      })),
    { enabled: bounds !== null, placeholderData: keepPreviousData, structuralSharing: false },
  );
  return query.data;
}
