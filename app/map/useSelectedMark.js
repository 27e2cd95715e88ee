import { useState } from 'react';

import { useLogQuery } from '../../context/queries';

// Marks this close together share a symbol at the deepest zoom, so the sheet has to list them.
const SAME_SPOT_KM = 0.025;

/**
 * Holds the selected marker and follows its record: an edit shows, and a deletion or a move to
 * another spot clears it. `sameSpotMarks` are the other marks at its spot.
 */
export default function useSelectedMark(initialMarker = null) {
  const [marker, selectMarker] = useState(initialMarker);
  const { data: spotMarks } = useLogQuery(
    ['spotMarks', marker?.lat, marker?.lon],
    ({ marks }) => marks.findNear(marker, SAME_SPOT_KM),
    { enabled: marker !== null },
  );
  return {
    selectedMark: spotMarks ? spotMarks.find(({ id }) => id === marker.id) : marker,
    sameSpotMarks: spotMarks?.filter(({ id }) => id !== marker.id) ?? [],
    selectMarker,
  };
}
