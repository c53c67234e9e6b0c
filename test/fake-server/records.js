// Stored records with their defaults. Both the routes and the factories create records here.
import { randomUUID } from 'node:crypto';
import { STEPS } from '@swagat/rules';

function createOwnedFields(store, agent) {
  const now = store.createTimestamp();
  return {
    id: randomUUID(),
    agentId: agent.id,
    branchId: agent.branchId,
    version: 1,
    createdAt: now,
    updatedAt: now,
  };
}

export function insertStatusEvent(store, lead, { from, to, note = '' }) {
  const { id: leadId, agentId: byAgentId } = lead;
  const at = store.createTimestamp();
  return store.insert('statusEvents', { id: randomUUID(), leadId, from, to, byAgentId, note, at });
}

export function insertLead(store, agent, fields) {
  const lead = store.insert('leads', {
    ...createOwnedFields(store, agent),
    status: 'new',
    convertedAccountId: null,
    convertedAt: null,
    ...fields,
  });
  insertStatusEvent(store, lead, { from: null, to: 'new' });
  if (lead.status !== 'new') insertStatusEvent(store, lead, { from: 'new', to: lead.status });
  return lead;
}

export function insertDraft(store, agent, fields) {
  return store.insert('drafts', {
    ...createOwnedFields(store, agent),
    leadId: null,
    status: 'draft',
    currentStep: STEPS.accountType,
    ...fields,
  });
}

/** Also converts the account's lead, if it has one. */
export function insertAccount(store, agent, fields) {
  const account = store.insert('accounts', {
    ...createOwnedFields(store, agent),
    leadId: null,
    status: 'pending_kyc',
    currentStep: STEPS.review,
    kycRef: null,
    kycReason: null,
    kycVerifiedAt: null,
    instakitId: null,
    submittedAt: store.createTimestamp(),
    activatedAt: null,
    ...fields,
    initialDeposit: Number(fields.initialDeposit),
  });
  if (account.leadId) convertLead(store, account);
  return account;
}

function convertLead(store, account) {
  const lead = store.find('leads', account.leadId);
  const isReopened = lead.status === 'lost';
  if (isReopened) insertStatusEvent(store, lead, { from: 'lost', to: 'contacted' });
  insertStatusEvent(store, lead, { from: isReopened ? 'contacted' : lead.status, to: 'converted' });
  store.update('leads', lead.id, {
    status: 'converted',
    convertedAccountId: account.id,
    convertedAt: account.submittedAt,
  });
}

export function insertFollowUp(store, agent, fields) {
  const { updatedAt, ...ownedFields } = createOwnedFields(store, agent);
  return store.insert('followUps', {
    ...ownedFields,
    done: false,
    outcome: null,
    doneAt: null,
    ...fields,
  });
}

export function removeFollowUps(store, targetId) {
  const followUps = store.followUps.filter((followUp) => followUp.targetId === targetId);
  followUps.forEach(({ id }) => store.remove('followUps', id));
}

export function removeDraft(store, id) {
  removeFollowUps(store, id);
  store.remove('drafts', id);
}

/** Returns the lead, draft or account that a follow-up's `{ targetType, targetId }` names. */
export function findTarget(store, { targetType, targetId }) {
  if (targetType === 'lead') return store.find('leads', targetId);
  return store.find('accounts', targetId) ?? store.find('drafts', targetId);
}

/** @param {'verified' | 'rejected'} result */
export function applyKycResult(store, accountId, result) {
  const changes =
    result === 'verified'
      ? {
          status: 'kyc_verified',
          kycRef: `KYC-${accountId.slice(0, 8).toUpperCase()}`,
          kycReason: null,
          kycVerifiedAt: store.createTimestamp(),
        }
      : { status: 'kyc_failed', kycReason: KYC_REJECTION_REASON };
  return store.update('accounts', accountId, changes);
}

export const KYC_REJECTION_REASON = 'The ID number does not match the name and date of birth.';
