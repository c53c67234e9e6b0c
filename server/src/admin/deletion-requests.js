import { deleteEmailCounters } from '../auth/rate-limits.js';
import { queryRows, sql } from '../database/sql.js';
import { idSchema } from '../http/schemas.js';
import { OperatorError } from '../operator-error.js';
import { hasRecords, lockAgent } from './agents/queries.js';
import { countOwnedChanges, moveRecords, updateAgentAndSignOut } from './agents/service.js';
import { auditCommand, executeOperatorWrite } from './operator-write.js';

const ERASED_AGENT_NAME = 'Former agent';

/** Returns the requests, oldest first. */
export async function listDeletionRequests(context, { includesCompleted = false }) {
  const requests = await queryRows(
    context.pool,
    sql`SELECT requests.id, status, requested_at AS "requestedAt", agents.name, agents.email,
          branches.code AS "branchCode"
        FROM deletion_requests AS requests
          JOIN agents ON agents.id = requests.agent_id JOIN branches ON branches.id = agents.branch_id
        WHERE status = 'open' OR ${includesCompleted} ORDER BY requested_at, requests.id`,
  );
  await auditCommand(context, {
    action: 'deletion_request.list',
    resource: 'exports',
    details: { rowCount: requests.length },
  });
  return requests;
}

/** Marks the open request as done, and returns its agent, locked. */
async function closeRequest(client, id, now) {
  const isOpenRequest = sql`id = ${id} AND status = 'open'`;
  const isRequester = sql`id = (SELECT agent_id FROM deletion_requests WHERE ${isOpenRequest})`;
  const agent = idSchema.safeParse(id).success && (await lockAgent(client, isRequester));
  if (!agent) throw new OperatorError(`No open deletion request has the id "${id}".`);
  await queryRows(
    client,
    sql`UPDATE deletion_requests SET status = 'done', completed_at = ${now} WHERE ${isOpenRequest}`,
  );
  return agent;
}

/**
 * Disables sign-in, erases the agent's name and e-mail address, and reassigns their records.
 * @param options `targetEmail` and `canChangeBranch` are as for `moveRecords`.
 * @returns The number of moved rows by resource.
 */
export function completeDeletionRequest(context, { id, isDryRun, ...target }) {
  return executeOperatorWrite(context, {
    action: 'deletion_request.complete',
    isDryRun,
    async apply(client, now) {
      const agent = await closeRequest(client, id, now);
      if (!target.targetEmail && (await hasRecords(client, agent.id))) {
        throw new OperatorError(`${agent.email} has records or kits. Name a colleague with --to.`);
      }
      const movedRecords = target.targetEmail ? await moveRecords(client, agent, target) : [];
      if (agent.email) await deleteEmailCounters(client, context.keyring, agent.email);
      const erasure = await updateAgentAndSignOut(client, agent, {
        name: ERASED_AGENT_NAME,
        email: null,
        password_hash: null,
        ...(!agent.isDeactivated && { deactivated_at: now }),
      });

      const counts = countOwnedChanges(movedRecords);
      const owner = { agentId: agent.id, branchId: agent.branchId };
      const completion = { resource: 'deletionRequests', id: id.toLowerCase(), ...owner };
      return { changes: [completion, ...erasure, ...movedRecords], result: counts };
    },
  });
}
