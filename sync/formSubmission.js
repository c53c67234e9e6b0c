import { COMMAND_TYPES } from './commands';

/**
 * The commands of one open form. They are held, neither shown nor sent in the background, until
 * the server confirms them or the agent chooses "Save on this phone".
 */
export function createFormSubmission({ queue, sender, connection }) {
  let commandIds = [];
  let lastInputJson = null;

  async function releaseCommands() {
    await queue.release(commandIds);
    commandIds = [];
    lastInputJson = null;
  }

  /** Withdraws what this form added. Work that the agent had saved before stays. */
  async function cancel() {
    const ids = commandIds;
    commandIds = [];
    lastInputJson = null;
    await queue.removeUnsent(ids.filter((id) => queue.findCommand(id)?.isHeld));
    await queue.release(ids);
  }

  function getLastCommand() {
    return queue.findCommand(commandIds[commandIds.length - 1]);
  }

  /** Unchanged input continues the same command, so that a lost response cannot cause a repeat. */
  async function enqueueOnce(input) {
    const inputJson = JSON.stringify(input);
    const lastCommand = getLastCommand();
    if (inputJson === lastInputJson && lastCommand && !lastCommand.error) return lastCommand;
    // An earlier attempt may have arrived. New values follow it; any other action replaces it.
    if (!COMMAND_TYPES[input.type].isFullState) await cancel();
    const command = await queue.enqueue(input, { isHeld: true });
    commandIds = [...commandIds.filter((id) => id !== command.id), command.id];
    lastInputJson = inputJson;
    return command;
  }

  return {
    cancel,

    /** Returns the form's command that the server refused, or null. */
    findRefusedCommand: () =>
      commandIds.map(queue.findCommand).find((command) => command?.error) ?? null,

    /** Resolves with the server's result, or rejects with the cause and keeps the command. */
    async send(input) {
      const command = await enqueueOnce(input);
      await connection.checkNow();
      const result = await sender.waitForAttempt(command);
      await releaseCommands();
      return result;
    },

    async saveOnPhone(input) {
      await enqueueOnce(input);
      await releaseCommands();
    },
  };
}
