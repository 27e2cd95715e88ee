import { getTurnDegrees } from '../domain/course';
import { getBearingDegrees, getDestination, getDistanceKm } from '../domain/geo';

const MAX_TURN_DEGREES_PER_SECOND = 12;

/**
 * Returns the fix of a boat that has run for `seconds` from `position`. With a `target` it turns
 * towards it, a little on each step, and stops there.
 */
export function moveBoat(position, { target, speedMps, seconds }) {
  const heading = position.headingDegrees ?? 0;
  const stepKm = (speedMps * seconds) / 1000;
  if (target && getDistanceKm(position, target) <= stepKm) {
    return { ...position, lat: target.lat, lon: target.lon, speedMps: 0, headingDegrees: null };
  }
  const turn = target ? getTurnDegrees(heading, getBearingDegrees(position, target)) : 0;
  const maxTurn = MAX_TURN_DEGREES_PER_SECOND * seconds;
  const headingDegrees = (heading + Math.max(-maxTurn, Math.min(maxTurn, turn)) + 360) % 360;
  return {
    ...position,
    ...getDestination(position, headingDegrees, stepKm),
    speedMps,
    headingDegrees,
  };
}
