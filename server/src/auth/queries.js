import { queryRow, queryRows, sql } from '../database/sql.js';

const AGENT_COLUMNS = sql`
  agents.id, agents.name, agents.email, agents.branch_id AS "branchId", agents.role,
  agents.must_change_password AS "mustChangePassword", agents.created_at AS "createdAt"`;

/** Returns the active Agent with `email`, with `passwordHash`. */
export function findAgentByEmail(database, email) {
  return queryRow(
    database,
    sql`SELECT ${AGENT_COLUMNS}, password_hash AS "passwordHash" FROM agents
        WHERE email = ${email} AND deactivated_at IS NULL`,
  );
}

function matchValidSession(now) {
  return sql`expires_at > ${now} AND deactivated_at IS NULL`;
}

export function findSessionAgent(database, tokenHash, now) {
  return queryRow(
    database,
    sql`SELECT ${AGENT_COLUMNS} FROM sessions JOIN agents ON agents.id = sessions.agent_id
        WHERE token_hash = ${tokenHash} AND ${matchValidSession(now)}`,
  );
}

/**
 * Locks the caller's row of agents against operator commands, which lock it FOR UPDATE. One agent's
 * writes do not block each other. Returns false if the token or the branch is no longer valid.
 */
export async function lockCaller(client, { tokenHash, branchId }, now) {
  const rows = await queryRows(
    client,
    sql`SELECT FROM sessions JOIN agents ON agents.id = sessions.agent_id
        WHERE token_hash = ${tokenHash} AND branch_id = ${branchId} AND ${matchValidSession(now)}
        FOR KEY SHARE OF agents`,
  );
  return rows.length > 0;
}

/** Returns `{ tokenHash, role, branchId }` for each of `tokenHashes` that is still valid. */
export function listValidSessions(database, tokenHashes, now) {
  return queryRows(
    database,
    sql`SELECT token_hash AS "tokenHash", role, branch_id AS "branchId"
        FROM sessions JOIN agents ON agents.id = sessions.agent_id
        WHERE token_hash = ANY (${tokenHashes}) AND ${matchValidSession(now)}`,
  );
}

/**
 * Returns false if the agent's password is no longer `passwordHash`. The row lock keeps a sign-in
 * that overlaps a password change from outliving the revocation of the agent's sessions.
 */
export async function insertSession(
  database,
  { tokenHash, agentId, passwordHash, now, expiresAt },
) {
  const rows = await queryRows(
    database,
    sql`INSERT INTO sessions (token_hash, agent_id, created_at, expires_at)
        SELECT ${tokenHash}, id, ${now}, ${expiresAt} FROM agents
        WHERE id = ${agentId} AND password_hash = ${passwordHash} FOR SHARE
        RETURNING agent_id`,
  );
  return rows.length > 0;
}

export async function deleteSession(database, tokenHash) {
  await queryRows(database, sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export async function deleteOtherSessions(database, { id, tokenHash }) {
  await queryRows(
    database,
    sql`DELETE FROM sessions WHERE agent_id = ${id} AND token_hash <> ${tokenHash}`,
  );
}

/** Returns false if the agent's password is no longer `currentHash`. */
export async function replacePasswordHash(database, agentId, { currentHash, newHash }) {
  const rows = await queryRows(
    database,
    sql`UPDATE agents SET password_hash = ${newHash}, must_change_password = false
        WHERE id = ${agentId} AND password_hash = ${currentHash} RETURNING id`,
  );
  return rows.length > 0;
}
