import { validateFollowUp, validateFollowUpCompletion } from '@swagat/rules';
import { ApiError, createValidationError, requireValidValues } from '../errors.js';
import {
  assertVersion,
  createMissingRecordError,
  createOwnRecord,
  lockOwnRecord,
  updateRecord,
} from '../records/queries.js';
import { executeWrite, withWrittenVersion } from '../records/write.js';
import { findFollowUp, queryFollowUpPage } from './queries.js';

const TARGET_COLUMNS_BY_RESOURCE = { leads: 'lead_id', drafts: 'draft_id', accounts: 'account_id' };

/** Locks the caller's record, and returns the columns that attach a follow-up to it. */
async function lockTarget(client, caller, { targetType, targetId }) {
  async function lockResource(resource) {
    const row = await lockOwnRecord(client, caller, resource, targetId);
    return { [TARGET_COLUMNS_BY_RESOURCE[resource]]: row.id, branch_id: row.branch_id };
  }

  if (targetType === 'lead') return lockResource('leads');
  // The draft comes first, because a concurrent Submit replaces it with the account.
  try {
    return await lockResource('drafts');
  } catch (error) {
    if (error.code !== 'not_found') throw error;
    return lockResource('accounts');
  }
}

function parseFollowUpColumns(input) {
  const { dueAt, note } = requireValidValues(validateFollowUp(input));
  return { due_at: new Date(dueAt), note };
}

function insertFollowUp(client, caller, targetColumns, input, now) {
  const columns = { id: input.id, ...targetColumns, ...parseFollowUpColumns(input) };
  return createOwnRecord(client, caller, 'followUps', columns, now);
}

/** Returns the outcome of an update that marks the follow-up done, and otherwise null. */
function parseOutcome(body) {
  if (body.done) return requireValidValues(validateFollowUpCompletion(body)).outcome;
  if (body.outcome !== undefined || body.next) throw createValidationError({ done: 'required' });
  return null;
}

/** Returns the follow-up that a write refers to, or throws `not_found` or `record_deleted`. */
async function requireFollowUp(database, caller, id) {
  const followUp = await findFollowUp(database, caller, id);
  if (!followUp) throw await createMissingRecordError(database, caller, 'followUps', id);
  return followUp;
}

async function readWrittenFollowUp(database, caller, id, changes) {
  return withWrittenVersion(await requireFollowUp(database, caller, id), 'followUps', changes);
}

export function listFollowUps({ pool }, { caller, query }) {
  if (query.targetId && !query.targetType) throw createValidationError({ targetType: 'required' });
  return queryFollowUpPage(pool, caller, query);
}

export async function getFollowUp({ pool }, { caller, params }) {
  const followUp = await findFollowUp(pool, caller, params.id);
  if (!followUp) throw new ApiError('not_found');
  return followUp;
}

export function createFollowUp(context, request) {
  const { caller, body } = request;
  return executeWrite(context, request, {
    action: 'follow_up.create',
    async apply(client, now) {
      const targetColumns = await lockTarget(client, caller, body);
      return [await insertFollowUp(client, caller, targetColumns, body, now)];
    },
    read: (database, changes) => readWrittenFollowUp(database, caller, body.id, changes),
  });
}

export function updateFollowUp(context, request) {
  const { caller, params, body } = request;
  const { next } = body;
  const outcome = parseOutcome(body);
  return executeWrite(context, request, {
    action: body.done ? 'follow_up.complete' : 'follow_up.update',
    async apply(client, now) {
      // Inserting `next` needs a lock on the target, which precedes the follow-up in lock order.
      const targetColumns =
        next &&
        (await lockTarget(client, caller, await requireFollowUp(client, caller, params.id)));
      const row = await lockOwnRecord(client, caller, 'followUps', params.id);
      if (row.done_at) throw new ApiError('follow_up_already_done');
      assertVersion(row, body.version);

      const columns = {
        ...parseFollowUpColumns({ dueAt: row.due_at, note: row.note, ...body }),
        outcome,
        done_at: body.done ? now : null,
      };
      const changes = [await updateRecord(client, 'followUps', row, columns, now)];
      if (next) changes.push(await insertFollowUp(client, caller, targetColumns, next, now));
      return changes;
    },
    read: async (database, changes) => ({
      ...(await readWrittenFollowUp(database, caller, params.id, changes)),
      next: next ? await readWrittenFollowUp(database, caller, next.id, changes) : null,
    }),
  });
}
