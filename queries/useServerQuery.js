import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../context/SessionContext';
import { SyncError } from '../sync/SyncError';
import { useObservable } from './useObservable';

export const OFFLINE_ERROR = new SyncError('offline');

export function useIsOnline() {
  return useObservable(useRuntime().connection.isOnline);
}

/** Screens that are out of view, and phones that are offline, send no requests. */
export function useCanFetch() {
  const isFocused = useIsFocused();
  return useIsOnline() && isFocused;
}

/** Returns the handler of Retry and pull to refresh, which first looks for a lost connection. */
export function useRefresh(refetch) {
  const { connection } = useRuntime();
  return async function refresh() {
    if (await connection.checkNow()) await refetch({ cancelRefetch: false });
  };
}

/**
 * Reads data that the queue does not affect. Returns `{ data, updatedAt, isLoading, error,
 * refresh }`. `error` may accompany older `data`; being offline is an error only without data.
 * @param options Those of `useQuery`, with `fetchData(api)` in place of `queryFn`. A `queryKey` is
 *   `[name, parameters]`.
 */
export function useServerQuery({ fetchData, enabled = true, ...options }) {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const canFetch = useCanFetch();
  const query = useQuery({
    ...options,
    queryFn: () => fetchData(api),
    enabled: enabled && canFetch,
  });
  const refresh = useRefresh(query.refetch);

  const hasData = query.data !== undefined;
  const offlineError = hasData ? null : OFFLINE_ERROR;
  const error = isOnline ? query.error : offlineError;
  return {
    data: query.data,
    updatedAt: query.dataUpdatedAt,
    isLoading: !hasData && !error,
    error,
    refresh,
    // A function, because reading these two makes the component render at each background refetch.
    isAwaitingFirstAnswer: () => query.isFetching && !query.isFetchedAfterMount,
  };
}
