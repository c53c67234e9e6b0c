import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useScope } from '../context/ScopeContext';
import { useRuntime, useSession } from '../context/SessionContext';
import { COMMAND_TYPES } from '../sync/commands';
import { createComparison } from './listItems';
import { useNewId, useQueuedMutation } from './useQueuedMutation';
import { createListQueryOptions, useRecordList } from './useRecordList';
import { useCanFetch } from './useServerQuery';

const FOLLOW_UP_LIST = {
  name: 'followUpList',
  resources: ['followUps'],
  firstPageSize: 100,
  fetchPage: (api, parameters) => api.listFollowUps(parameters),
  groupItems: (followUps) => ({ followUps }),
  compare: createComparison((followUp) => followUp.dueAt, 'oldestFirst'),
  createMatcher:
    ({ targetId, leadId }) =>
    (followUp) =>
      followUp.targetId === targetId || (followUp.targetId === leadId && !followUp.done),
};

function getTargetType(record) {
  return record.customer ? 'account' : 'lead';
}

/** The caller's widest scope, so that the request does not depend on who owns the target. */
function useRequestScope() {
  return useScope().isSupervisor ? 'branch' : 'me';
}

/**
 * The follow-ups of a lead, a draft or an account, by due time. An account also has the open
 * follow-ups of its lead.
 */
export function useFollowUpListQuery(record) {
  const { agent } = useSession();
  const target = { targetType: getTargetType(record), targetId: record.id };
  return useRecordList(
    FOLLOW_UP_LIST,
    { ...target, leadId: record.leadId, scope: record.agentId === agent.id ? 'me' : 'branch' },
    { ...target, scope: useRequestScope() },
  );
}

/**
 * Requests a record's follow-ups together with the record, instead of after it.
 * @param {'lead' | 'account'} targetType
 * @param recordQuery The result of `useRecordQuery` for `targetId`.
 */
export function useFollowUpPrefetch(targetType, targetId, recordQuery) {
  const queryClient = useQueryClient();
  const { api } = useRuntime();
  const scope = useRequestScope();
  const shouldFetch = useCanFetch() && recordQuery.isLoading;

  useEffect(() => {
    if (!shouldFetch) return;
    const parameters = { targetType, targetId, scope };
    queryClient.prefetchInfiniteQuery(createListQueryOptions(FOLLOW_UP_LIST, api, parameters));
  }, [api, queryClient, scope, shouldFetch, targetId, targetType]);
}

/**
 * A queued mutation that takes the `values` of `validateFollowUp`.
 * @param options.followUp The follow-up to reschedule, as the form opened with it.
 * @param options.target The lead, draft or account to add a follow-up to.
 */
export function useSaveFollowUpMutation({ followUp, target }) {
  const id = useNewId();
  function createNewFollowUp() {
    const { fullName: customerName, mobile: customerMobile } = target.customer ?? target;
    return {
      id,
      version: 0,
      targetType: getTargetType(target),
      targetId: target.id,
      customerName,
      customerMobile,
    };
  }
  return useQueuedMutation((values) =>
    COMMAND_TYPES.saveFollowUp.create(followUp ?? createNewFollowUp(), values),
  );
}

/** A queued mutation that takes the `values` of `validateFollowUpCompletion`. */
export function useCompleteFollowUpMutation(followUp) {
  const nextId = useNewId();
  return useQueuedMutation(({ outcome, next }) =>
    COMMAND_TYPES.completeFollowUp.create(followUp, {
      outcome,
      next: next && { ...next, id: nextId },
    }),
  );
}
