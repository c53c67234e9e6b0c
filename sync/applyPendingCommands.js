import { listUnsentCommands } from './commandList';
import { COMMAND_TYPES } from './commands';
import { mergeRecords, patchRecord, removeRecord, RESOURCES } from './records';

function applyResult(records, result, changedIds) {
  for (const resource of RESOURCES) {
    for (const record of result[resource] ?? []) {
      const isNewer = !(records[resource].get(record.id)?.version >= record.version);
      if (isNewer) records[resource].set(record.id, record);
      changedIds.add(record.id);
    }
  }
}

function applyCommand(records, command, context) {
  const { apply, isFullState, resource } = COMMAND_TYPES[command.type];
  // Refused values stay on screen, to be corrected. A refused action has not happened.
  if (command.state === 'queued' || isFullState) apply(records, command, context);

  const isShownAsDraft = resource === 'accounts' && !records.accounts.has(command.recordId);
  const recordsById = records[isShownAsDraft ? 'drafts' : resource];
  patchRecord(recordsById, command.recordId, {
    syncState: command.state === 'queued' ? 'unsent' : 'refused',
    // Unsent values hide the server's newer ones, so an edit of them must not claim that version.
    version: isFullState
      ? command.baseVersion
      : Math.max(recordsById.get(command.recordId)?.version, command.baseVersion),
  });
}

/** Updates the fields that the server derives for a lead from its draft and follow-ups. */
function updateLeadLinks({ leads, drafts, followUps }, changedIds) {
  // A new draft does not raise its lead's version, so a cached lead can be current and lack it.
  for (const { id, leadId } of drafts.values()) {
    if (leads.get(leadId)?.draftId !== id) patchRecord(leads, leadId, { draftId: id });
  }

  const nextDueByLeadId = new Map();
  for (const id of changedIds) {
    if (followUps.has(id)) nextDueByLeadId.set(followUps.get(id).targetId, null);
  }
  for (const { targetId, dueAt, done } of followUps.values()) {
    if (done || !nextDueByLeadId.has(targetId)) continue;
    const earliestDueAt = nextDueByLeadId.get(targetId);
    if (earliestDueAt === null || dueAt < earliestDueAt) nextDueByLeadId.set(targetId, dueAt);
  }
  for (const [leadId, nextFollowUpAt] of nextDueByLeadId) {
    patchRecord(leads, leadId, { nextFollowUpAt });
  }
}

/**
 * Returns the records as they will be once the queue is sent, and `changedIds`, the ids that the
 * queue concerns. A record with unsent commands has a `syncState` of 'unsent' or 'refused'.
 * @param context `{ agent, branch }`, the owner of records that exist only on the phone.
 */
export function applyPendingCommands(serverRecords, commands, context) {
  const records = mergeRecords(serverRecords, {});
  const changedIds = new Set();
  const results = commands.map(({ result }) => result).filter(Boolean);
  results.forEach((result) => applyResult(records, result, changedIds));
  // A deletion is final, whichever result is later in the queue.
  results.flatMap(({ removedIds }) => removedIds ?? []).forEach((id) => removeRecord(records, id));
  // An account keeps the id of its draft.
  for (const id of records.drafts.keys()) {
    if (records.accounts.has(id)) records.drafts.delete(id);
  }
  for (const command of listUnsentCommands(commands)) {
    if (command.isHeld || !COMMAND_TYPES[command.type]) continue;
    applyCommand(records, command, context);
    changedIds.add(command.recordId);
    if (command.payload.next) changedIds.add(command.payload.next.id);
  }
  updateLeadLinks(records, changedIds);
  return { ...records, changedIds };
}
