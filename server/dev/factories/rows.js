import { randomUUID } from 'node:crypto';
import { buildInsert, queryRows } from '../../src/database/sql.js';

export async function insertRow(database, table, row) {
  await queryRows(database, buildInsert(table, row));
}

/** Returns the fields that every record of `agent` has. */
export function createRecordDefaults(clock, agent) {
  const owner = { agentId: agent.id, branchId: agent.branchId };
  return { id: randomUUID(), ...owner, version: 1, createdAt: clock.now() };
}

export function convertToRecordColumns({ id, agentId, branchId, version, createdAt, updatedAt }) {
  const timestamps = { created_at: createdAt, updated_at: updatedAt ?? createdAt };
  return { id, agent_id: agentId, branch_id: branchId, version, ...timestamps };
}
