import debounce from 'lodash.debounce';

const BURST_GAP_MS = 300;
const BURST_MAX_WAIT_MS = 2000;

async function refetchQueries(queryClient, predicate) {
  // A request in flight may predate the change, but cancelling it could starve a slow link.
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ predicate, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ predicate }, options);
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
      refetchQueries(queryClient, ({ queryKey }) => includesOwn || queryKey[1]?.scope !== 'me');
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
