import { getBoundsAround, sortByDistance } from '../../domain/geo';
import { NEAR_RAMP_RADIUS_KM } from '../../domain/ramps';

/** Returns the downloaded ramps around `center`, nearest first, each with `distanceKm`. */
export async function findRampsNear(reference, center) {
  const ramps = await reference.getInBounds('ramps', getBoundsAround(center, NEAR_RAMP_RADIUS_KM));
  return sortByDistance(ramps, center, NEAR_RAMP_RADIUS_KM);
}
