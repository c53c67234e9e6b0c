import { ACCOUNT_COLUMNS } from '../accounts/queries.js';
import { matchScope } from '../auth/scope.js';
import { createTimeOrder, selectRowsAfterCursor } from '../database/paging.js';
import { queryRow, selectJsonArray, sql } from '../database/sql.js';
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

function selectCounts(caller, query, todayRange) {
  return sql`(
    SELECT json_build_object(
      'accounts', count(*) FILTER (WHERE kind = 'account'),
      'followUps', count(*) FILTER (WHERE kind = 'follow_up'),
      'due', count(*) FILTER (WHERE due_at < ${todayRange.end})
    ) FROM (${selectPendingItems(caller, query)}) AS items
  )`;
}

/**
 * Returns `{ accounts, followUps, counts }`: up to `query.limit` + 1 rows of each kind that
 * `query.kind` allows, earliest due first. `counts` is null when `query` has a cursor.
 */
export function queryPendingRecords(database, caller, query, todayRange) {
  const { kind, limit, cursor } = query;
  const selectKind = (rowKind, options) =>
    kind && kind !== rowKind
      ? sql`'[]'::json`
      : selectJsonArray(selectRowsAfterCursor({ ...options, limit, cursor }));

  const accounts = selectKind('account', {
    select: sql`SELECT ${ACCOUNT_COLUMNS} FROM accounts`,
    conditions: [matchScope('accounts', caller, query), IS_PENDING_ACCOUNT],
    order: PENDING_ACCOUNT_ORDER,
  });
  const followUps = selectKind('follow_up', {
    select: SELECT_FOLLOW_UPS,
    conditions: [matchScope('follow_ups', caller, query), IS_OPEN_FOLLOW_UP],
    order: FOLLOW_UP_ORDER,
  });
  const counts = cursor ? sql`NULL` : selectCounts(caller, query, todayRange);
  return queryRow(
    database,
    sql`SELECT ${accounts} AS accounts, ${followUps} AS "followUps", ${counts} AS counts`,
  );
}
