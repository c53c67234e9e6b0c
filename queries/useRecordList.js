import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { listPagedItems, listStoredItems } from './listItems';
import { useRecords, useSnapshot } from './useRecords';
import { OFFLINE_ERROR, useCanFetch, useIsOnline, useRefresh } from './useServerQuery';

const FIRST_PAGE_SIZE = 25;
// The server's maximum. A refetch requests the loaded pages one after another, so they must be few.
const LATER_PAGE_SIZE = 100;

/**
 * @typedef {object} ListDefinition
 * @property {string} name
 * @property {string[]} resources The resources that the list draws on.
 * @property {(api, parameters) => Promise<object>} fetchPage
 * @property {(items: object[]) => object} groupItems Returns the items by resource name.
 * @property {(filters, timeZone) => (record) => boolean} createMatcher The server's filter.
 * @property {(left, right) => number} compare The server's order.
 * @property {(filters) => boolean} [isServerOnly] Online, adds nothing to the server's pages.
 * @property {number} [firstPageSize]
 */

/** Returns the filters that are set, with a stable identity while their values stay the same. */
function useActiveFilters(filters) {
  const json = JSON.stringify(Object.entries(filters).filter(([, value]) => value));
  return useMemo(() => Object.fromEntries(JSON.parse(json)), [json]);
}

/** Returns the options of the infinite query that holds the server's pages of a list. */
export function createListQueryOptions(definition, api, parameters) {
  const { name, fetchPage, firstPageSize = FIRST_PAGE_SIZE } = definition;
  return {
    queryKey: [name, parameters],
    queryFn: ({ pageParam: cursor }) =>
      fetchPage(api, { ...parameters, cursor, limit: cursor ? LATER_PAGE_SIZE : firstPageSize }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/**
 * Reads a paged list. The agent's own list comes from the snapshot until the server answers, and
 * whenever it does not. Returns `{ listProps, totalCount, firstPage, isStored, records }`, where
 * `listProps` are props of `PagedList`.
 * @param {ListDefinition} definition
 * @param allFilters Query parameters, including `scope` and `agentId`. Empty ones are ignored.
 * @param [requestParameters] Sent to the server in place of the filters.
 */
export function useRecordList(definition, allFilters, requestParameters) {
  const { resources, groupItems, createMatcher, compare } = definition;
  const { firstPageSize = FIRST_PAGE_SIZE } = definition;
  const { agent, timeZone, runtime } = useSession();
  const filters = useActiveFilters(allFilters);
  const snapshot = useSnapshot();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    ...createListQueryOptions(definition, runtime.api, requestParameters ?? filters),
    enabled: useCanFetch(),
  });
  const onRefresh = useRefresh(query.refetch);

  const { data, hasNextPage, isFetchNextPageError } = query;
  const isServerOnly = isOnline && Boolean(definition.isServerOnly?.(filters));
  const hasFailed = query.isError && !isFetchNextPageError;
  const canUseSnapshot = snapshot !== null && filters.scope === 'me' && !isServerOnly;
  const isStored = canUseSnapshot && (!data || !isOnline || hasFailed);
  const isAwaitingServer = isOnline && !data && !hasFailed;
  const isSnapshotNewer = query.isStale && snapshot?.updatedAt > query.dataUpdatedAt;

  const pageItems = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const records = useRecords(
    useMemo(() => (isStored ? {} : groupItems(pageItems)), [isStored, groupItems, pageItems]),
  );

  const matchingItems = useMemo(() => {
    const matchesFilters = createMatcher(filters, timeZone);
    const agentId = filters.scope === 'me' ? agent.id : filters.agentId;
    const matches = (record) => (!agentId || record.agentId === agentId) && matchesFilters(record);
    const options = { records, resources, matches, compare };
    if (isStored) return listStoredItems(options);
    // A failed load must not look like a short list, unless it holds work that exists nowhere else.
    const canInsert = (record) =>
      !isServerOnly &&
      (data ? isSnapshotNewer || records.changedIds.has(record.id) : record.syncState);
    return listPagedItems({ ...options, pageItems, hasNextPage, canInsert });
  }, [
    agent.id,
    compare,
    createMatcher,
    data,
    filters,
    hasNextPage,
    isServerOnly,
    isSnapshotNewer,
    isStored,
    pageItems,
    records,
    resources,
    timeZone,
  ]);

  // The stored list is cut to one page meanwhile, so that the server's answer does not shorten it.
  const items = useMemo(
    () => (isAwaitingServer ? matchingItems.slice(0, firstPageSize) : matchingItems),
    [isAwaitingServer, matchingItems, firstPageSize],
  );

  function getTotalCount() {
    if (isStored) return isAwaitingServer ? undefined : items.length;
    return data && data.pages[0].totalCount + items.length - pageItems.length;
  }

  function getError() {
    if (isOnline) return query.error;
    return isStored || items.length > 0 ? null : OFFLINE_ERROR;
  }

  return {
    totalCount: getTotalCount(),
    firstPage: data?.pages[0],
    isStored,
    records,
    listProps: {
      items,
      isLoading: isAwaitingServer,
      error: getError(),
      onRefresh,
      hasNextPage: hasNextPage && isOnline && !isStored,
      isFetchingNextPage: query.isFetchingNextPage,
      isFetchNextPageError: isFetchNextPageError && isOnline,
      onLoadMore: () => query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage }),
    },
  };
}
