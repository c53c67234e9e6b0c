import { validateLead } from '@swagat/rules';
import { requireValidValues } from '../../src/errors.js';
import { convertToLeadColumns, insertStatusEvent } from '../../src/leads/queries.js';
import { convertToRecordColumns, createRecordDefaults, insertRow } from './rows.js';

/**
 * For a converted lead with an account, pass an open lead's id to `createAccount`.
 * @param overrides.statusChanges `[{ to, at, note }]`. By default, one change to `status`.
 */
export async function createLead({ database, clock }, agent, overrides = {}) {
  const input = { fullName: 'Ananya Rao', mobile: '9000012345', ...overrides };
  const lead = {
    ...createRecordDefaults(clock, agent),
    status: overrides.statusChanges?.at(-1)?.to ?? 'new',
    ...overrides,
    ...requireValidValues(validateLead(input)),
  };
  const convertedAt = lead.status === 'converted' ? (lead.convertedAt ?? lead.createdAt) : null;
  await insertRow(database, 'leads', {
    ...convertToRecordColumns(lead),
    ...convertToLeadColumns(lead),
    status: lead.status,
    converted_at: convertedAt,
  });

  const defaultChanges = lead.status === 'new' ? [] : [{ to: lead.status, at: convertedAt }];
  let from = null;
  for (const { to, at, note } of [{ to: 'new' }, ...(lead.statusChanges ?? defaultChanges)]) {
    const event = { leadId: lead.id, agentId: agent.id, from, to, note };
    await insertStatusEvent(database, { ...event, now: at ?? lead.createdAt });
    from = to;
  }
  return { ...lead, convertedAt };
}

/** @param overrides Has one of `leadId`, `draftId` and `accountId`; with `doneAt` it is done. */
export async function createFollowUp({ database, clock }, agent, overrides) {
  const followUp = {
    ...createRecordDefaults(clock, agent),
    dueAt: clock.now(),
    note: 'Call back',
    doneAt: null,
    outcome: overrides.doneAt ? 'Spoke to the customer' : null,
    ...overrides,
  };
  await insertRow(database, 'follow_ups', {
    ...convertToRecordColumns(followUp),
    lead_id: followUp.leadId,
    draft_id: followUp.draftId,
    account_id: followUp.accountId,
    due_at: followUp.dueAt,
    note: followUp.note,
    outcome: followUp.outcome,
    done_at: followUp.doneAt,
  });
  return followUp;
}

/** Creates a follow-up on a new lead. */
export async function createLeadFollowUp(context, agent, overrides) {
  const { id: leadId } = await createLead(context, agent);
  return createFollowUp(context, agent, { leadId, ...overrides });
}
