import { useSession } from '../context/SessionContext';
import { COMMAND_TYPES } from '../sync/commands';
import { createComparison } from './listItems';
import { useNewId, useQueuedMutation } from './useQueuedMutation';
import { useRecordList } from './useRecordList';

const FOLLOW_UP_LIST = {
  name: 'followUpList',
  resources: ['followUps'],
  pageSize: 100,
  fetchPage: (api, { leadId: _leadId, ...parameters }) => api.listFollowUps(parameters),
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

/**
 * The follow-ups of a lead, a draft or an account, by due time. An account also has the open
 * follow-ups of its lead.
 */
export function useFollowUpListQuery(record) {
  const { agent } = useSession();
  return useRecordList(FOLLOW_UP_LIST, {
    scope: record.agentId === agent.id ? 'me' : 'branch',
    targetType: getTargetType(record),
    targetId: record.id,
    leadId: record.leadId,
  });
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
