// Writes that take more than one step of the queue.
import { isRefusal } from '../api/ApiError';
import { listUnsentForRecord } from './commandList';
import { COMMAND_TYPES } from './commands';
import { createFormSubmission } from './formSubmission';
import { SyncError } from './SyncError';

export async function requireConnection({ connection }) {
  if (!(await connection.checkNow())) throw new SyncError('offline');
}

function listUnsentIds(queue, recordId) {
  return listUnsentForRecord(queue.commands.getValue(), recordId).map(({ id }) => id);
}

/**
 * Drops the draft's unsent work, and queues its deletion if the server may have it. A save with an
 * unknown outcome stays before the deletion, because its request could otherwise arrive after it.
 */
export async function discardDraft({ queue }, draft) {
  await queue.removeEditable(listUnsentIds(queue, draft.id));
  const mayBeOnServer =
    queue.resolveVersion(draft.id, draft.version) > 0 || listUnsentIds(queue, draft.id).length > 0;
  if (mayBeOnServer) await queue.enqueue(COMMAND_TYPES.discardDraft.create(draft));
}

/**
 * Needs a connection. It passes through the queue so that it follows the lead's earlier writes. The
 * lead's refused and blocked work is dropped only once the server has deleted the lead.
 */
export async function deleteLead(runtime, lead) {
  const { queue } = runtime;
  await requireConnection(runtime);
  const submission = createFormSubmission(runtime);
  try {
    await submission.send(COMMAND_TYPES.deleteLead.create(lead));
  } finally {
    await submission.cancel();
  }
  const recordIds = listUnsentForRecord(queue.commands.getValue(), lead.id).map(
    ({ recordId }) => recordId,
  );
  await queue.removeUnsent(recordIds.flatMap((recordId) => listUnsentIds(queue, recordId)));
}

/**
 * Queues a KYC request and waits for its first attempt. Resolves with the account's status, which
 * is `pending_verification` while the request stays queued. Rejects if the server refuses it.
 */
export async function runKyc({ queue, sender }, account, options) {
  const command = await queue.enqueue(COMMAND_TYPES.runKyc.create(account, options));
  try {
    const { accounts } = await sender.waitForAttempt(command);
    return accounts[0].status;
  } catch (error) {
    const isPermanent = ['photo_unreadable', 'blocked_by_earlier_change'].includes(error.code);
    if (isRefusal(error) || isPermanent) throw error;
    return 'pending_verification';
  }
}

/** A retry must pass the same `idempotencyKey`, so that a lost response is not a refusal. */
export async function issueKit(runtime, { account, kitId, idempotencyKey }) {
  await requireConnection(runtime);
  const response = await runtime.api.issueInstakit(
    kitId,
    { accountId: account.id },
    idempotencyKey,
  );
  await runtime.queue.addResult(COMMAND_TYPES.issueKit.create(account), {
    accounts: [response.account],
  });
  runtime.notifyOwnChange();
  return response;
}
