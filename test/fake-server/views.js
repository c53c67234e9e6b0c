// Turns stored records into the API's response shapes. `context` is `{ store, agent }`.
import { getIdNumberLast4, isKycVerified } from '@swagat/rules';
import { findTarget } from './records';

const getAgentName = (store, agentId) => store.find('agents', agentId).name;

export function formatSession({ store, agent }) {
  const { password, ...agentFields } = agent;
  const branch = store.find('branches', agent.branchId);
  return { agent: agentFields, branch, timeZone: store.timeZone };
}

export function formatLeadRow({ store }, lead) {
  const dueTimes = store.followUps
    .filter(({ targetId, done }) => targetId === lead.id && !done)
    .map(({ dueAt }) => dueAt);
  const agentName = getAgentName(store, lead.agentId);
  return { ...lead, agentName, nextFollowUpAt: dueTimes.sort()[0] ?? null };
}

export function formatLead(context, lead) {
  const { store } = context;
  return {
    ...formatLeadRow(context, lead),
    draftId: store.drafts.find(({ leadId }) => leadId === lead.id)?.id ?? null,
    statusEvents: store.statusEvents
      .filter(({ leadId }) => leadId === lead.id)
      .map((event) => ({ ...event, byAgentName: getAgentName(store, event.byAgentId) }))
      .reverse(),
  };
}

/** Formats a draft or an account for a list. */
export function formatAccountRow({ store }, account) {
  const { idNumber, ...customer } = account.customer;
  const kit = store.find('instakits', account.instakitId);
  return {
    ...account,
    agentName: getAgentName(store, account.agentId),
    branchName: store.find('branches', account.branchId).name,
    customer: { ...customer, idNumberLast4: getIdNumberLast4(idNumber) },
    ...(account.status !== 'draft' && { kitNumber: kit?.kitNumber ?? null }),
  };
}

/** Formats a draft or an account for a single read. */
export function formatAccount(context, account) {
  const row = formatAccountRow(context, account);
  if (account.agentId === context.agent.id && !isKycVerified(account.status)) {
    row.customer.idNumber = account.customer.idNumber;
  }
  return row;
}

export function formatFollowUp({ store }, { branchId, ...followUp }) {
  const target = findTarget(store, followUp);
  const { fullName, mobile } = target.customer ?? target;
  return {
    ...followUp,
    agentName: getAgentName(store, followUp.agentId),
    customerName: fullName,
    customerMobile: mobile,
  };
}
