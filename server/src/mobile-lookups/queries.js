import { queryRows, sql } from '../database/sql.js';

/**
 * Returns the leads and accounts with `mobile` that the caller owns or that are in the caller's
 * branch, newest first. This is wider than an agent's scope, so a colleague's record yields only
 * `isOwn: false`.
 */
export function listMobileHolders(database, caller, mobile) {
  return queryRows(
    database,
    sql`SELECT type, agent_id = ${caller.id} AS "isOwn",
          CASE WHEN agent_id = ${caller.id} THEN id END AS id,
          CASE WHEN agent_id = ${caller.id} THEN full_name END AS "fullName"
        FROM (
          SELECT 'lead' AS type, id, full_name, agent_id, branch_id, mobile, created_at FROM leads
          UNION ALL
          SELECT 'account', id, full_name, agent_id, branch_id, mobile, submitted_at FROM accounts
        ) AS holders
        WHERE mobile = ${mobile} AND (agent_id = ${caller.id} OR branch_id = ${caller.branchId})
        ORDER BY created_at DESC, type`,
  );
}
