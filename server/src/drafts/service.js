import { getBankDate, validateSubmission } from '@swagat/rules';
import { convertToAccountColumns } from '../accounts/columns.js';
import { createAccountReader } from '../accounts/service.js';
import { ApiError, requireValidValues } from '../errors.js';
import { convertLead, createLeadReader } from '../leads/service.js';
import { listProducts } from '../products/queries.js';
import {
  assertVersion,
  createMissingRecordError,
  createOwnRecord,
  findOwnerId,
  insertRecord,
  lockOwnRecord,
  updateRecord,
} from '../records/queries.js';
import { executeWrite, withWrittenVersion } from '../records/write.js';
import { convertToDraftColumns, convertToDraftValues } from './columns.js';
import {
  deleteDraftWithFollowUps,
  deleteSubmittedDraft,
  findDraftDetail,
  findLeadLink,
  lockDraftLead,
  queryDraftPage,
} from './queries.js';

async function assertNotSubmittedByCaller(database, caller, id) {
  const isSubmitted = (await findOwnerId(database, 'accounts', id)) === caller.id;
  if (isSubmitted) throw new ApiError('draft_already_submitted');
}

async function lockOwnDraft(client, caller, id) {
  try {
    return await lockOwnRecord(client, caller, 'drafts', id);
  } catch (error) {
    if (error.code === 'not_found') await assertNotSubmittedByCaller(client, caller, id);
    throw error;
  }
}

async function createDraft(client, keyring, { caller, params: { id }, body }, now) {
  const leadId = body.leadId ?? null;
  if (leadId) {
    await lockOwnRecord(client, caller, 'leads', leadId);
    const existing = await findLeadLink(client, leadId);
    if (existing && existing.id !== id) throw new ApiError('lead_already_linked', { existing });
  }
  const columns = { id, lead_id: leadId, ...convertToDraftColumns(keyring, { id }, body) };
  const change = await createOwnRecord(client, caller, 'drafts', columns, now);
  // This follows the insert, which waits for a concurrent Submit of the same id to commit.
  const accountOwnerId = await findOwnerId(client, 'accounts', id);
  if (accountOwnerId) {
    throw new ApiError(accountOwnerId === caller.id ? 'draft_already_submitted' : 'id_unavailable');
  }
  return change;
}

async function replaceDraft(client, keyring, { caller, params, body }, now) {
  const draft = await lockOwnDraft(client, caller, params.id);
  assertVersion(draft, body.version);
  return updateRecord(client, 'drafts', draft, convertToDraftColumns(keyring, draft, body), now);
}

export function listDrafts({ pool }, { caller, query }) {
  return queryDraftPage(pool, caller, query);
}

export async function getDraft({ pool, keyring }, { caller, params }) {
  const draft = await findDraftDetail(pool, keyring, caller, params.id);
  if (!draft) throw new ApiError('not_found');
  return draft;
}

export function saveDraft(context, request) {
  const { caller, params, body } = request;
  const isNew = body.version === 0;
  const writeDraft = isNew ? createDraft : replaceDraft;
  return executeWrite(context, request, {
    action: isNew ? 'draft.create' : 'draft.update',
    apply: async (client, now) => [await writeDraft(client, context.keyring, request, now)],
    async read(database, changes) {
      const draft = await findDraftDetail(database, context.keyring, caller, params.id);
      if (draft) return withWrittenVersion(draft, 'drafts', changes);
      await assertNotSubmittedByCaller(database, caller, params.id);
      throw await createMissingRecordError(database, caller, 'drafts', params.id);
    },
  });
}

export function discardDraft(context, request) {
  return executeWrite(context, request, {
    action: 'draft.delete',
    async apply(client, now) {
      const draft = await lockOwnDraft(client, request.caller, request.params.id);
      return deleteDraftWithFollowUps(client, draft.id, now);
    },
  });
}

/** Replaces the locked `draft` with an account, and returns the changes. */
async function convertDraftToAccount(
  client,
  { keyring, config },
  { draft, leadId, reviewedProducts, now },
) {
  const values = requireValidValues(
    validateSubmission(convertToDraftValues(keyring, draft), reviewedProducts, {
      today: getBankDate(now, config.timeZone),
      products: await listProducts(client),
    }),
  );
  const accountChange = await insertRecord(client, 'accounts', {
    ...convertToAccountColumns(keyring, draft.id, values),
    agent_id: draft.agent_id,
    branch_id: draft.branch_id,
    lead_id: leadId,
    version: draft.version + 1,
    created_at: draft.created_at,
    updated_at: now,
    submitted_at: now,
  });
  await deleteSubmittedDraft(client, draft.id);
  return [accountChange, { ...accountChange, resource: 'drafts', fields: [] }];
}

export function submitDraft(context, request) {
  const { caller, params, body } = request;
  return executeWrite(context, request, {
    action: 'draft.submit',
    async apply(client, now) {
      const isDetached = body.leadAction === 'detach';
      const lead = isDetached ? undefined : await lockDraftLead(client, caller, params.id);
      const leadId = lead?.id ?? null;
      const draft = await lockOwnDraft(client, caller, params.id);
      assertVersion(draft, body.version);
      if (lead?.status === 'lost' && body.leadAction !== 'reopen') throw new ApiError('lead_lost');

      const changes = await convertDraftToAccount(client, context, {
        draft,
        leadId,
        reviewedProducts: body.reviewedProducts,
        now,
      });
      return lead ? [...changes, await convertLead(client, caller, lead, now)] : changes;
    },
    async read(database, changes) {
      const readAccount = createAccountReader(context.keyring, caller, params.id);
      const account = await readAccount(database, changes);
      const readLead = createLeadReader(caller, account.leadId);
      return { ...account, lead: account.leadId && (await readLead(database, changes)) };
    },
  });
}
