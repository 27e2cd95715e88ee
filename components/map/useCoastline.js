import { keepPreviousData } from '@tanstack/react-query';

import { useReferenceQuery } from '../../context/queries';

/** Queries the downloaded land tiles in `bounds`. Idle while `bounds` is null. */
export default function useCoastline(bounds) {
  return useReferenceQuery(
    ['coastline', bounds],
    ({ reference }) => reference.getInBounds('coastline', bounds),
    // Structural sharing would compare every vertex.
    { enabled: Boolean(bounds), placeholderData: keepPreviousData, structuralSharing: false },
  );
}
