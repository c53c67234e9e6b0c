import { ACCOUNT_COLUMNS } from '../accounts/queries.js';
import { matchScope } from '../auth/scope.js';
import { createTimeOrder, queryPageJson, selectRowsAfterCursor } from '../database/paging.js';
import { join, selectIsoTime, sql } from '../database/sql.js';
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

function selectSummary(caller, query, todayRange) {
  const matchesKind = query.kind ? sql`kind = ${query.kind}` : sql`true`;
  return sql`(
    SELECT json_build_object(
      'totalCount', count(*) FILTER (WHERE ${matchesKind}),
      'counts', json_build_object(
        'accounts', count(*) FILTER (WHERE kind = 'account'),
        'followUps', count(*) FILTER (WHERE kind = 'follow_up'),
        'due', count(*) FILTER (WHERE due_at < ${todayRange.end})
      )
    ) FROM (${selectPendingItems(caller, query)}) AS items
  )`;
}

/** Selects `id`, `kind` and `due_at` of the page, merged from one indexed page of each kind. */
function selectPageKeys(caller, query) {
  const { kind, limit, cursor } = query;
  const optionsByKind = {
    account: {
      select: sql`SELECT id, 'account' AS kind, submitted_at AS due_at FROM accounts`,
      conditions: [matchScope('accounts', caller, query), IS_PENDING_ACCOUNT],
      order: PENDING_ACCOUNT_ORDER,
    },
    follow_up: {
      select: sql`SELECT id, 'follow_up' AS kind, due_at FROM follow_ups`,
      conditions: [matchScope('follow_ups', caller, query), IS_OPEN_FOLLOW_UP],
      order: FOLLOW_UP_ORDER,
    },
  };
  const pages = (kind ? [optionsByKind[kind]] : Object.values(optionsByKind)).map(
    (options) => sql`(${selectRowsAfterCursor({ ...options, limit, cursor })})`,
  );
  return sql`SELECT * FROM (${join(pages, ' UNION ALL ')}) AS merged ORDER BY due_at, id LIMIT ${limit + 1}`;
}

/** Returns a page of pending items as JsonText, earliest due first. The first has the counts. */
export function queryPendingPage(database, caller, query, todayRange) {
  const selectRows = sql`
    SELECT id, kind, ${selectIsoTime('due_at')} AS "dueAt",
      CASE kind WHEN 'account' THEN (
        SELECT to_json(account)
        FROM (SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE accounts.id = keys.id) AS account
      ) END AS account,
      CASE kind WHEN 'follow_up' THEN (
        SELECT to_json(follow_up)
        FROM (${SELECT_FOLLOW_UPS} WHERE follow_ups.id = keys.id) AS follow_up
      ) END AS "followUp"
    FROM (${selectPageKeys(caller, query)}) AS keys ORDER BY due_at, id`;
  return queryPageJson(database, {
    selectRows,
    summary: query.cursor ? undefined : selectSummary(caller, query, todayRange),
    limit: query.limit,
    getKey: ({ dueAt, id }) => [dueAt, id],
  });
}
