import { executeWriteAs } from '../records/write.js';

const OPERATOR_LOCK_NAME = 'swagat.operator';

class DryRunRollback extends Error {}

/**
 * Serializes operators' transactions. They lock many rows in no common order, and one must not, for
 * example, assign kits to an agent whom another is deactivating.
 */
export async function acquireOperatorLock(client) {
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [OPERATOR_LOCK_NAME]);
}

function getActor({ operatorName }) {
  return { type: 'operator', id: operatorName };
}

/**
 * Runs an operator's write in one audited transaction, under the operator lock.
 * @param context Has `operatorName`.
 * @param write.apply `(client, now)`, which returns `{ changes, result }`.
 * @param write.isDryRun Rolls the transaction back after `apply`.
 * @returns The `result`.
 */
export async function executeOperatorWrite(context, { action, apply, isDryRun }) {
  let result;
  try {
    await executeWriteAs(context, getActor(context), {
      action,
      async apply(client, now) {
        await acquireOperatorLock(client);
        const outcome = await apply(client, now);
        result = outcome.result;
        if (isDryRun) throw new DryRunRollback();
        return outcome.changes;
      },
    });
  } catch (error) {
    if (!(error instanceof DryRunRollback)) throw error;
  }
  return result;
}

/** Adds the audit row of a command that has no transaction of its own, such as an export. */
export async function auditCommand(context, { action, resource, details }) {
  await executeWriteAs(context, getActor(context), {
    action,
    apply: () => [{ resource, id: null, details }],
  });
}
