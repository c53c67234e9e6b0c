import {
  canChangeLeadStatus,
  combineResults,
  matchesSearch,
  parseMobile,
  parseSearch,
  validateLead,
  validateStatusNote,
} from '@swagat/rules';
import { ApiError, requireValid, requireVersion } from '../errors';
import { insertLead, insertStatusEvent, removeDraft, removeFollowUps } from '../records';
import {
  createPage,
  createSinglePage,
  findOwned,
  findReadable,
  isInPeriod,
  listInScope,
  matchesFields,
  requireUnusedId,
  sortDescending,
} from '../scope';
import { formatLead, formatLeadRow } from '../views';

function findUnconvertedLead(context) {
  const lead = findOwned(context, 'leads');
  if (lead.status === 'converted') throw new ApiError('lead_converted');
  return lead;
}

export const leadRoutes = {
  'GET /leads'(context) {
    const { query } = context;
    const leads = listInScope(context, 'leads').filter(
      (lead) =>
        matchesSearch(lead, parseSearch(query.search ?? '')) &&
        matchesFields(lead, query, ['priority', 'status']) &&
        isInPeriod(context, lead.convertedAt, query.convertedIn),
    );
    return { body: createPage(context, sortDescending(leads, 'createdAt'), formatLeadRow) };
  },

  'POST /leads'(context) {
    const { store, agent, body } = context;
    const values = requireValid(validateLead(body));
    requireUnusedId(context, 'leads', body.id);
    const lead = insertLead(store, agent, { id: body.id, ...values });
    return { status: 201, body: formatLead(context, lead) };
  },

  'GET /leads/{id}': (context) => ({ body: formatLead(context, findReadable(context, 'leads')) }),

  'PATCH /leads/{id}'(context) {
    const { store, body } = context;
    const lead = findOwned(context, 'leads');
    const values = requireValid(validateLead({ ...lead, ...body }));
    requireVersion(lead, body.version);
    return { body: formatLead(context, store.update('leads', lead.id, values)) };
  },

  'DELETE /leads/{id}'(context) {
    const { store } = context;
    const lead = findUnconvertedLead(context);
    const { draftId } = formatLead(context, lead);
    if (draftId) removeDraft(store, draftId);
    removeFollowUps(store, lead.id);
    store.remove('leads', lead.id);
    return { status: 204 };
  },

  'GET /leads/{id}/status-events'(context) {
    const { statusEvents } = formatLead(context, findReadable(context, 'leads'));
    return { body: createSinglePage(statusEvents) };
  },

  'POST /leads/{id}/status-events'(context) {
    const { store, body } = context;
    const lead = findUnconvertedLead(context);
    const { note } = requireValid(validateStatusNote(body));
    if (!canChangeLeadStatus(lead.status, body.to)) throw new ApiError('status_transition_invalid');
    insertStatusEvent(store, lead, { from: lead.status, to: body.to, note });
    store.update('leads', lead.id, { status: body.to });
    return { status: 201, body: formatLead(context, lead) };
  },

  'POST /mobile-lookups'({ store, agent, body }) {
    const { mobile } = requireValid(combineResults({ mobile: parseMobile(body.mobile) }));
    const holders = [
      ...store.leads.map((lead) => ({ ...lead, type: 'lead' })),
      ...store.accounts.map((account) => ({ ...account, ...account.customer, type: 'account' })),
    ].filter((holder) => holder.mobile === mobile && holder.branchId === agent.branchId);
    const ownHolders = holders.filter(({ agentId }) => agentId === agent.id);
    const matches = ownHolders
      .slice(0, 5)
      .map(({ type, id, fullName }) => ({ type, id, fullName }));
    return { body: { matches, isHeldByColleague: holders.length > ownHolders.length } };
  },
};
