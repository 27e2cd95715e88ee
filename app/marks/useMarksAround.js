import { useLogQuery } from '../../context/queries';
import { AROUND_MARK_RADIUS_KM } from '../../domain/marks';

/** Queries the catches and locations around `center`, nearest first. Idle while `center` is null. */
export default function useMarksAround(center) {
  return useLogQuery(
    ['marksAround', center?.lat, center?.lon],
    ({ marks }) => marks.findNear(center, AROUND_MARK_RADIUS_KM),
    { enabled: center !== null },
  );
}
