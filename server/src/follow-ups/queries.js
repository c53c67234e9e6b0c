import { matchScope } from '../auth/scope.js';
import { buildOrderBy, createTimeOrder, queryPage } from '../database/paging.js';
import { queryRows, selectIsoTime, sql } from '../database/sql.js';

export const FOLLOW_UP_ORDER = createTimeOrder({
  table: 'follow_ups',
  column: 'due_at',
  field: 'dueAt',
  direction: 'ASC',
});

export const IS_OPEN_FOLLOW_UP = sql`follow_ups.done_at IS NULL`;

export const SELECT_FOLLOW_UPS = sql`
  SELECT follow_ups.id, agent_id AS "agentId",
    (SELECT name FROM agents WHERE id = follow_ups.agent_id) AS "agentName",
    CASE WHEN lead_id IS NULL THEN 'account' ELSE 'lead' END AS "targetType",
    coalesce(lead_id, draft_id, account_id) AS "targetId",
    customer.full_name AS "customerName", customer.mobile AS "customerMobile",
    ${selectIsoTime('due_at')} AS "dueAt", note, done_at IS NOT NULL AS done, outcome,
    ${selectIsoTime('done_at')} AS "doneAt",
    version, ${selectIsoTime('created_at')} AS "createdAt"
  FROM follow_ups CROSS JOIN LATERAL (
    SELECT full_name, mobile FROM leads WHERE id = follow_ups.lead_id
    UNION ALL
    SELECT full_name, mobile FROM accounts WHERE id = follow_ups.account_id
    UNION ALL
    SELECT form_values #>> '{customer,fullName}', mobile FROM drafts WHERE id = follow_ups.draft_id
    LIMIT 1
  ) AS customer`;

/** A draft or an account also matches the open follow-ups of its lead. */
function matchTarget(targetType, targetId) {
  if (targetType === 'lead') {
    return targetId ? sql`lead_id = ${targetId}` : sql`lead_id IS NOT NULL`;
  }
  if (!targetId) return sql`lead_id IS NULL`;
  return sql`(
    account_id = ${targetId} OR draft_id = ${targetId} OR (${IS_OPEN_FOLLOW_UP} AND lead_id = (
      SELECT lead_id FROM accounts WHERE id = ${targetId}
      UNION ALL SELECT lead_id FROM drafts WHERE id = ${targetId}
    ))
  )`;
}

export function queryFollowUpPage(database, caller, query) {
  const { targetType, targetId, done, limit, cursor } = query;
  return queryPage(database, {
    select: SELECT_FOLLOW_UPS,
    table: 'follow_ups',
    conditions: [
      matchScope('follow_ups', caller, query),
      targetType && matchTarget(targetType, targetId),
      done === 'false' && IS_OPEN_FOLLOW_UP,
      done === 'true' && sql`NOT ${IS_OPEN_FOLLOW_UP}`,
    ],
    order: FOLLOW_UP_ORDER,
    limit,
    cursor,
  });
}

/** Returns each FollowUp in the caller's scope that matches `condition`, earliest due first. */
export function listFollowUpDetails(database, caller, condition) {
  return queryRows(
    database,
    sql`${SELECT_FOLLOW_UPS} WHERE ${matchScope('follow_ups', caller)} AND (${condition})
        ORDER BY ${buildOrderBy(FOLLOW_UP_ORDER)}`,
  );
}

export async function findFollowUp(database, caller, id) {
  const [followUp] = await listFollowUpDetails(database, caller, sql`follow_ups.id = ${id}`);
  return followUp;
}
