import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { applyPendingCommands } from '../sync/applyPendingCommands';
import { indexRecords, mergeRecords } from '../sync/records';
import { useObservable } from './useObservable';

const NO_RECORDS = indexRecords({});
const NO_LISTS = {};

export function useSnapshot() {
  return useObservable(useSession().runtime.snapshotStore.snapshot);
}

/**
 * Returns the agent's records as every screen should show them: the snapshot, then `fetchedLists`,
 * then the queue.
 * @param fetchedLists A memoized object with an array of records by resource name.
 */
export function useRecords(fetchedLists = NO_LISTS) {
  const { agent, branch, runtime } = useSession();
  const storedRecords = useSnapshot()?.records ?? NO_RECORDS;
  const commands = useObservable(runtime.queue.commands);
  return useMemo(
    () =>
      applyPendingCommands(mergeRecords(storedRecords, fetchedLists), commands, { agent, branch }),
    [storedRecords, fetchedLists, commands, agent, branch],
  );
}
