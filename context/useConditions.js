import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPlaceKey } from '../domain/forecast';
import { getDistanceKm } from '../domain/geo';
import { SNAPSHOT_TTL_MS } from '../services/conditions/conditionsService';
import { useIsOnline, usePlatform, useServices } from './AppContext';
import { reloadQueries, useReferenceQuery } from './queries';

// A third of the lifetime, so that an expired snapshot or a failed download is soon replaced.
const POLL_INTERVAL_MS = SNAPSHOT_TTL_MS / 3;
const SAME_PLACE_RADIUS_KM = 1;

/** Query options that keep the result for an adjacent position on screen while a boat moves. */
function createMovementOptions(coordinates) {
  return {
    meta: coordinates,
    placeholderData: (data, query) =>
      query && getDistanceKm(query.meta, coordinates) < SAME_PLACE_RADIUS_KM ? data : undefined,
  };
}

/** Runs `download` now, and again on reconnect, on foreground and periodically, while online. */
function useRepeatedDownload(key, download) {
  const isOnline = useIsOnline();
  const { serverUrl } = usePlatform();
  return useQuery({
    queryKey: ['conditionsDownload', ...key],
    queryFn: async () => (await download()) ?? true,
    enabled: isOnline && Boolean(serverUrl),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: true,
  });
}

/** Keeps recently viewed places up to date, and the queries below in step with their services. */
export function useConditionsRefresh() {
  const { conditions, tides } = useServices();
  const queryClient = useQueryClient();
  useRepeatedDownload(['recentViews'], conditions.refreshRecentViews);

  useEffect(
    () => conditions.subscribe(() => reloadQueries(queryClient, ['conditions'])),
    [conditions, queryClient],
  );
  useEffect(
    () => tides.subscribe(() => reloadQueries(queryClient, ['reference', 'tides'])),
    [tides, queryClient],
  );
}

/**
 * Returns the stored snapshot for `coordinates`, and downloads a new one when it has expired.
 * `status` tells why data may be missing or old.
 * @returns {{ snapshot: object | null, status: 'loading' | 'offline' | 'failed' | 'ready',
 *   retry: () => void }}
 */
export function useConditions({ lat, lon }) {
  const { conditions } = useServices();
  const isOnline = useIsOnline();
  const stored = useQuery({
    queryKey: ['conditions', lat, lon],
    queryFn: () => conditions.getSnapshot({ lat, lon }),
    ...createMovementOptions({ lat, lon }),
  });
  const download = useRepeatedDownload([getPlaceKey({ lat, lon })], () =>
    conditions.refreshIfExpired({ lat, lon }),
  );

  function getStatus() {
    if (stored.isPending || (stored.isFetching && !stored.data)) return 'loading';
    if (!isOnline) return 'offline';
    if (download.isLoading) return 'loading';
    // A snapshot stored after the failure, as by a pull to refresh, supersedes it.
    const isSuperseded = Date.parse(stored.data?.fetchedAt) > download.errorUpdatedAt;
    return (download.isError && !isSuperseded) || stored.isError ? 'failed' : 'ready';
  }

  return { snapshot: stored.data ?? null, status: getStatus(), retry: download.refetch };
}

/** Queries the tide station of `coordinates`. `data` is null if there is none within 100 km. */
export function useTideStation({ lat, lon }) {
  return useReferenceQuery(
    ['tides', 'station', lat, lon],
    ({ tides }) => tides.findStation({ lat, lon }),
    createMovementOptions({ lat, lon }),
  );
}
