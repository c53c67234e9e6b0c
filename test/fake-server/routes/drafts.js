import { getBankDate, pickDraftValues, STEPS, validateSubmission } from '@swagat/rules';
import { ApiError, requireValid, requireVersion } from '../errors';
import { insertAccount, insertDraft, removeDraft } from '../records';
import { createPage, findOwned, findReadable, requireUnusedId, sortDescending } from '../scope';
import { formatAccount, formatAccountRow, formatLead } from '../views';
import { listMatchingAccounts } from './accounts';

function requireUnsubmitted({ store, params }) {
  if (store.find('accounts', params.id)) throw new ApiError('draft_already_submitted');
}

function requireUnlinkedLead(context, leadId) {
  const { draftId, convertedAccountId } = formatLead(context, findOwned(context, 'leads', leadId));
  if (!draftId && !convertedAccountId) return;
  const existing = draftId
    ? { type: 'draft', id: draftId }
    : { type: 'account', id: convertedAccountId };
  throw new ApiError('lead_already_linked', { existing });
}

function createDraft(context, values) {
  const { store, agent, params, body } = context;
  const leadId = body.leadId ?? null;
  requireUnusedId(context, 'drafts', params.id);
  if (leadId) requireUnlinkedLead(context, leadId);
  return insertDraft(store, agent, { id: params.id, leadId, ...values });
}

function replaceDraft(context, values) {
  const draft = findOwned(context, 'drafts');
  requireVersion(draft, context.body.version);
  return context.store.update('drafts', draft.id, values);
}

export const draftRoutes = {
  'GET /drafts'(context) {
    const drafts = sortDescending(listMatchingAccounts(context, 'drafts'), 'updatedAt');
    return { body: createPage(context, drafts, formatAccountRow) };
  },

  'GET /drafts/{id}'(context) {
    return { body: formatAccount(context, findReadable(context, 'drafts')) };
  },

  'PUT /drafts/{id}'(context) {
    const { body } = context;
    requireUnsubmitted(context);
    const values = {
      ...pickDraftValues(body),
      initialDeposit: String(body.initialDeposit ?? ''),
      currentStep: body.currentStep ?? STEPS.accountType,
    };
    const draft = body.version === 0 ? createDraft(context, values) : replaceDraft(context, values);
    return { body: formatAccount(context, draft) };
  },

  'DELETE /drafts/{id}'(context) {
    requireUnsubmitted(context);
    removeDraft(context.store, findOwned(context, 'drafts').id);
    return { status: 204 };
  },

  'POST /drafts/{id}/submit'(context) {
    const { store, agent, body } = context;
    requireUnsubmitted(context);
    const draft = findOwned(context, 'drafts');
    requireVersion(draft, body.version);
    const today = getBankDate(Date.now(), store.timeZone);
    const values = requireValid(
      validateSubmission(draft, body.reviewedProducts, { today, products: store.products }),
    );
    const lead = body.leadAction === 'detach' ? undefined : store.find('leads', draft.leadId);
    if (lead?.status === 'lost' && !body.leadAction) throw new ApiError('lead_lost');

    store.remove('drafts', draft.id);
    const account = insertAccount(store, agent, {
      ...values,
      id: draft.id,
      leadId: lead?.id ?? null,
      version: draft.version + 1,
      createdAt: draft.createdAt,
    });
    const leadDetail = lead ? formatLead(context, lead) : null;
    return { status: 201, body: { ...formatAccount(context, account), lead: leadDetail } };
  },
};
