import {
  buildAssignments,
  buildInsert,
  join,
  queryRow,
  queryRows,
  raw,
  sql,
} from '../../database/sql.js';
import { queryRowsByKey } from '../imports/queries.js';

/** The tables whose rows an agent owns, by resource, in the order in which writes lock them. */
export const OWNED_TABLES = {
  leads: 'leads',
  drafts: 'drafts',
  instakits: 'instakits',
  accounts: 'accounts',
  followUps: 'follow_ups',
};

const SELECT_AGENTS = sql`
  SELECT id, name, email, role, branch_id AS "branchId",
    deactivated_at IS NOT NULL AS "isDeactivated"
  FROM agents`;

export function getAgentsByEmail(database, emails) {
  return queryRowsByKey(database, 'email', sql`${SELECT_AGENTS} WHERE email = ANY (${emails})`);
}

/**
 * Returns the agent that matches `condition`. The lock waits for the agent's writes in progress,
 * and blocks further ones until the transaction ends: see `lockCaller`.
 */
export function lockAgent(client, condition) {
  return queryRow(client, sql`${SELECT_AGENTS} WHERE ${condition} FOR UPDATE`);
}

export function describeAgentChange({ id, branchId }, fields) {
  return { resource: 'agents', id, agentId: id, branchId, fields };
}

/** Inserts an agent who has to change the password, and returns the change. */
export async function insertAgent(client, agent, passwordHash) {
  const { id, email, name, role, branchId } = agent;
  const columns = {
    email,
    name,
    role,
    branch_id: branchId,
    password_hash: passwordHash,
    must_change_password: true,
  };
  await queryRows(client, buildInsert('agents', { id, ...columns }));
  return describeAgentChange(agent, Object.keys(columns));
}

export async function updateAgent(client, id, columns) {
  await queryRows(client, sql`UPDATE agents SET ${buildAssignments(columns)} WHERE id = ${id}`);
}

export async function deleteAgentSessions(client, agentId) {
  await queryRows(client, sql`DELETE FROM sessions WHERE agent_id = ${agentId}`);
}

export async function hasRecords(database, agentId) {
  const checks = Object.values(OWNED_TABLES).map(
    (table) => sql`EXISTS (SELECT FROM ${raw(table)} WHERE agent_id = ${agentId})`,
  );
  const row = await queryRow(database, sql`SELECT ${join(checks, ' OR ')} AS "hasRecords"`);
  return row.hasRecords;
}

export function describeOwnerChange(resource, id, sourceAgent, targetAgent) {
  const isSameBranch = sourceAgent.branchId === targetAgent.branchId;
  return {
    resource,
    id,
    agentId: targetAgent.id,
    branchId: targetAgent.branchId,
    fields: isSameBranch ? ['agent_id'] : ['agent_id', 'branch_id'],
    details: { fromAgentId: sourceAgent.id, toAgentId: targetAgent.id },
  };
}

/** Gives every row of `resource` that `sourceAgent` owns to `targetAgent`. Returns the changes. */
export async function moveOwnedRows(client, resource, sourceAgent, targetAgent) {
  // updated_at is kept, because it orders the drafts by the agents' own work.
  const versionAssignment = raw(resource === 'instakits' ? '' : ', version = version + 1');
  const rows = await queryRows(
    client,
    sql`UPDATE ${raw(OWNED_TABLES[resource])}
        SET agent_id = ${targetAgent.id}, branch_id = ${targetAgent.branchId} ${versionAssignment}
        WHERE agent_id = ${sourceAgent.id} RETURNING id`,
  );
  return rows.map(({ id }) => describeOwnerChange(resource, id, sourceAgent, targetAgent));
}
