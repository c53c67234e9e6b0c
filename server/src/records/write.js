// A "change" describes one written record: `{ resource, id, agentId, branchId, version?, fields?,
// details? }`. The changes of a write become its audit rows, its idempotency record and its events.
import { lockCaller } from '../auth/queries.js';
import { empty, queryRow, queryRows, runTransaction, sql } from '../database/sql.js';
import { ApiError } from '../errors.js';

function buildAuditInsert({ actor, action, now, changes }) {
  return sql`
    INSERT INTO audit_log
      (occurred_at, actor_type, actor_id, action, resource, record_id, fields, details)
    SELECT ${now}, ${actor.type}, ${actor.id}, ${action}, resource, id, coalesce(fields, '{}'), details
    FROM jsonb_to_recordset(${JSON.stringify(changes)})
      AS changes (resource text, id text, fields text[], details jsonb)`;
}

function buildKeyInsert({ keyring }, { caller, idempotency }, now, changes) {
  const versions = changes.map(({ resource, id, version }) => ({ resource, id, version }));
  return sql`
    INSERT INTO idempotency_keys (agent_id, key, request_digest, changes, created_at)
    VALUES (${caller.id}, ${idempotency.key}, ${keyring.createDigest(idempotency.requestText)},
            ${JSON.stringify(versions)}, ${now})`;
}

async function commitChanges(context, { actor, action, apply, read, request }) {
  const now = context.clock.now();
  const { changes, result } = await runTransaction(context.pool, async (client) => {
    const changes = await apply(client, now);
    const withKeyInsert = request?.idempotency
      ? sql`WITH stored_key AS (${buildKeyInsert(context, request, now, changes)})`
      : empty;
    const auditInsert = buildAuditInsert({ actor, action, now, changes });
    await queryRows(client, sql`${withKeyInsert} ${auditInsert}`);
    return { changes, result: await read?.(client, changes) };
  });
  context.publishChanges(changes);
  return result;
}

function isPossibleReplay(error) {
  if (error instanceof ApiError) return error.code !== 'unauthenticated';
  return error.constraint === 'idempotency_keys_pkey';
}

/** Returns the changes of the committed write with the request's key, or undefined. */
async function findEarlierChanges({ pool, keyring }, { caller, idempotency }) {
  const earlierWrite = await queryRow(
    pool,
    sql`SELECT request_digest AS "requestDigest", changes FROM idempotency_keys
        WHERE agent_id = ${caller.id} AND key = ${idempotency.key}`,
  );
  if (earlierWrite && !keyring.matchesDigest(idempotency.requestText, earlierWrite.requestDigest)) {
    throw new ApiError('idempotency_key_reused');
  }
  return earlierWrite?.changes;
}

/**
 * Runs an agent's write in one transaction with its audit rows and idempotency key, then publishes
 * its changes. The caller is checked again under a lock, because an operator may have deactivated
 * or moved the agent while the request's body arrived.
 *
 * The key is looked up only after a failure, which saves a first request one round trip. A repeated
 * request always fails and rolls back: either `apply` refuses it, or its key violates the primary
 * key of idempotency_keys, after waiting for a concurrent first request to commit.
 *
 * @param request `{ caller, idempotency }`, as passed to a route's handler.
 * @param write.action The name in the audit log, such as 'lead.update'.
 * @param write.apply `(client, now)`, which returns the changes. It has no effect but on `client`.
 * @param write.read Optional `(database, changes)`, which returns the result. On a replay each
 *   change has only `resource`, `id` and `version`.
 */
export async function executeWrite(context, request, { action, apply, read }) {
  const actor = { type: 'agent', id: request.caller.id };
  async function applyAsCaller(client, now) {
    if (!(await lockCaller(client, request.caller, now))) throw new ApiError('unauthenticated');
    return apply(client, now);
  }

  try {
    return await commitChanges(context, { actor, action, apply: applyAsCaller, read, request });
  } catch (error) {
    const changes =
      request.idempotency &&
      isPossibleReplay(error) &&
      (await findEarlierChanges(context, request));
    if (!changes) throw error;
    return read?.(context.pool, changes);
  }
}

/**
 * As `executeWrite`, for a write without a bearer token.
 * @param actor `{ type: 'agent' | 'operator' | 'system', id }`.
 */
export function executeWriteAs(context, actor, { action, apply, read }) {
  return commitChanges(context, { actor, action, apply, read });
}

/** Returns `record` with the version that the write produced, which on a replay may be older. */
export function withWrittenVersion(record, resource, changes) {
  const change = changes.find((change) => change.resource === resource && change.id === record.id);
  return { ...record, version: change.version };
}
