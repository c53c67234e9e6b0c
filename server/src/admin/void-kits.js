import { normalizeIdentifier } from '@swagat/rules';
import { queryRow, queryRows, sql } from '../database/sql.js';
import { OperatorError } from '../operator-error.js';
import { executeOperatorWrite } from './operator-write.js';

async function voidKit(client, kitNumber) {
  const kit = await queryRow(
    client,
    sql`SELECT id, status, agent_id AS "agentId", branch_id AS "branchId" FROM instakits
        WHERE normalized_kit_number = ${normalizeIdentifier(kitNumber)} FOR UPDATE`,
  );
  if (!kit) throw new OperatorError(`Nothing was changed: no kit has the number "${kitNumber}".`);
  const { status, ...change } = kit;
  if (status === 'issued') {
    throw new OperatorError(`Nothing was changed: kit "${kitNumber}" is issued to an account.`);
  }
  await queryRows(client, sql`UPDATE instakits SET status = 'void' WHERE id = ${kit.id}`);
  return { resource: 'instakits', ...change, fields: status === 'void' ? [] : ['status'] };
}

/** Voids all of the kits, or none. */
export function voidKits(context, kitNumbers) {
  return executeOperatorWrite(context, {
    action: 'instakit.void',
    async apply(client) {
      const changes = [];
      for (const kitNumber of kitNumbers) changes.push(await voidKit(client, kitNumber));
      return { changes };
    },
  });
}
