import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';

import { useRegionCode, useServices } from './AppContext';

/** False in a hidden tab, whose log queries keep their results and reload when it is shown. */
export const QueriesEnabledContext = createContext(true);

/** Creates the query cache. Queries read the phone's databases, so they run with no network. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reloads the queries under `queryKey` after their data has changed. */
export async function reloadQueries(queryClient, queryKey) {
  const firstLoads = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  // Invalidation does not restart a first load, which may have read the data before the change.
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

function useLogQueryOptions(key, { enabled = true, ...options } = {}) {
  const areQueriesEnabled = useContext(QueriesEnabledContext);
  return { queryKey: ['log', ...key], enabled: enabled && areQueriesEnabled, ...options };
}

/** Runs `load(services)`, and again after every change to the log. `load` may return null. */
export function useLogQuery(key, load, options) {
  const services = useServices();
  return useQuery({ queryFn: () => load(services), ...useLogQueryOptions(key, options) });
}

/**
 * Pages through `loadPage(services, offset)`, which returns `{ items, nextOffset }`.
 * The result is the query with `items` and `loadMore` added.
 */
export function usePagedLogQuery(key, loadPage, options) {
  const services = useServices();
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => loadPage(services, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    ...useLogQueryOptions(key, options),
  });
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const loadMore = () => hasNextPage && !isFetching && fetchNextPage();
  return { data, error, isPending, hasNextPage, refetch, items, loadMore };
}

/** Runs `load(services)`, and again after any reference data is replaced. */
export function useReferenceQuery(key, load, options) {
  const services = useServices();
  return useQuery({ queryKey: ['reference', ...key], queryFn: () => load(services), ...options });
}

/** Queries every record of a small reference type for the user's region. */
export function useReferenceRecords(type) {
  const regionCode = useRegionCode();
  return useReferenceQuery([type, regionCode], ({ reference }) =>
    reference.getAll(type, regionCode),
  );
}
