import { ApiError, isRefusal } from '../api/ApiError';
import { getBackoffDelayMs } from '../api/backoff';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { createObservable } from '../utils/observable';
import { isUnsent, listSendableCommands } from './commandList';
import { COMMAND_TYPES } from './commands';
import { SyncError } from './SyncError';

const MAX_CONCURRENT_REQUESTS = 3;

/**
 * Sends the queue's commands: one at a time for each customer, and several customers at once.
 * @param options.sendContext `{ api, photoStore }`, passed to each command type's `send`.
 * @param options.onAnswer Called with the command after the server has confirmed or refused it.
 */
export function createCommandSender({ queue, connection, sendContext, onAnswer, reportError }) {
  /** Command id by customer id. */
  const inFlight = createObservable(new Map());
  /** `{ failureCount, error, timer }` by command id. `timer` is null once a retry is due. */
  const retries = new Map();
  const awaitedCommands = new Set();
  let isRunning = false;

  function setInFlight(customerId, commandId) {
    const commandIds = new Map(inFlight.getValue());
    if (commandId) commandIds.set(customerId, commandId);
    else commandIds.delete(customerId);
    inFlight.setValue(commandIds);
  }

  function scheduleRetry(id, error) {
    const retry = { failureCount: (retries.get(id)?.failureCount ?? 0) + 1, error };
    retry.timer = setTimeout(() => {
      retry.timer = null;
      sendDueCommands();
    }, getBackoffDelayMs(retry.failureCount));
    retries.set(id, retry);
  }

  function cancelRetryTimers() {
    for (const retry of retries.values()) {
      clearTimeout(retry.timer);
      retry.timer = null;
    }
  }

  /** Resolves with `{ result }` or `{ error }`, and rejects when the attempt should be repeated. */
  async function requestAnswer(command) {
    try {
      return { result: await COMMAND_TYPES[command.type].send(command, sendContext) };
    } catch (error) {
      if (!isRefusal(error) && error.code !== 'photo_unreadable') throw error;
      const { code, status, fieldErrors, existing } = error;
      return { error: { code, status, fieldErrors, existing } };
    }
  }

  async function attemptCommand({ id, customerId }) {
    setInFlight(customerId, id);
    try {
      const command = await queue.freeze(id);
      if (!command || !isRunning) return;
      const answer = await requestAnswer(command);
      // After sign-out nothing is stored; the same key fetches this answer again later.
      if (!isRunning) return;
      await queue.settle(command, answer);
      retries.delete(id);
      onAnswer({ ...command, ...answer });
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      if (isRunning) scheduleRetry(id, error);
    } finally {
      setInFlight(customerId, null);
      sendDueCommands();
    }
  }

  function isDue({ id, customerId, isHeld }) {
    if (inFlight.getValue().has(customerId) || retries.get(id)?.timer) return false;
    const isAwaited = [...awaitedCommands].some((command) => command.customerId === customerId);
    return isAwaited || (!isHeld && inFlight.getValue().size < MAX_CONCURRENT_REQUESTS);
  }

  function sendDueCommands() {
    if (!isRunning || !connection.isOnline.getValue()) return;
    for (const command of listSendableCommands(queue.commands.getValue())) {
      if (isDue(command)) attemptCommand(command);
    }
  }

  /** Sends without waiting for pending backoff delays. */
  function sendNow() {
    cancelRetryTimers();
    sendDueCommands();
  }

  /** Returns `{ result }` or `{ error }`, or null while the attempt is still to come. */
  function getAttemptOutcome({ id, customerId }) {
    const command = queue.findCommand(id);
    if (!command) return { error: new SyncError('not_found') };
    if (command.result) return { result: command.result };
    if (command.error) return { error: new ApiError(command.error) };
    const first = queue.commands
      .getValue()
      .find((other) => other.customerId === customerId && isUnsent(other));
    if (first.error) return { error: new SyncError('blocked_by_earlier_change') };
    if (retries.get(first.id)?.timer) return { error: retries.get(first.id).error };
    return connection.isOnline.getValue() ? null : { error: new SyncError('offline') };
  }

  /** Sends `command` after its predecessors. Resolves with its result, or rejects with the cause. */
  function waitForAttempt(command) {
    return new Promise((resolve, reject) => {
      const unsubscribers = [queue.commands, inFlight, connection.isOnline].map((observable) =>
        observable.subscribe(checkOutcome),
      );
      const timer = setTimeout(
        () => finish({ error: new SyncError('timeout') }),
        REQUEST_TIMEOUT_MS,
      );

      function finish({ result, error }) {
        clearTimeout(timer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        awaitedCommands.delete(command);
        if (error) reject(error);
        else resolve(result);
      }

      function checkOutcome() {
        const outcome = isRunning
          ? getAttemptOutcome(command)
          : { error: new SyncError('unauthenticated') };
        if (outcome) finish(outcome);
      }

      awaitedCommands.add(command);
      sendNow();
      checkOutcome();
    });
  }

  /** Returns a function that stops the sender. */
  function start() {
    isRunning = true;
    const unsubscribers = [queue.commands, connection.isOnline].map((observable) =>
      observable.subscribe(sendDueCommands),
    );
    sendDueCommands();
    return () => {
      isRunning = false;
      cancelRetryTimers();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      inFlight.setValue(new Map());
    };
  }

  return { inFlight, sendNow, waitForAttempt, start };
}
