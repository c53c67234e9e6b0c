import { matchesSearch, parseMobile, parseSearch } from '@swagat/rules';

import { useScope } from '../context/ScopeContext';
import { useRuntime } from '../context/SessionContext';
import { deleteLead } from '../sync/actions';
import { COMMAND_TYPES } from '../sync/commands';
import { createComparison, createPeriodTest } from './listItems';
import { useNewId, useQueuedMutation } from './useQueuedMutation';
import { useRecordList } from './useRecordList';
import { useRecordQuery } from './useRecordQuery';
import { useRecords } from './useRecords';
import { useServerQuery } from './useServerQuery';

const LEAD_LIST = {
  name: 'leadList',
  resources: ['leads'],
  fetchPage: (api, parameters) => api.listLeads(parameters),
  groupItems: (leads) => ({ leads }),
  compare: createComparison((lead) => lead.createdAt, 'newestFirst'),
  isServerOnly: ({ convertedIn }) => Boolean(convertedIn),
  createMatcher({ search, priority, status, convertedIn }, timeZone) {
    const parsedSearch = parseSearch(search);
    const isInPeriod = createPeriodTest(convertedIn, timeZone);
    return (lead) =>
      (!priority || lead.priority === priority) &&
      (!status || lead.status === status) &&
      isInPeriod(lead.convertedAt) &&
      matchesSearch(lead, parsedSearch);
  },
};

/** @param filters `{ search, priority, status, convertedIn }`, within the current scope. */
export function useLeadListQuery(filters) {
  const { scope, agentId } = useScope();
  return useRecordList(LEAD_LIST, { ...filters, scope, agentId });
}

export function useLeadQuery(id) {
  return useRecordQuery({ resource: 'leads', id, fetchRecord: (api) => api.getLead(id) });
}

function listStoredMatches({ leads, accounts }, mobile) {
  const leadMatches = [...leads.values()]
    .filter((lead) => lead.mobile === mobile)
    .map(({ id, fullName }) => ({ type: 'lead', id, fullName }));
  const accountMatches = [...accounts.values()]
    .filter(({ customer }) => customer.mobile === mobile)
    .map(({ id, customer }) => ({ type: 'account', id, fullName: customer.fullName }));
  return [...leadMatches, ...accountMatches];
}

/**
 * Finds who else has the typed mobile. Returns `{ matches, isHeldByColleague }`, where `matches`
 * are the agent's own `{ type, id, fullName }`, apart from `excludedIds`.
 */
export function useMobileMatchesQuery(mobileText, excludedIds) {
  const { value: mobile } = parseMobile(mobileText);
  const records = useRecords();
  const { data } = useServerQuery({
    queryKey: ['mobileMatches', { mobile }],
    fetchData: (api) => api.lookUpMobile(mobile),
    enabled: Boolean(mobile),
    // Asked once each time that the number is shown, and not again after every autosave.
    staleTime: 'static',
    gcTime: 0,
  });
  const allMatches = mobile
    ? [...listStoredMatches(records, mobile), ...(data?.matches ?? [])]
    : [];
  const matchesById = new Map(allMatches.map((match) => [match.id, match]));
  excludedIds.forEach((id) => matchesById.delete(id));
  return {
    matches: [...matchesById.values()],
    isHeldByColleague: data?.isHeldByColleague ?? false,
  };
}

/**
 * A queued mutation that takes the `values` of `validateLead`, with the `leadId` that it writes.
 * @param lead The lead as the form opened with it, or undefined to create one.
 */
export function useSaveLeadMutation(lead) {
  const newLead = { id: useNewId(), version: 0 };
  const mutation = useQueuedMutation((values) =>
    COMMAND_TYPES.saveLead.create(lead ?? newLead, values),
  );
  return { ...mutation, leadId: (lead ?? newLead).id };
}

/** A queued mutation that takes `{ to, note }`. */
export function useChangeLeadStatusMutation(lead) {
  return useQueuedMutation((change) => COMMAND_TYPES.changeLeadStatus.create(lead, change));
}

/** Returns `deleteLead(lead)`, which rejects with the code `offline` without a connection. */
export function useDeleteLeadMutation() {
  const runtime = useRuntime();
  return (lead) => deleteLead(runtime, lead);
}
