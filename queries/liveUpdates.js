import debounce from 'lodash.debounce';

const BURST_GAP_MS = 300;
const BURST_MAX_WAIT_MS = 2000;
const MAX_LIVE_PAGE_COUNT = 3;

/** @param {boolean} includesOwn False when only colleagues' records have changed. */
async function refetchQueries(queryClient, includesOwn) {
  const isChanged = ({ queryKey }) => includesOwn || queryKey[1]?.scope !== 'me';
  // A busy branch would keep a long list reloading, page after page, for as long as it is open.
  const isDeferred = ({ state }) => !includesOwn && state.data?.pages?.length > MAX_LIVE_PAGE_COUNT;
  const predicate = (query) => isChanged(query) && !isDeferred(query);

  // A request in flight may predate the change, but cancelling it could starve a slow link.
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ predicate, fetchStatus: 'fetching' }, options);
  queryClient.invalidateQueries({ predicate: isChanged, refetchType: 'none' });
  await queryClient.refetchQueries({ predicate, type: 'active' }, options);
}

/**
 * Marks queries stale when server data changes. Only the focused screen's queries are active, so
 * only they are refetched at once. Returns a function that unsubscribes.
 */
export function subscribeToChanges({ lastChange }, queryClient) {
  let hasOwnChange = false;

  const refetchChanged = debounce(
    () => {
      const includesOwn = hasOwnChange;
      hasOwnChange = false;
      refetchQueries(queryClient, includesOwn);
    },
    BURST_GAP_MS,
    { leading: true, maxWait: BURST_MAX_WAIT_MS },
  );

  const unsubscribe = lastChange.subscribe(({ isOwn }) => {
    hasOwnChange ||= isOwn;
    refetchChanged();
  });
  return () => {
    unsubscribe();
    refetchChanged.cancel();
  };
}
