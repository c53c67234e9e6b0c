import { parseEmail } from '@swagat/rules';
import { hashPassword } from '../../auth/passwords.js';
import { deleteEmailCounters } from '../../auth/rate-limits.js';
import { describeSessionChange } from '../../auth/service.js';
import { sql } from '../../database/sql.js';
import { OperatorError } from '../../operator-error.js';
import { executeOperatorWrite } from '../operator-write.js';
import { generateOneTimePassword } from './one-time-password.js';
import {
  deleteAgentSessions,
  describeAgentChange,
  hasRecords,
  lockAgent,
  moveOwnedRows,
  OWNED_TABLES,
  updateAgent,
} from './queries.js';

async function lockAgentByEmail(client, emailText) {
  const { value: email } = parseEmail(emailText);
  const agent = email && (await lockAgent(client, sql`email = ${email}`));
  if (!agent) throw new OperatorError(`No agent has the e-mail address "${emailText}".`);
  return agent;
}

/** Sets `columns`, revokes the agent's tokens, and returns the changes. */
export async function updateAgentAndSignOut(client, agent, columns) {
  await updateAgent(client, agent.id, columns);
  await deleteAgentSessions(client, agent.id);
  return [describeAgentChange(agent, Object.keys(columns)), describeSessionChange(agent)];
}

/** Returns the new one-time password. */
export async function resetPassword(context, { email, shouldReactivate }) {
  const password = generateOneTimePassword();
  const passwordHash = await hashPassword(password);
  return executeOperatorWrite(context, {
    action: 'agent.reset_password',
    async apply(client) {
      const agent = await lockAgentByEmail(client, email);
      if (agent.isDeactivated && !shouldReactivate) {
        throw new OperatorError(`${agent.email} is deactivated. Add --reactivate to undo that.`);
      }
      await deleteEmailCounters(client, context.keyring, agent.email);
      const changes = await updateAgentAndSignOut(client, agent, {
        password_hash: passwordHash,
        must_change_password: true,
        ...(agent.isDeactivated && { deactivated_at: null }),
      });
      return { changes, result: password };
    },
  });
}

/** Returns `{ hasRecords }`: whether the agent still owns records or kits. */
export function deactivateAgent(context, { email }) {
  return executeOperatorWrite(context, {
    action: 'agent.deactivate',
    async apply(client, now) {
      const agent = await lockAgentByEmail(client, email);
      const changes = agent.isDeactivated
        ? [describeAgentChange(agent, [])]
        : await updateAgentAndSignOut(client, agent, { deactivated_at: now });
      return { changes, result: { hasRecords: await hasRecords(client, agent.id) } };
    },
  });
}

/**
 * Gives all records and kits of the locked `sourceAgent` to the agent with `targetEmail`.
 * A KYC attempt keeps the agent who confirmed the consent; its result follows the account.
 * @returns The changes.
 */
export async function moveRecords(client, sourceAgent, { targetEmail, canChangeBranch }) {
  const targetAgent = await lockAgentByEmail(client, targetEmail);
  if (targetAgent.id === sourceAgent.id) throw new OperatorError('--to names the same agent.');
  if (targetAgent.isDeactivated) throw new OperatorError(`${targetAgent.email} is deactivated.`);
  if (targetAgent.branchId !== sourceAgent.branchId && !canChangeBranch) {
    throw new OperatorError(
      `${targetAgent.email} is in another branch. Add --change-branch to move the records there.`,
    );
  }

  const changesByTable = [];
  for (const resource of Object.keys(OWNED_TABLES)) {
    changesByTable.push(await moveOwnedRows(client, resource, sourceAgent, targetAgent));
  }
  const changes = changesByTable.flat();
  const agentIds = { fromAgentId: sourceAgent.id, toAgentId: targetAgent.id };
  // A change without an id makes the apps refetch, the former owner's included.
  const details = { ...agentIds, ...countOwnedChanges(changes) };
  return [{ resource: 'agents', id: null, details }, ...changes];
}

/** Returns the number of `changes` of each resource that agents own. */
export function countOwnedChanges(changes) {
  const countChanges = (resource) =>
    changes.filter((change) => change.resource === resource).length;
  return Object.fromEntries(Object.keys(OWNED_TABLES).map((name) => [name, countChanges(name)]));
}

/** Returns the number of moved rows by resource. */
export function reassignRecords(context, { sourceEmail, isDryRun, ...target }) {
  return executeOperatorWrite(context, {
    action: 'agent.reassign_records',
    isDryRun,
    async apply(client) {
      const sourceAgent = await lockAgentByEmail(client, sourceEmail);
      const changes = await moveRecords(client, sourceAgent, target);
      return { changes, result: countOwnedChanges(changes) };
    },
  });
}
