import { keepPreviousData } from '@tanstack/react-query';

import { useReferenceQuery } from '../../context/queries';

/** Queries the ZoneStatus at `coordinates`. While a new fix is checked, `data` is the last one's. */
export default function useZoneStatus(coordinates) {
  return useReferenceQuery(
    ['zoneStatus', coordinates?.lat, coordinates?.lon],
    ({ zones }) => zones.getStatus(coordinates),
    { enabled: Boolean(coordinates), placeholderData: keepPreviousData, structuralSharing: false },
  );
}
