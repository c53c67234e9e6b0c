import { canChangeLeadStatus, validateLead } from '@swagat/rules';

import { removeRecord } from '../records';
import { appendStatusEvent, awaitDeletion, createInput, createOwnedFields } from './shared';

function createLocalLead(command, context) {
  const lead = {
    ...createOwnedFields(command, context),
    convertedAccountId: null,
    convertedAt: null,
    draftId: null,
    nextFollowUpAt: null,
  };
  return appendStatusEvent(lead, command, { to: 'new' }, context);
}

export const saveLead = {
  resource: 'leads',
  isFullState: true,
  /** @param values The `values` of `validateLead`. */
  create: (lead, values) => createInput('saveLead', lead, { values }, values.fullName),
  async send({ recordId, baseVersion, payload, idempotencyKey }, { api }) {
    const request =
      baseVersion === 0
        ? api.createLead({ id: recordId, ...payload.values }, idempotencyKey)
        : api.updateLead(recordId, { version: baseVersion, ...payload.values }, idempotencyKey);
    return { leads: [await request] };
  },
  apply({ leads }, command, context) {
    const lead = leads.get(command.recordId) ?? createLocalLead(command, context);
    leads.set(lead.id, { ...lead, ...command.payload.values });
  },
  fetchRecord: (api, id) => api.getLead(id),
  pickValues: (lead) => validateLead(lead).values,
};

export const changeLeadStatus = {
  resource: 'leads',
  create: (lead, { to, note = '' }) => createInput('changeLeadStatus', lead, { to, note }),
  async send({ recordId, payload, idempotencyKey }, { api }) {
    return { leads: [await api.changeLeadStatus(recordId, payload, idempotencyKey)] };
  },
  apply({ leads }, command, context) {
    const lead = leads.get(command.recordId);
    if (lead && canChangeLeadStatus(lead.status, command.payload.to)) {
      leads.set(lead.id, appendStatusEvent(lead, command, command.payload, context));
    }
  },
};

export const deleteLead = {
  resource: 'leads',
  // A refused change to the lead must not prevent its deletion.
  precedes: (other) => Boolean(other.error),
  create: (lead) => createInput('deleteLead', lead, {}),
  send: ({ recordId, idempotencyKey }, { api }) =>
    awaitDeletion(api.deleteLead(recordId, idempotencyKey), recordId),
  apply: (records, { recordId }) => removeRecord(records, recordId),
};
