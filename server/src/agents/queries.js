import { queryRows, sql } from '../database/sql.js';

/** Selects `id` and `name` of the branch's active agents. */
export function selectBranchAgents(branchId) {
  return sql`SELECT id, name FROM agents WHERE branch_id = ${branchId} AND deactivated_at IS NULL`;
}

export function listBranchAgents(database, branchId) {
  return queryRows(database, sql`${selectBranchAgents(branchId)} ORDER BY name, id`);
}
