import { ACCOUNT_COLUMNS } from '../accounts/queries.js';
import { matchScope } from '../auth/scope.js';
import { createTimeOrder, queryRowsAfterCursor } from '../database/paging.js';
import { queryRow, sql } from '../database/sql.js';
import { FOLLOW_UP_ORDER, IS_OPEN_FOLLOW_UP, SELECT_FOLLOW_UPS } from '../follow-ups/queries.js';

export const IS_PENDING_ACCOUNT = sql`accounts.status <> 'active'`;

const PENDING_ACCOUNT_ORDER = createTimeOrder({
  table: 'accounts',
  column: 'submitted_at',
  field: 'submittedAt',
  direction: 'ASC',
});

/** Selects `kind`, `agent_id` and `due_at` of every pending item in the scope of `query`. */
export function selectPendingItems(caller, query) {
  return sql`
    SELECT 'account' AS kind, agent_id, submitted_at AS due_at FROM accounts
    WHERE ${matchScope('accounts', caller, query)} AND ${IS_PENDING_ACCOUNT}
    UNION ALL
    SELECT 'follow_up', agent_id, due_at FROM follow_ups
    WHERE ${matchScope('follow_ups', caller, query)} AND ${IS_OPEN_FOLLOW_UP}`;
}

export function countPendingItems(database, caller, query, todayRange) {
  return queryRow(
    database,
    sql`SELECT count(*) FILTER (WHERE kind = 'account')::int AS accounts,
          count(*) FILTER (WHERE kind = 'follow_up')::int AS "followUps",
          count(*) FILTER (WHERE due_at < ${todayRange.end})::int AS due
        FROM (${selectPendingItems(caller, query)}) AS items`,
  );
}

/** Returns up to `query.limit` + 1 PendingItems of the kind `account`, earliest due first. */
export async function listAccountItems(database, caller, query) {
  const accounts = await queryRowsAfterCursor(database, {
    select: sql`SELECT ${ACCOUNT_COLUMNS} FROM accounts`,
    conditions: [matchScope('accounts', caller, query), IS_PENDING_ACCOUNT],
    order: PENDING_ACCOUNT_ORDER,
    limit: query.limit,
    cursor: query.cursor,
  });
  return accounts.map((account) => {
    return { id: account.id, kind: 'account', dueAt: account.submittedAt, account, followUp: null };
  });
}

/** As `listAccountItems`, for the kind `follow_up`. */
export async function listFollowUpItems(database, caller, query) {
  const followUps = await queryRowsAfterCursor(database, {
    select: SELECT_FOLLOW_UPS,
    conditions: [matchScope('follow_ups', caller, query), IS_OPEN_FOLLOW_UP],
    order: FOLLOW_UP_ORDER,
    limit: query.limit,
    cursor: query.cursor,
  });
  return followUps.map((followUp) => {
    return { id: followUp.id, kind: 'follow_up', dueAt: followUp.dueAt, account: null, followUp };
  });
}
