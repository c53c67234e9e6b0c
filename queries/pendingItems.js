import { getDueSection, PENDING_ACCOUNT_STATUSES } from '@swagat/rules';
import { useMemo } from 'react';

import { useBankCalendar } from '../context/BankCalendarContext';
import { useScope } from '../context/ScopeContext';
import { createComparison, listStoredItems } from './listItems';
import { useRecordList } from './useRecordList';
import { useSnapshot } from './useRecords';

// A pending item is an account or a follow-up.
export function getPendingKind(item) {
  return item.targetType ? 'follow_up' : 'account';
}

export function getPendingDueAt(item) {
  return item.dueAt ?? item.submittedAt;
}

function isFollowUp(item) {
  return getPendingKind(item) === 'follow_up';
}

function isPending(item) {
  return isFollowUp(item) ? !item.done : PENDING_ACCOUNT_STATUSES.includes(item.status);
}

const PENDING_LIST = {
  name: 'pendingList',
  resources: ['accounts', 'followUps'],
  async fetchPage(api, parameters) {
    const page = await api.listPendingItems(parameters);
    return { ...page, items: page.items.map(({ account, followUp }) => account ?? followUp) };
  },
  groupItems: (items) => ({
    accounts: items.filter((item) => !isFollowUp(item)),
    followUps: items.filter(isFollowUp),
  }),
  compare: createComparison(getPendingDueAt, 'oldestFirst'),
  createMatcher:
    ({ kind }) =>
    (item) =>
      isPending(item) && (!kind || getPendingKind(item) === kind),
};

function countPendingItems(records, todayRange) {
  const items = listStoredItems({ ...PENDING_LIST, records, matches: isPending });
  const followUpCount = items.filter(isFollowUp).length;
  const dueItems = items.filter(
    (item) => getDueSection(getPendingDueAt(item), todayRange) !== 'upcoming',
  );
  return { accounts: items.length - followUpCount, followUps: followUpCount, due: dueItems.length };
}

function usePendingList(filters) {
  const { todayRange } = useBankCalendar();
  const hasSnapshot = useSnapshot() !== null;
  const { listProps, firstPage, isStored, records } = useRecordList(PENDING_LIST, filters);
  const serverCounts = firstPage?.counts;

  const counts = useMemo(() => {
    // The snapshot has all of the agent's pending items, so with the queue it gives exact counts.
    const hasUnsentWork = [...records.changedIds].some(
      (id) => (records.accounts.get(id) ?? records.followUps.get(id))?.syncState,
    );
    const isCountedOnPhone = filters.scope === 'me' && hasSnapshot && (isStored || hasUnsentWork);
    return isCountedOnPhone ? countPendingItems(records, todayRange) : serverCounts;
  }, [filters.scope, hasSnapshot, isStored, records, serverCounts, todayRange]);

  return { listProps, counts };
}

/**
 * Returns `{ listProps, counts }`. `counts` is `{ accounts, followUps, due }` once it is known.
 * @param {'account' | 'follow_up' | null} kind
 */
export function usePendingListQuery(kind) {
  const { scope, agentId } = useScope();
  return usePendingList({ kind, scope, agentId });
}

/** The number of the agent's own items that are overdue or due today. */
export function useDueCount() {
  return usePendingList({ scope: 'me' }).counts?.due ?? 0;
}
