// Statements shared by the versioned records that agents own.
import { isDeepStrictEqual } from 'node:util';
import { matchScope } from '../auth/scope.js';
import { buildAssignments, buildInsert, queryRow, queryRows, raw, sql } from '../database/sql.js';
import { ApiError } from '../errors.js';

const TABLES_BY_RESOURCE = {
  leads: 'leads',
  drafts: 'drafts',
  accounts: 'accounts',
  followUps: 'follow_ups',
};

// Columns that are derived from others, or that every write sets, are not audited.
const UNAUDITED_COLUMNS = /^(id|version|created_at|updated_at|search_name|id_number_last4)$/;
const CHANGE_COLUMNS = sql`id, agent_id AS "agentId", branch_id AS "branchId", version`;

function listAuditedFields(columns) {
  return Object.keys(columns).filter((name) => !UNAUDITED_COLUMNS.test(name));
}

async function findTombstoneOwnerId(database, resource, id) {
  const tombstone = await queryRow(
    database,
    sql`SELECT agent_id FROM tombstones WHERE record_id = ${id} AND resource = ${resource}`,
  );
  return tombstone?.agent_id;
}

export async function findOwnerId(database, resource, id) {
  const table = raw(TABLES_BY_RESOURCE[resource]);
  const row = await queryRow(database, sql`SELECT agent_id FROM ${table} WHERE id = ${id}`);
  return row?.agent_id;
}

/** Returns the error for a write to a record that is not in the caller's scope. */
export async function createMissingRecordError(database, caller, resource, id) {
  const isOwnTombstone = (await findTombstoneOwnerId(database, resource, id)) === caller.id;
  return new ApiError(isOwnTombstone ? 'record_deleted' : 'not_found');
}

/**
 * Locks the caller's record until the transaction ends, and returns its row with the table's
 * column names. To avoid deadlocks, lock in the order agent, lead, draft, kit, account, follow-up.
 * @throws `not_found`, `record_deleted`, or `forbidden` for a supervisor's write to a colleague's.
 */
export async function lockOwnRecord(client, caller, resource, id) {
  const table = TABLES_BY_RESOURCE[resource];
  const row = await queryRow(
    client,
    sql`SELECT ${raw(table)}.* FROM ${raw(table)}
        WHERE id = ${id} AND ${matchScope(table, caller)} FOR UPDATE`,
  );
  if (!row) throw await createMissingRecordError(client, caller, resource, id);
  if (row.agent_id !== caller.id) throw new ApiError('forbidden');
  return row;
}

export function assertVersion(row, expectedVersion) {
  if (row.version !== expectedVersion) throw new ApiError('version_conflict');
}

/** Inserts `row`, and returns its change, or undefined if its id exists. */
export async function insertRecord(client, resource, row) {
  const change = await queryRow(
    client,
    sql`${buildInsert(TABLES_BY_RESOURCE[resource], row)}
        ON CONFLICT (id) DO NOTHING RETURNING ${CHANGE_COLUMNS}`,
  );
  return change && { resource, ...change, fields: listAuditedFields(row) };
}

/**
 * Inserts a record of the caller under the client-supplied `columns.id`, and returns its change.
 * @throws `version_conflict`, `record_deleted` or `id_unavailable` if the id was used before.
 */
export async function createOwnRecord(client, caller, resource, columns, now) {
  const owner = { agent_id: caller.id, branch_id: caller.branchId };
  const row = { ...owner, ...columns, created_at: now, updated_at: now };
  const change = await insertRecord(client, resource, row);
  if (!change) {
    const isOwn = (await findOwnerId(client, resource, row.id)) === caller.id;
    throw new ApiError(isOwn ? 'version_conflict' : 'id_unavailable');
  }
  // This follows the insert, which waits for a concurrent deletion of the same id to commit.
  const formerOwnerId = await findTombstoneOwnerId(client, resource, row.id);
  if (formerOwnerId) {
    throw new ApiError(formerOwnerId === caller.id ? 'record_deleted' : 'id_unavailable');
  }
  return change;
}

/**
 * Sets `columns` on the locked `row`, raises its version by 1, and returns its change, whose
 * `fields` are the columns that differ from `row`.
 */
export async function updateRecord(client, resource, row, columns, now) {
  const change = await queryRow(
    client,
    sql`UPDATE ${raw(TABLES_BY_RESOURCE[resource])}
        SET ${buildAssignments({ ...columns, updated_at: now })}, version = version + 1
        WHERE id = ${row.id} RETURNING ${CHANGE_COLUMNS}`,
  );
  const isChanged = (name) => !isDeepStrictEqual(row[name], columns[name]);
  return { resource, ...change, fields: listAuditedFields(columns).filter(isChanged) };
}

/** Deletes the records that match `condition`, leaves their tombstones, and returns the changes. */
export async function deleteRecords(client, resource, condition, now) {
  const changes = await queryRows(
    client,
    sql`WITH deleted AS (
          DELETE FROM ${raw(TABLES_BY_RESOURCE[resource])} WHERE ${condition}
          RETURNING id, agent_id, branch_id, version
        ), stored_tombstones AS (
          INSERT INTO tombstones (resource, record_id, agent_id, deleted_at)
          SELECT ${resource}, id, agent_id, ${now} FROM deleted
        )
        SELECT ${CHANGE_COLUMNS} FROM deleted`,
  );
  return changes.map((change) => ({ resource, ...change }));
}
