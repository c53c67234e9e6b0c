import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { applyPendingCommands } from '../sync/applyPendingCommands';
import { indexRecords, mergeRecords } from '../sync/records';
import { useObservable } from './useObservable';

const NO_RECORDS = indexRecords({});
const NO_LISTS = {};

/** The latest result of `getOwnRecords`, by the queue's array of commands. */
const ownRecordsCache = new WeakMap();

const ignoreChanges = () => () => {};

/** A screen that is out of view does not render for a change, such as each autosave above it. */
function useFocusedObservable(observable) {
  return useObservable(useIsFocused() ? observable : { ...observable, subscribe: ignoreChanges });
}

/** Returns the snapshot with the queue applied, computed once for all of the hooks that need it. */
function getOwnRecords(storedRecords, commands, session) {
  const cached = ownRecordsCache.get(commands);
  if (cached?.storedRecords === storedRecords && cached.session === session) return cached.records;
  const records = applyPendingCommands(storedRecords, commands, session);
  ownRecordsCache.set(commands, { storedRecords, session, records });
  return records;
}

export function useSnapshot() {
  return useFocusedObservable(useSession().runtime.snapshotStore.snapshot);
}

/**
 * Returns the agent's records as every screen should show them: the snapshot, then `fetchedLists`,
 * then the queue. The result may be shared, and must not be changed.
 * @param fetchedLists A memoized object with an array of records by resource name.
 */
export function useRecords(fetchedLists = NO_LISTS) {
  const session = useSession();
  const storedRecords = useSnapshot()?.records ?? NO_RECORDS;
  const commands = useFocusedObservable(session.runtime.queue.commands);
  return useMemo(() => {
    const hasFetchedRecords = Object.values(fetchedLists).some((list) => list.length > 0);
    return hasFetchedRecords
      ? applyPendingCommands(mergeRecords(storedRecords, fetchedLists), commands, session)
      : getOwnRecords(storedRecords, commands, session);
  }, [storedRecords, fetchedLists, commands, session]);
}
