import { useStaleFixAge } from '../../../context/useStaleFixAge';
import { getCourseFigures } from '../../../domain/course';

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
  return { ...getCourseFigures(fix, target), isStale };
}
