import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '../context/SessionContext';
import { requireConnection } from '../sync/actions';
import { isUnsent, listDependents, listUnsentCommands } from '../sync/commandList';
import {
  detachDraft,
  discardCommand,
  loadConflict,
  resolveConflict,
  resubmitDraft,
} from '../sync/conflicts';
import { useObservable } from './useObservable';
import { useIsOnline } from './useServerQuery';

export { canDetachDraft, hasFieldConflict } from '../sync/conflicts';

function isUnsentAndReleased(command) {
  return isUnsent(command) && !command.isHeld;
}

/** Returns `{ isOnline, unsentCount, refusedCount, updatedAt }`; `updatedAt` is the snapshot's. */
export function useSyncStatus() {
  const { queue, snapshotStore } = useRuntime();
  return {
    isOnline: useIsOnline(),
    unsentCount: useObservable(
      queue.commands,
      (commands) => commands.filter(isUnsentAndReleased).length,
    ),
    refusedCount: useObservable(
      queue.commands,
      (commands) => commands.filter(isUnsentAndReleased).filter(({ error }) => error).length,
    ),
    updatedAt: useObservable(snapshotStore.snapshot, (snapshot) => snapshot?.updatedAt),
  };
}

/** Returns the unsent commands in order, each `queued`, `in_flight`, `failed` or `blocked`. */
export function useUnsentCommands() {
  const { queue, sender } = useRuntime();
  const commands = useObservable(queue.commands);
  const inFlight = useObservable(sender.inFlight);
  return useMemo(
    () =>
      listUnsentCommands(commands)
        .filter(isUnsentAndReleased)
        .map((command) =>
          inFlight.get(command.customerId) === command.id
            ? { ...command, state: 'in_flight' }
            : command,
        ),
    [commands, inFlight],
  );
}

/** Returns the record's first saved command that the server refused, or null. */
export function useRefusedCommand(recordId) {
  return useObservable(
    useRuntime().queue.commands,
    (commands) =>
      commands.find(
        (command) => command.recordId === recordId && command.error && !command.isHeld,
      ) ?? null,
  );
}

/** The query of `loadConflict`, fetched afresh each time that it is shown. */
export function useConflictQuery(command) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['conflict', { idempotencyKey: command.idempotencyKey }],
    queryFn: () => loadConflict(runtime, command),
    gcTime: 0,
    // The choices must not change while the agent is making them.
    staleTime: 'static',
  });
}

/** Each action takes a command; see `sync/conflicts.js`. */
export function useCommandActions() {
  const runtime = useRuntime();
  const { queue, sender } = runtime;

  async function sendNow() {
    await requireConnection(runtime);
    sender.sendNow();
  }

  return {
    sendNow,
    async retry(command) {
      await queue.rewrite([command.id]);
      await sendNow();
    },
    listDependents: (command) => listDependents(queue.commands.getValue(), command),
    discard: (command) => discardCommand(runtime, command),
    resolveConflict: (...args) => resolveConflict(runtime, ...args),
    detachDraft: (command) => detachDraft(runtime, command),
    resubmitDraft: (command, leadAction) => resubmitDraft(runtime, command, leadAction),
  };
}
