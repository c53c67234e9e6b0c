import { createObservable } from '../utils/observable';
import { compareCommands, isUnsent } from './commandList';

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

/**
 * Keeps `commands` in step with storage, one stored item for each command. A change is stored before
 * it is visible in `commands`. The caller runs one write at a time.
 */
export function createCommandStore({ collection, reportError }) {
  const commands = createObservable([]);
  /** Commands with an answer that could not be stored, by id. */
  const unstoredAnswers = new Map();

  async function readCommand(id) {
    try {
      return await collection.read(id);
    } catch (error) {
      reportError(error);
      return createUnreadableCommand(id);
    }
  }

  /** Answers go first: a replay is valid only while no later command has reached the server. */
  async function writeCommand(command) {
    const writes = new Map(unstoredAnswers).set(command.id, command);
    for (const [id, value] of writes) {
      await collection.write(id, { ...value, isHeld: undefined });
      unstoredAnswers.delete(id);
    }
  }

  function publish(command) {
    const others = commands.getValue().filter(({ id }) => id !== command.id);
    commands.setValue([...others, command].sort(compareCommands));
  }

  return {
    commands,

    /** Shows a change that needs no storing. */
    publish,

    /** Returns the commands that may still be sent, now or after a restart. */
    listReplayable: () =>
      commands.getValue().filter((command) => isUnsent(command) || unstoredAnswers.has(command.id)),

    async load() {
      const storedCommands = await Promise.all((await collection.listNames()).map(readCommand));
      commands.setValue(storedCommands.filter(Boolean).sort(compareCommands));
    },

    async save(command) {
      await writeCommand(command);
      publish(command);
      return command;
    },

    /** Publishes the answer even if storing it fails; a restart then replays the request. */
    async saveAnswer(command) {
      try {
        await writeCommand(command);
      } catch (error) {
        reportError(error);
        unstoredAnswers.set(command.id, command);
      }
      publish(command);
    },

    /** Removes in the order of `ids`, and stops at the first failure. */
    async remove(ids) {
      const removedIds = new Set();
      try {
        for (const id of ids) {
          await collection.remove(id);
          unstoredAnswers.delete(id);
          removedIds.add(id);
        }
      } finally {
        if (removedIds.size > 0) {
          commands.setValue(commands.getValue().filter(({ id }) => !removedIds.has(id)));
        }
      }
    },
  };
}
