// What the agent can do about a command that the server refused.
import { STEPS } from '@swagat/rules';

import { isConflict, listDependents, listUnsentForRecord } from './commandList';
import { COMMAND_TYPES } from './commands';

const CUSTOMER_PREFIX = 'customer.';

/** True when `command` carries the same kind of values as `refusedCommand`, for the same record. */
function sharesValues(command, refusedCommand) {
  return (
    command.recordId === refusedCommand.recordId &&
    COMMAND_TYPES[command.type].pickValues === COMMAND_TYPES[refusedCommand.type].pickValues
  );
}

function getLatestValues(queue, refusedCommand) {
  const saves = listUnsentForRecord(queue.commands.getValue(), refusedCommand.recordId).filter(
    (command) => COMMAND_TYPES[command.type].isFullState && sharesValues(command, refusedCommand),
  );
  return (saves.pop() ?? refusedCommand).payload.values;
}

/** Returns `[path, value]` pairs. The customer's fields are compared one by one. */
function listFields({ customer = {}, ...values }) {
  const customerFields = Object.entries(customer).map(([field, value]) => [
    CUSTOMER_PREFIX + field,
    value,
  ]);
  return [...customerFields, ...Object.entries(values)];
}

function serializeField(value) {
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
}

/** True when the agent can settle the refusal by choosing between two sets of values. */
export function hasFieldConflict({ type, error }) {
  const isLinkedToAccount = error?.existing?.type === 'account';
  return isConflict(error) && !isLinkedToAccount && Boolean(COMMAND_TYPES[type].pickValues);
}

/** Resolves with `{ record, ownValues, differences }`, each difference `{ path, mine, theirs }`. */
export async function loadConflict({ api, queue }, command) {
  const { fetchRecord, pickValues } = COMMAND_TYPES[command.type];
  const record = await fetchRecord(api, command.error.existing?.id ?? command.recordId);
  const ownValues = getLatestValues(queue, command);
  const theirFields = new Map(listFields(pickValues(record)));
  const differences = listFields(ownValues)
    .map(([path, mine]) => ({ path, mine, theirs: theirFields.get(path) }))
    .filter(({ mine, theirs }) => serializeField(mine) !== serializeField(theirs));
  return { record, ownValues, differences };
}

/** Points the record's unsent commands at `target`, `{ id, leadId, version }`, with `values`. */
async function rebaseCommands(queue, refusedCommand, target, values) {
  const ids = listUnsentForRecord(queue.commands.getValue(), refusedCommand.recordId).map(
    ({ id }) => id,
  );
  if (refusedCommand.type === 'submitDraft') {
    // Submit sends no values, so they are saved first. Held, the save cannot be sent too early.
    const draft = { id: refusedCommand.recordId, leadId: refusedCommand.parentId, version: 0 };
    const input = COMMAND_TYPES.saveDraft.create(draft, { values, currentStep: STEPS.review });
    ids.unshift((await queue.enqueue(input, { isHeld: true })).id);
  }
  await queue.rewrite(ids, (command) => {
    if (command.recordId !== refusedCommand.recordId) return { parentId: target.id };
    return {
      recordId: target.id,
      parentId: target.leadId ?? target.targetId ?? null,
      baseVersion: target.version,
      // The agent's choice of values supersedes what Review showed.
      payload: sharesValues(command, refusedCommand)
        ? { ...command.payload, values, reviewedProducts: undefined }
        : command.payload,
    };
  });
  await queue.release(ids);
}

/**
 * Queues the agent's choice on top of the server's version.
 * @param conflict The result of `loadConflict`.
 * @param {string[]} theirPaths The differing fields that keep the server's value.
 */
export function resolveConflict({ queue }, command, conflict, theirPaths) {
  const values = { ...conflict.ownValues };
  for (const { path, theirs } of conflict.differences) {
    if (!theirPaths.includes(path)) continue;
    if (path.startsWith(CUSTOMER_PREFIX)) {
      values.customer = { ...values.customer, [path.slice(CUSTOMER_PREFIX.length)]: theirs };
    } else {
      values[path] = theirs;
    }
  }
  return rebaseCommands(queue, command, conflict.record, values);
}

/** True when a draft's lead, or the draft itself, was deleted or taken on another phone. */
export function canDetachDraft({ type, error }) {
  const isGone = ['record_deleted', 'lead_converted', 'not_found'].includes(error?.code);
  const isDraftCommand = type === 'saveDraft' || type === 'submitDraft';
  return isDraftCommand && (isGone || error?.existing?.type === 'account');
}

/** Moves a draft's unsent work to a new draft without a lead. Resolves with the new draft's id. */
export async function detachDraft({ queue, createId }, command) {
  const target = { id: createId(), leadId: null, version: 0 };
  await rebaseCommands(queue, command, target, getLatestValues(queue, command));
  return target.id;
}

/** Queues a Submit that was refused with `lead_lost` again, with 'reopen' or 'detach'. */
export async function resubmitDraft({ queue }, command, leadAction) {
  await queue.rewrite([command.id], ({ payload }) => ({ payload: { ...payload, leadAction } }));
  await queue.release([command.id]);
}

/** Removes the command and its dependents. */
export function discardCommand({ queue }, command) {
  const dependents = listDependents(queue.commands.getValue(), command);
  return queue.removeUnsent([command, ...dependents].map(({ id }) => id));
}
