import { keepPreviousData } from '@tanstack/react-query';

import { useLogQuery } from '../../context/queries';
import { getPrefetchBounds } from '../../domain/map/projection';

/** Queries the markers of the user's marks in and around `viewport`, of `kinds` or of every kind. */
export default function useViewportMarkers(viewport, kinds) {
  const bounds = viewport && getPrefetchBounds(viewport.bounds);
  return useLogQuery(
    ['markers', bounds, kinds],
    ({ marks }) => marks.findMarkers(bounds, { kinds }),
    {
      enabled: bounds !== null,
      placeholderData: keepPreviousData,
    },
  );
}
