import { compareCommands, findCustomerId, isConflict, isUnsent } from './commandList';
import { COMMAND_TYPES } from './commands';
import { createMutex } from './mutex';
import { createObservable } from './observable';
import { createVersionTracker } from './versionTracker';

/** Stands for a stored command that cannot be read, so that the agent sees it and can discard it. */
function createUnreadableCommand(id) {
  const identity = { id, recordId: id, customerId: id, parentId: null, position: 0, serial: 0 };
  return {
    ...identity,
    type: 'unreadable',
    payload: {},
    error: { code: 'unreadable' },
    result: null,
  };
}

/** Returns the unsent commands whose payload `input` takes over, instead of being appended. */
function findReplacedCommands(commands, input) {
  const { isFullState, isMergeable } = COMMAND_TYPES[input.type];
  const forRecord = commands.filter(
    (command) => isUnsent(command) && command.recordId === input.recordId,
  );
  const sameType = forRecord.filter(({ type }) => type === input.type);
  const failedIndex = sameType.findIndex(({ error }) => error);
  // Full-state commands behind a refused one would overwrite the correction with older values.
  if (failedIndex >= 0) return isFullState ? sameType.slice(failedIndex) : [sameType[failedIndex]];
  const last = sameType[sameType.length - 1];
  return isMergeable && last && !last.isAttempted ? [last] : [];
}

/**
 * One agent's persisted commands, one stored item each. A change is stored before it is visible in
 * `commands`. A confirmed command stays, with its `result`, until a stored snapshot includes it.
 */
export function createCommandQueue({ collection, createId, reportError }) {
  const commands = createObservable([]);
  const runExclusive = createMutex();
  const { trackResult, resolveVersion } = createVersionTracker();
  const findCommand = (id) => commands.getValue().find((command) => command.id === id);
  const createAttemptFields = () => ({
    idempotencyKey: createId(),
    isAttempted: false,
    error: null,
  });

  function publishCommand(command) {
    const others = commands.getValue().filter(({ id }) => id !== command.id);
    commands.setValue([...others, command].sort(compareCommands));
  }

  function storeCommand(command) {
    return collection.write(command.id, { ...command, isHeld: undefined });
  }

  async function saveCommand(command) {
    await storeCommand(command);
    publishCommand(command);
    return command;
  }

  /** Saves last to first, so that a refused command blocks the others until all are stored. */
  async function saveCommands(changedCommands) {
    for (const command of [...changedCommands].reverse()) await saveCommand(command);
    return changedCommands[changedCommands.length - 1];
  }

  async function removeCommands(ids) {
    const removedIds = new Set();
    try {
      for (const id of [...ids].reverse()) {
        await collection.remove(id);
        removedIds.add(id);
      }
    } finally {
      if (removedIds.size > 0) {
        commands.setValue(commands.getValue().filter(({ id }) => !removedIds.has(id)));
      }
    }
  }

  function createCommand(input) {
    const allCommands = commands.getValue();
    const serial = allCommands.reduce((max, command) => Math.max(max, command.serial), 0) + 1;
    const { precedesType } = COMMAND_TYPES[input.type];
    const successor = allCommands.find(
      (command) =>
        command.type === precedesType &&
        command.recordId === input.recordId &&
        isUnsent(command) &&
        (command.error || !command.isAttempted),
    );
    return {
      ...input,
      ...createAttemptFields(),
      id: createId(),
      baseVersion: resolveVersion(input.recordId, input.baseVersion),
      customerId: findCustomerId(allCommands, input),
      position: successor ? successor.position - 0.5 : serial,
      serial,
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

  /** The server's answer is a fact even if storing it fails; a restart then replays the request. */
  async function saveAnswer(command) {
    trackResult(command);
    await storeCommand(command).catch(reportError);
    publishCommand(command);
  }

  async function readCommand(id) {
    try {
      return await collection.read(id);
    } catch (error) {
      reportError(error);
      return createUnreadableCommand(id);
    }
  }

  return {
    commands,
    findCommand,
    resolveVersion,

    async load() {
      const storedCommands = await Promise.all((await collection.listNames()).map(readCommand));
      storedCommands.forEach(trackResult);
      commands.setValue(storedCommands.sort(compareCommands));
    },

    /**
     * Resolves with the stored command. It replaces a refused command of the same type and record.
     * @param input The result of a command type's `create` function.
     * @param {boolean} [options.isHeld] Applies to an appended command only.
     */
    enqueue: (input, { isHeld = false } = {}) =>
      runExclusive(() => {
        const replaced = findReplacedCommands(commands.getValue(), input);
        if (replaced.length === 0) return saveCommand({ ...createCommand(input), isHeld });
        return saveCommands(replaced.map((command) => replacePayload(command, input)));
      }),

    /** Hands held commands over to the background. */
    release: (ids) =>
      runExclusive(() => {
        const heldCommands = ids.map(findCommand).filter((command) => command?.isHeld);
        heldCommands.forEach((command) => publishCommand({ ...command, isHeld: false }));
      }),

    /** Fixes the request's version before its first attempt. Resolves with null if it is gone. */
    freeze: (id) =>
      runExclusive(() => {
        const command = findCommand(id);
        if (!command || command.isAttempted) return command ?? null;
        const baseVersion = resolveVersion(command.recordId, command.baseVersion);
        return saveCommand({ ...command, baseVersion, isAttempted: true });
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
          ids
            .map(findCommand)
            .filter((command) => command && (command.error || !command.isAttempted))
            .map((command) => ({ ...command, ...getChanges(command), ...createAttemptFields() })),
        ),
      ),

    /** Removes those of `ids` that are still unsent. */
    removeUnsent: (ids) =>
      runExclusive(() => removeCommands(ids.filter((id) => findCommand(id)?.result === null))),

    /** Removes confirmed commands, except those whose versions an unsent command may need. */
    pruneConfirmed: (ids) =>
      runExclusive(() => {
        const busyCustomerIds = new Set(
          commands
            .getValue()
            .filter((command) => isUnsent(command) || command.isHeld)
            .map(({ customerId }) => customerId),
        );
        const isPrunable = (command) => command && !busyCustomerIds.has(command.customerId);
        return removeCommands(ids.filter((id) => isPrunable(findCommand(id))));
      }),
  };
}
