import { createPage } from '../database/paging.js';
import { getCurrentRange } from '../records/filters.js';
import { queryPendingRecords } from './queries.js';

function createAccountItem(account) {
  return { id: account.id, kind: 'account', dueAt: account.submittedAt, account, followUp: null };
}

function createFollowUpItem(followUp) {
  return { id: followUp.id, kind: 'follow_up', dueAt: followUp.dueAt, account: null, followUp };
}

/** Agrees with PostgreSQL's order of (timestamptz, uuid), which the cursor relies on. */
function compareItems(first, second) {
  const field = first.dueAt === second.dueAt ? 'id' : 'dueAt';
  return first[field] < second[field] ? -1 : 1;
}

/** Merges one page of each kind. Both start after the same cursor, `[dueAt, id]`. */
export async function listPendingItems(context, { caller, query }) {
  const todayRange = getCurrentRange(context, 'today');
  const records = await queryPendingRecords(context.pool, caller, query, todayRange);
  const { accounts, followUps, counts } = records;

  const items = [...accounts.map(createAccountItem), ...followUps.map(createFollowUpItem)];
  const page = createPage(items.sort(compareItems), query.limit, ({ dueAt, id }) => [dueAt, id]);
  if (!counts) return page;

  const countsByKind = { account: counts.accounts, follow_up: counts.followUps };
  const totalCount = countsByKind[query.kind] ?? counts.accounts + counts.followUps;
  return { ...page, totalCount, counts };
}
