import { createMutex } from '../utils/mutex';
import {
  findCustomerId,
  isConflict,
  isEditable,
  isUnsent,
  listSendableCommands,
} from './commandList';
import { COMMAND_TYPES } from './commands';
import { createCommandStore } from './commandStore';
import { createVersionTracker } from './versionTracker';

/** Returns the unsent commands whose payload `input` takes over, instead of being appended. */
function findReplacedCommands(commands, input) {
  const { isFullState, isMergeable } = COMMAND_TYPES[input.type];
  const sameType = commands
    .filter(isUnsent)
    .filter(({ type, recordId }) => type === input.type && recordId === input.recordId);
  const failedIndex = sameType.findIndex(({ error }) => error);
  // Full-state commands behind a refused one would overwrite the correction with older values.
  if (failedIndex >= 0) return isFullState ? sameType.slice(failedIndex) : [sameType[failedIndex]];
  const last = sameType[sameType.length - 1];
  return isMergeable && last && !last.isAttempted ? [last] : [];
}

/** Returns the fields that give a new command its order: last, unless its type has `precedes`. */
function createOrderFields(commands, input) {
  const { precedes } = COMMAND_TYPES[input.type];
  const customerId = findCustomerId(commands, input);
  const serial = commands.reduce((max, command) => Math.max(max, command.serial), 0) + 1;
  const successor = commands.find(
    (other) => other.customerId === customerId && isEditable(other) && precedes?.(other, input),
  );
  return { customerId, serial, position: successor ? successor.position - 0.5 : serial };
}

/**
 * One agent's commands, and every change that can be made to them. A confirmed command stays, with
 * its `result`, until a stored snapshot includes it.
 */
export function createCommandQueue({ collection, createId, reportError }) {
  const store = createCommandStore({ collection, reportError });
  const { commands } = store;
  const runExclusive = createMutex();
  const { trackResult, resolveVersion } = createVersionTracker();
  const findCommand = (id) => commands.getValue().find((command) => command.id === id);
  /** Returns the commands that still exist, in queue order. */
  const findCommands = (ids) => commands.getValue().filter(({ id }) => ids.includes(id));
  const createAttemptFields = () => ({
    idempotencyKey: createId(),
    isAttempted: false,
    error: null,
  });

  function createCommand(input) {
    return {
      ...input,
      ...createAttemptFields(),
      ...createOrderFields(commands.getValue(), input),
      id: createId(),
      baseVersion: resolveVersion(input.recordId, input.baseVersion),
      savedAt: new Date().toISOString(),
      result: null,
    };
  }

  function replacePayload(command, input) {
    const { isFullState } = COMMAND_TYPES[input.type];
    return {
      ...command,
      ...createAttemptFields(),
      payload: input.payload,
      customerName: input.customerName,
      savedAt: new Date().toISOString(),
      // Editing on does not settle a conflict: the values still derive from the old version.
      baseVersion: isFullState
        ? command.baseVersion
        : resolveVersion(input.recordId, input.baseVersion),
      error: isFullState && isConflict(command.error) ? command.error : null,
    };
  }

  /** Saves last to first, so that a refused command blocks the others until all are stored. */
  async function saveCommands(changedCommands) {
    for (const command of [...changedCommands].reverse()) await store.save(command);
    return changedCommands[changedCommands.length - 1];
  }

  function saveAnswer(command) {
    trackResult(command);
    return store.saveAnswer(command);
  }

  /** Removes last to first, so that an interruption leaves no command without its predecessors. */
  function removeMatching(ids, predicate) {
    return runExclusive(() => {
      const matchingCommands = findCommands(ids).filter(predicate);
      return store.remove(matchingCommands.map(({ id }) => id).reverse());
    });
  }

  return {
    commands,
    findCommand,
    listReplayable: store.listReplayable,
    resolveVersion,

    async load() {
      await store.load();
      commands.getValue().forEach(trackResult);
    },

    /**
     * Resolves with the stored command. It replaces a refused command of the same type and record.
     * @param input The result of a command type's `create` function.
     * @param {boolean} [options.isHeld] Applies to an appended command only.
     */
    enqueue: (input, { isHeld = false } = {}) =>
      runExclusive(() => {
        const replaced = findReplacedCommands(commands.getValue(), input);
        if (replaced.length === 0) return store.save({ ...createCommand(input), isHeld });
        return saveCommands(replaced.map((command) => replacePayload(command, input)));
      }),

    /** Clears `isHeld`, so that the commands are shown and sent in the background. */
    release: (ids) =>
      runExclusive(() => {
        const heldCommands = findCommands(ids).filter(({ isHeld }) => isHeld);
        heldCommands.forEach((command) => store.publish({ ...command, isHeld: false }));
      }),

    /**
     * Fixes the request's key and body before its first attempt. Resolves with null if the command
     * is no longer the next one of its customer.
     */
    freeze: (id) =>
      runExclusive(() => {
        const command = listSendableCommands(commands.getValue()).find((next) => next.id === id);
        if (!command || command.isAttempted) return command ?? null;
        const baseVersion = resolveVersion(command.recordId, command.baseVersion);
        return store.save({ ...command, baseVersion, isAttempted: true });
      }),

    /** Records the answer to an attempt: `{ result }` or `{ error }`. */
    settle: (attemptedCommand, answer) =>
      runExclusive(async () => {
        const command = findCommand(attemptedCommand.id);
        if (command) await saveAnswer({ ...command, ...answer });
        // A command that was withdrawn in flight has taken effect all the same.
        else if (answer.result) await saveAnswer({ ...attemptedCommand, ...answer, isHeld: false });
      }),

    /** Records the result of a write that cannot be queued, so that every screen shows it. */
    addResult: (input, result) =>
      runExclusive(() => saveAnswer({ ...createCommand(input), result })),

    /** Queues refused or unattempted commands afresh, each merged with `getChanges(command)`. */
    rewrite: (ids, getChanges = () => ({})) =>
      runExclusive(() =>
        saveCommands(
          findCommands(ids)
            .filter(isEditable)
            .map((command) => ({ ...command, ...getChanges(command), ...createAttemptFields() })),
        ),
      ),

    /** Removes those of `ids` that are still unsent. */
    removeUnsent: (ids) => removeMatching(ids, isUnsent),

    /** Removes those of `ids` that cannot have taken effect: refused and unattempted ones. */
    removeEditable: (ids) => removeMatching(ids, isEditable),

    /**
     * Removes confirmed commands, except those whose versions an unsent command may need. The oldest
     * go first, so that an interruption leaves no result that a later one had superseded.
     */
    pruneConfirmed: (ids) =>
      runExclusive(() => {
        const busyCustomerIds = new Set(
          commands
            .getValue()
            .filter((command) => isUnsent(command) || command.isHeld)
            .map(({ customerId }) => customerId),
        );
        const isPrunable = ({ customerId }) => !busyCustomerIds.has(customerId);
        return store.remove(
          findCommands(ids)
            .filter(isPrunable)
            .map(({ id }) => id),
        );
      }),
  };
}
