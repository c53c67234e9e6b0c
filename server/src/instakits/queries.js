import { normalizeIdentifier } from '@swagat/rules';
import { z } from 'zod';
import { matchScope } from '../auth/scope.js';
import { queryPage } from '../database/paging.js';
import { queryRow, queryRows, selectIsoTime, sql } from '../database/sql.js';
import { textSchema } from '../http/schemas.js';

const KIT_ORDER = {
  columns: ['normalized_kit_number'],
  direction: 'ASC',
  keySchema: z.tuple([textSchema]),
  getKey: (kit) => [normalizeIdentifier(kit.kitNumber)],
};

const SELECT_KITS = sql`
  SELECT id, kit_number AS "kitNumber", branch_id AS "branchId", agent_id AS "assignedAgentId",
    status, account_id AS "accountId", ${selectIsoTime('issued_at')} AS "issuedAt"
  FROM instakits`;

/** A supervisor, too, sees only their own kits. */
function matchOwnKits(caller) {
  return sql`${matchScope('instakits', caller, { scope: 'me' })} AND branch_id = ${caller.branchId}`;
}

export function queryKitPage(database, caller, { status, kitNumber, limit, cursor }) {
  return queryPage(database, {
    select: SELECT_KITS,
    table: 'instakits',
    conditions: [
      matchOwnKits(caller),
      status && sql`status = ${status}`,
      kitNumber !== undefined && sql`normalized_kit_number = ${normalizeIdentifier(kitNumber)}`,
    ],
    order: KIT_ORDER,
    limit,
    cursor,
  });
}

export function lockOwnKit(client, caller, id) {
  return queryRow(
    client,
    sql`${SELECT_KITS} WHERE id = ${id} AND ${matchOwnKits(caller)} FOR UPDATE`,
  );
}

export function findAccountKit(database, accountId) {
  return queryRow(database, sql`${SELECT_KITS} WHERE account_id = ${accountId}`);
}

/** Marks the locked `kit` as issued, and returns its change. */
export async function markKitIssued(client, kit, accountId, now) {
  await queryRows(
    client,
    sql`UPDATE instakits SET status = 'issued', account_id = ${accountId}, issued_at = ${now}
        WHERE id = ${kit.id}`,
  );
  return {
    resource: 'instakits',
    id: kit.id,
    agentId: kit.assignedAgentId,
    branchId: kit.branchId,
    fields: ['status', 'account_id', 'issued_at'],
  };
}
