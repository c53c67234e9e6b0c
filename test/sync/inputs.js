// Inputs of `queue.enqueue` with valid defaults. Each reads `record.version` when it is called.
import { randomUUID } from 'node:crypto';
import { STEPS, validateApplication, validateLead } from '@swagat/rules';
import { COMMAND_TYPES } from '../../sync/commands';
import { createApplicationValues, PRODUCTS } from '../fake-server';

export const DUE_AT = '2030-01-15T09:00:00.000Z';

/** Returns a lead, draft or follow-up that no one has saved yet. */
export function createNewRecord(fields) {
  return { id: randomUUID(), version: 0, customerName: 'Meera Joshi', ...fields };
}

export function saveLead(lead, overrides) {
  const input = { fullName: 'Meera Joshi', mobile: '9000012345', ...lead, ...overrides };
  return COMMAND_TYPES.saveLead.create(lead, validateLead(input).values);
}

export function changeLeadStatus(lead, to) {
  return COMMAND_TYPES.changeLeadStatus.create(lead, { to });
}

export function saveDraft(draft, overrides, currentStep = STEPS.review) {
  const values = createApplicationValues(overrides);
  return COMMAND_TYPES.saveDraft.create(draft, { values, currentStep });
}

export function submitDraft(draft, overrides) {
  const values = createApplicationValues(overrides);
  const context = { today: '2030-01-01', products: PRODUCTS };
  const accountValues = validateApplication(values, context).values;
  return COMMAND_TYPES.submitDraft.create(draft, { values, accountValues });
}

export function runKyc(account, options = {}) {
  return COMMAND_TYPES.runKyc.create(account, options);
}

export function addFollowUp(target, targetType = 'lead') {
  const followUp = createNewRecord({ targetType, targetId: target.id });
  return COMMAND_TYPES.saveFollowUp.create(followUp, { dueAt: DUE_AT, note: 'Bring the passport' });
}
