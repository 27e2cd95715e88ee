import { useStaleFixAge } from '../../../context/useStaleFixAge';
import { getCourseFigures } from '../../../domain/course';

// Nearer than this, the bearing is GPS noise, and at 0 it is undefined.
const MIN_BEARING_DISTANCE_KM = 0.005;

const UNKNOWN_FIGURES = {
  distanceKm: null,
  bearingDegrees: null,
  magneticBearingDegrees: null,
  speedKnots: null,
  headingDegrees: null,
  steeringDegrees: null,
  timeToGoMs: null,
  arrivalTime: null,
};

/** Returns `getCourseFigures` with `isStale`. Without `position` or `target` each figure is null. */
export default function useCourseFigures(position, target) {
  const isStale = useStaleFixAge(position) !== null;
  if (!position || !target) return { ...UNKNOWN_FIGURES, isStale };
  // The distance and bearing from a stale fix still help. Its speed and heading would mislead.
  const fix = isStale ? { ...position, speedMps: null } : position;
  const figures = getCourseFigures(fix, target);
  if (figures.distanceKm >= MIN_BEARING_DISTANCE_KM) return { ...figures, isStale };
  const { distanceKm, speedKnots, headingDegrees } = figures;
  return { ...UNKNOWN_FIGURES, distanceKm, speedKnots, headingDegrees, isStale };
}
