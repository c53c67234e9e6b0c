// Pure functions over the queue's commands, which are sorted by `compareCommands`.

/**
 * @typedef {object} Command
 * @property {string} id
 * @property {string} type A key of COMMAND_TYPES.
 * @property {string} recordId The record that the command writes.
 * @property {string | null} parentId The lead of a draft or account, or the target of a follow-up.
 * @property {string} customerName For the list of unsent changes.
 * @property {object} payload
 * @property {number} baseVersion The version that the edit was based on; 0 creates the record.
 * @property {string} customerId Commands with the same value are sent in order.
 * @property {number} position Sort key; `serial` breaks ties.
 * @property {number} serial
 * @property {string} savedAt For display only.
 * @property {string} idempotencyKey
 * @property {boolean} isAttempted Once true, the key and the request body do not change.
 * @property {object | null} error The server's refusal.
 * @property {object | null} result The records that the server returned, by resource.
 * @property {boolean} [isHeld] An open form still owns the command. Never stored.
 */

const CONFLICT_CODES = ['version_conflict', 'lead_already_linked'];

export function compareCommands(left, right) {
  return left.position - right.position || left.serial - right.serial;
}

export function isUnsent(command) {
  return command.result === null;
}

/** True for an unsent command that cannot have taken effect, so that it may change or be dropped. */
export function isEditable(command) {
  return isUnsent(command) && (Boolean(command.error) || !command.isAttempted);
}

export function isConflict(error) {
  return CONFLICT_CODES.includes(error?.code);
}

export function listConfirmedIds(commands) {
  return commands.filter((command) => !isUnsent(command)).map(({ id }) => id);
}

/** Returns the unsent commands that write the record or one of its children. */
export function listUnsentForRecord(commands, id) {
  return commands
    .filter(isUnsent)
    .filter(({ recordId, parentId }) => [recordId, parentId].includes(id));
}

/** Returns the unsent commands, each with a `state` of 'queued', 'failed' or 'blocked'. */
export function listUnsentCommands(commands) {
  const blockedCustomerIds = new Set();
  return commands.filter(isUnsent).map((command) => {
    const isBlocked = blockedCustomerIds.has(command.customerId);
    if (command.error) blockedCustomerIds.add(command.customerId);
    if (command.error) return { ...command, state: 'failed' };
    return { ...command, state: isBlocked ? 'blocked' : 'queued' };
  });
}

/** Returns each customer's first unsent command, unless the server has refused it. */
export function listSendableCommands(commands) {
  const firstByCustomerId = new Map();
  for (const command of commands.filter(isUnsent)) {
    if (!firstByCustomerId.has(command.customerId))
      firstByCustomerId.set(command.customerId, command);
  }
  return [...firstByCustomerId.values()].filter(({ error }) => !error);
}

/**
 * A new command joins the order of the commands for its record, or else for its parent or siblings,
 * or else for its children. The parent comes first, so that a Submit follows its lead's changes.
 */
export function findCustomerId(commands, { recordId, parentId }) {
  const related =
    commands.find((other) => other.recordId === recordId) ??
    commands.find((other) => parentId && [other.recordId, other.parentId].includes(parentId)) ??
    commands.find((other) => other.parentId === recordId);
  return related?.customerId ?? parentId ?? recordId;
}

function isCreation(commands, command) {
  const firstForRecord = commands.find(({ recordId }) => recordId === command.recordId);
  return command.baseVersion === 0 && firstForRecord.id === command.id;
}

/** Returns the later unsent commands that cannot be sent as intended without `command`. */
export function listDependents(commands, command) {
  const affectedIds = new Set();
  const uncreatedIds = new Set();
  const addEffects = (removedCommand) => {
    affectedIds.add(removedCommand.recordId);
    if (removedCommand.payload.next) affectedIds.add(removedCommand.payload.next.id);
    if (isCreation(commands, removedCommand)) uncreatedIds.add(removedCommand.recordId);
  };

  addEffects(command);
  const dependents = [];
  for (const later of commands.filter(isUnsent)) {
    const isAffected = affectedIds.has(later.recordId) || uncreatedIds.has(later.parentId);
    if (isAffected && compareCommands(later, command) > 0) {
      dependents.push(later);
      addEffects(later);
    }
  }
  return dependents;
}
