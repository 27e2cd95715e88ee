import { useQuery } from '@tanstack/react-query';

import { useIsOnline, usePlatform, useRegionCode, useServices } from './AppContext';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Downloads the region's reference data at launch, when the region changes, and on reconnect or
 * foreground if the last attempt failed or is an hour old. `data` tells whether it all arrived.
 */
export function useReferenceRefresh() {
  const { reference } = useServices();
  const { serverUrl } = usePlatform();
  const regionCode = useRegionCode();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['referenceRefresh', regionCode],
    queryFn: () => reference.refresh(regionCode),
    enabled: isOnline && Boolean(serverUrl) && regionCode !== null,
    staleTime: (query) => (query.state.data ? REFRESH_INTERVAL_MS : 0),
    refetchOnWindowFocus: true,
  });
}
