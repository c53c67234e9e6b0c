import { getIdNumberLast4, pickDraftValues, STEPS } from '@swagat/rules';

import { removeRecord } from '../records';
import { appendStatusEvent, awaitDeletion, createInput, createOwnedFields } from './shared';

function createLocalRecord(command, values, context) {
  return {
    ...createOwnedFields(command, context),
    ...values,
    leadId: command.parentId,
    customer: { ...values.customer, idNumberLast4: getIdNumberLast4(values.customer.idNumber) },
  };
}

const conflictSource = {
  fetchRecord: (api, id) => api.getDraft(id),
  pickValues: pickDraftValues,
};

export const saveDraft = {
  ...conflictSource,
  resource: 'drafts',
  isFullState: true,
  isMergeable: true,
  // A correction has to reach the server before the Submit that was refused for lack of it.
  precedes: (other, { recordId }) => other.type === 'submitDraft' && other.recordId === recordId,
  /** @param values The wizard's values, as typed. */
  create: (draft, { values, currentStep }) =>
    createInput(
      'saveDraft',
      draft,
      { values: pickDraftValues(values), currentStep },
      values.customer.fullName,
    ),
  async send({ recordId, parentId, baseVersion, payload, idempotencyKey }, { api }) {
    const { values, currentStep } = payload;
    const body = { ...values, currentStep, leadId: parentId, version: baseVersion };
    return { drafts: [await api.saveDraft(recordId, body, idempotencyKey)] };
  },
  apply({ drafts, accounts }, command, context) {
    // The draft was submitted from another phone, and a late save does not bring it back.
    if (accounts.has(command.recordId)) return;
    const { values, currentStep } = command.payload;
    const { version = 0, createdAt = command.savedAt } = drafts.get(command.recordId) ?? {};
    const draft = createLocalRecord(command, values, context);
    drafts.set(draft.id, { ...draft, status: 'draft', currentStep, version, createdAt });
  },
};

export const submitDraft = {
  ...conflictSource,
  resource: 'accounts',
  /**
   * @param options.values The wizard's values, as typed and already saved with `saveDraft`.
   * @param options.accountValues The `values` of `validateApplication`, shown until it is sent.
   * @param {'reopen' | 'detach'} [options.leadAction] What to do with a lead that is lost.
   */
  create: (draft, { values, accountValues, leadAction }) =>
    createInput(
      'submitDraft',
      draft,
      {
        values: pickDraftValues(values),
        accountValues,
        leadAction,
        reviewedProducts: accountValues.products,
      },
      accountValues.customer.fullName,
    ),
  async send({ recordId, baseVersion, payload, idempotencyKey }, { api }) {
    const { leadAction, reviewedProducts } = payload;
    const body = { version: baseVersion, leadAction, reviewedProducts };
    const { lead, ...account } = await api.submitDraft(recordId, body, idempotencyKey);
    return { accounts: [account], leads: lead ? [lead] : [] };
  },
  apply({ leads, drafts, accounts }, command, context) {
    const { recordId, parentId, savedAt, payload } = command;
    if (accounts.has(recordId)) return;
    const leadId = payload.leadAction === 'detach' ? null : parentId;
    drafts.delete(recordId);
    accounts.set(recordId, {
      ...createLocalRecord(command, payload.accountValues, context),
      leadId,
      status: 'pending_kyc',
      currentStep: STEPS.review,
      initialDeposit: Number(payload.accountValues.initialDeposit),
      kycRef: null,
      kycReason: null,
      kycVerifiedAt: null,
      instakitId: null,
      kitNumber: null,
      submittedAt: savedAt,
      activatedAt: null,
    });

    const lead = leads.get(leadId);
    if (!lead || lead.status === 'converted') return;
    leads.set(leadId, {
      ...appendStatusEvent(lead, command, { to: 'converted' }, context),
      draftId: null,
      convertedAccountId: recordId,
      convertedAt: savedAt,
      syncState: 'unsent',
    });
  },
};

export const discardDraft = {
  resource: 'drafts',
  create: (draft) => createInput('discardDraft', draft, {}),
  send: ({ recordId, idempotencyKey }, { api }) =>
    awaitDeletion(api.deleteDraft(recordId, idempotencyKey), recordId),
  apply: (records, { recordId }) => removeRecord(records, recordId),
};
