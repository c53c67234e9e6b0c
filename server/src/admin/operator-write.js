import { executeWriteAs } from '../records/write.js';

const OPERATOR_LOCK_NAME = 'swagat.operator';

class DryRunRollback extends Error {}

/**
 * Runs an operator's write in one audited transaction. Operators' writes run one at a time, so
 * that, for example, kits cannot be assigned to an agent who is being deactivated.
 * @param context Has `operatorName`.
 * @param write.apply `(client, now)`, which returns `{ changes, result }`.
 * @param write.isDryRun Rolls the transaction back after `apply`.
 * @returns The `result`.
 */
export async function executeOperatorWrite(context, { action, apply, isDryRun }) {
  let result;
  try {
    await executeWriteAs(
      context,
      { type: 'operator', id: context.operatorName },
      {
        action,
        async apply(client, now) {
          await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [OPERATOR_LOCK_NAME]);
          const outcome = await apply(client, now);
          result = outcome.result;
          if (isDryRun) throw new DryRunRollback();
          return outcome.changes;
        },
      },
    );
  } catch (error) {
    if (!(error instanceof DryRunRollback)) throw error;
  }
  return result;
}

/** Adds the audit row of a command that has no transaction of its own, such as an export. */
export async function auditCommand(context, { action, resource, details }) {
  await executeWriteAs(
    context,
    { type: 'operator', id: context.operatorName },
    { action, apply: () => [{ resource, id: null, details }] },
  );
}
