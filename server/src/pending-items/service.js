import { createPage } from '../database/paging.js';
import { getCurrentRange } from '../records/filters.js';
import { countPendingItems, listAccountItems, listFollowUpItems } from './queries.js';

/** Agrees with PostgreSQL's order of (timestamptz, uuid), which the cursor relies on. */
function compareItems(first, second) {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt) || (first.id < second.id ? -1 : 1);
}

/** Merges one page of each kind. Both start after the same cursor, `[dueAt, id]`. */
export async function listPendingItems(context, { caller, query }) {
  const { pool } = context;
  const includesAccounts = query.kind !== 'follow_up';
  const includesFollowUps = query.kind !== 'account';
  const [counts, accountItems, followUpItems] = await Promise.all([
    !query.cursor && countPendingItems(pool, caller, query, getCurrentRange(context, 'today')),
    includesAccounts ? listAccountItems(pool, caller, query) : [],
    includesFollowUps ? listFollowUpItems(pool, caller, query) : [],
  ]);

  const items = [...accountItems, ...followUpItems].sort(compareItems);
  const page = createPage(items, query.limit, ({ dueAt, id }) => [dueAt, id]);
  if (!counts) return page;

  const totalCount =
    (includesAccounts ? counts.accounts : 0) + (includesFollowUps ? counts.followUps : 0);
  return { ...page, totalCount, counts };
}
