import { useState } from 'react';

import useMarksAround from '../marks/useMarksAround';

const NO_MARKS = [];

/** Holds the selected marker and follows its record: an edit shows, and a deletion clears it. */
export default function useSelectedMark(initialMarker = null) {
  const [marker, selectMarker] = useState(initialMarker);
  const { data: marksAround } = useMarksAround(marker);
  const selectedMark = marksAround ? marksAround.find(({ id }) => id === marker.id) : marker;
  return { selectedMark, marksAround: marksAround ?? NO_MARKS, selectMarker };
}
