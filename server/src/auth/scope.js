import { raw, sql } from '../database/sql.js';
import { ApiError } from '../errors.js';

/**
 * Returns the SQL condition that limits `table` to the caller's scope. Every query of agents'
 * records applies it. `table` needs the columns agent_id and branch_id.
 *
 * @param options.scope 'me', 'branch', or absent for everything that the caller may read.
 * @param options.agentId Narrows 'branch' to one agent.
 */
export function matchScope(table, caller, { scope, agentId } = {}) {
  const isOwn = sql`${raw(table)}.agent_id = ${caller.id}`;
  const isInBranch = sql`${raw(table)}.branch_id = ${caller.branchId}`;
  const isSupervisor = caller.role === 'supervisor';

  if (scope === 'branch') {
    if (!isSupervisor) throw new ApiError('forbidden');
    return agentId ? sql`${isInBranch} AND ${raw(table)}.agent_id = ${agentId}` : isInBranch;
  }
  return isSupervisor && scope !== 'me' ? sql`(${isOwn} OR ${isInBranch})` : isOwn;
}
