import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { SyncError } from '../sync/SyncError';
import { useRecords } from './useRecords';
import { useServerQuery } from './useServerQuery';

const NOT_FOUND_ERROR = new SyncError('not_found');

/** Returns the highest version of the record `id` in any cached list, or 0. */
function findListedVersion(queryClient, id) {
  return queryClient
    .getQueriesData({})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .reduce((version, item) => (item.id === id ? Math.max(version, item.version) : version), 0);
}

/**
 * Reads one record, from the phone at once and from the server when it answers. Returns `{ data,
 * isOwn, isLoading, error, refresh }`. `error` is set only without `data`; its code is `not_found`
 * for a record that is gone. Without an `id`, nothing is read.
 */
export function useRecordQuery({ resource, id, fetchRecord }) {
  const { agent } = useSession();
  const queryClient = useQueryClient();
  const queryKey = [resource, { id }];
  // The server may not have a record with unsent commands yet.
  const hasUnsentCommands = Boolean(useRecords()[resource].get(id)?.syncState);
  const query = useServerQuery({
    queryKey,
    fetchData: (api) => fetchRecord(api, id),
    enabled: Boolean(id) && !hasUnsentCommands,
  });
  const fetchedLists = useMemo(
    () => ({ [resource]: query.data ? [query.data] : [] }),
    [resource, query.data],
  );
  const record = useRecords(fetchedLists)[resource].get(id);

  const isGone = query.error?.code === 'not_found' && !hasUnsentCommands;
  // A list row cannot replace an older stored record, because it lacks fields such as `idNumber`.
  const listedVersion = useMemo(() => findListedVersion(queryClient, id), [queryClient, id]);
  const isOutdated = record?.version < listedVersion && query.isAwaitingFirstAnswer();
  const data = isGone || isOutdated ? undefined : record;
  const missingError = query.data && !record ? NOT_FOUND_ERROR : query.error;
  return {
    data,
    isOwn: data?.agentId === agent.id,
    isLoading: Boolean(id) && !data && !missingError,
    error: data || !id ? null : missingError,
    // Also refreshes the screen's other queries, such as the record's follow-ups.
    refresh: () =>
      Promise.all([
        hasUnsentCommands || query.refresh(),
        queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }),
      ]),
  };
}
