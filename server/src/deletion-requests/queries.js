import { matchScope } from '../auth/scope.js';
import { queryRow, queryRows, sql } from '../database/sql.js';

/** Newest first. A request concerns the agent's personal data, so no supervisor reads it. */
export function listOwnDeletionRequests(database, caller) {
  return queryRows(
    database,
    sql`SELECT id, agent_id AS "agentId", requested_at AS "requestedAt", status
        FROM deletion_requests WHERE ${matchScope('deletion_requests', caller, { scope: 'me' })}
        ORDER BY requested_at DESC, id DESC`,
  );
}

/** Returns the new request's id, or undefined if the agent already has an open request. */
export async function insertDeletionRequest(client, agentId, now) {
  const row = await queryRow(
    client,
    sql`INSERT INTO deletion_requests (agent_id, requested_at) VALUES (${agentId}, ${now})
        ON CONFLICT (agent_id) WHERE status = 'open' DO NOTHING RETURNING id`,
  );
  return row?.id;
}
