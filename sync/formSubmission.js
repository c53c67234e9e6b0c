import { createMutex } from '../utils/mutex';
import { COMMAND_TYPES } from './commands';

/**
 * The commands of one open form. They are held, neither shown nor sent in the background, until
 * the server confirms them or the agent chooses "Save on this phone".
 */
export function createFormSubmission({ queue, sender, connection }) {
  // A second tap, or closing the form, must see the command that is still being stored.
  const runExclusive = createMutex();
  let commandIds = [];
  let lastContent = null;

  async function releaseCommands() {
    await queue.release(commandIds);
    commandIds = [];
    lastContent = null;
  }

  async function withdrawCommands() {
    try {
      await queue.removeUnsent(commandIds.filter((id) => queue.findCommand(id)?.isHeld));
    } finally {
      // A command that stayed held would block its customer without being shown.
      await releaseCommands();
    }
  }

  /** Unchanged input continues the same command, so that a lost response cannot cause a repeat. */
  async function enqueueOnce(input) {
    // Without `baseVersion`, which the attempt with the lost response may itself have raised.
    const content = JSON.stringify([input.type, input.recordId, input.payload]);
    const lastCommand = queue.findCommand(commandIds[commandIds.length - 1]);
    if (content === lastContent && lastCommand && !lastCommand.error) return lastCommand;
    // An earlier attempt may have arrived. New values follow it; any other action replaces it.
    if (!COMMAND_TYPES[input.type].isFullState) await withdrawCommands();
    const command = await queue.enqueue(input, { isHeld: true });
    commandIds = [...commandIds.filter((id) => id !== command.id), command.id];
    lastContent = content;
    return command;
  }

  return {
    /** Withdraws what this form added. Work that the agent had saved before stays. */
    cancel: () => runExclusive(withdrawCommands),

    /** Returns the form's command that the server refused, or null. */
    findRefusedCommand: () =>
      commandIds.map(queue.findCommand).find((command) => command?.error) ?? null,

    /** Resolves with the server's result, or rejects with the cause and keeps the command. */
    async send(input) {
      const command = await runExclusive(() => enqueueOnce(input));
      await connection.checkNow();
      const result = await sender.waitForAttempt(command);
      await runExclusive(releaseCommands);
      return result;
    },

    saveOnPhone: (input) =>
      runExclusive(async () => {
        await enqueueOnce(input);
        await releaseCommands();
      }),
  };
}
