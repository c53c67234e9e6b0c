import { randomUUID } from 'node:crypto';
import { AGENT_ROLES } from '@swagat/rules';
import { hashPassword } from '../../auth/passwords.js';
import { describeSessionChange } from '../../auth/service.js';
import { sql } from '../../database/sql.js';
import { OperatorError } from '../../operator-error.js';
import { generateOneTimePassword } from '../agents/one-time-password.js';
import {
  deleteAgentSessions,
  describeAgentChange,
  getAgentsByEmail,
  hasRecords,
  insertAgent,
  lockAgent,
  updateAgent,
} from '../agents/queries.js';
import { splitIntoBatches } from '../batches.js';
import { describeLostZeros } from './branches.js';
import { createChoiceParser, parseBranchCodeCell, parseEmailCell, parseNameCell } from './cells.js';
import { getBranchesByCode } from './queries.js';
import { chooseAction } from './run-import.js';

const HASH_BATCH_SIZE = 40;

/** Records and kits stay with their branch, so an agent moves only without any. */
async function canLeaveBranch(client, { id }) {
  await lockAgent(client, sql`id = ${id}`);
  return !(await hasRecords(client, id));
}

async function planAgent(client, values, existing, branchesByCode) {
  if (existing?.isDeactivated) return { action: 'skip', note: 'the agent is deactivated' };

  const branchId = branchesByCode.get(values.branch_code)?.id;
  if (!branchId) {
    const error = describeLostZeros(values.branch_code, branchesByCode);
    return { column: 'branch_code', error: error ?? 'is not a branch. Import the branch first' };
  }
  if (existing && existing.branchId !== branchId && !(await canLeaveBranch(client, existing))) {
    const error = "is not the branch of the agent's records and kits. Run reassign-records first";
    return { column: 'branch_code', error };
  }
  const isEqual = (agent) =>
    agent.name === values.name && agent.role === values.role && agent.branchId === branchId;
  return { action: chooseAction(existing, isEqual), existing, branchId };
}

async function createAgents(client, rows, { savePasswords, reportProgress }) {
  if (rows.length === 0) return [];
  if (!savePasswords) {
    throw new OperatorError(
      `Nothing was imported. Set --passwords-file for the ${rows.length} new agents' passwords.`,
    );
  }
  const agents = rows.map(({ values: { email, name, role }, branchId }) => {
    return { id: randomUUID(), email, name, role, branchId, password: generateOneTimePassword() };
  });
  // The passwords are saved before the commit, so no agent can exist whose password is unknown.
  await savePasswords(agents);

  const changes = [];
  for (const batch of splitIntoBatches(agents, HASH_BATCH_SIZE)) {
    const hashes = await Promise.all(batch.map(({ password }) => hashPassword(password)));
    for (const [index, agent] of batch.entries()) {
      changes.push(await insertAgent(client, agent, hashes[index]));
    }
    reportProgress('Creating agents', changes.length, agents.length);
  }
  return changes;
}

/** A new role or branch signs the agent out, so that the phone drops what the old scope showed. */
async function updateExistingAgent(client, { values: { name, role }, existing, branchId }) {
  const columns = {
    ...(name !== existing.name && { name }),
    ...(role !== existing.role && { role }),
    ...(branchId !== existing.branchId && { branch_id: branchId }),
  };
  await updateAgent(client, existing.id, columns);
  const change = describeAgentChange(existing, Object.keys(columns));
  if (!columns.role && !columns.branch_id) return [change];
  await deleteAgentSessions(client, existing.id);
  return [change, describeSessionChange(existing)];
}

export const agentImporter = {
  resource: 'agents',
  columns: {
    email: parseEmailCell,
    name: parseNameCell,
    branch_code: parseBranchCodeCell,
    role: createChoiceParser(AGENT_ROLES),
  },
  getKey: ({ email }) => email,

  async plan(client, rows) {
    const branchesByCode = await getBranchesByCode(client);
    const emails = rows.map(({ values }) => values.email);
    const agentsByEmail = await getAgentsByEmail(client, emails);
    const steps = [];
    for (const { values } of rows) {
      steps.push(await planAgent(client, values, agentsByEmail.get(values.email), branchesByCode));
    }
    return steps;
  },

  /** @param options.savePasswords Receives each new agent's `{ email, name, password }`. */
  async write(client, rows, options) {
    const newRows = rows.filter(({ existing }) => !existing);
    const changes = await createAgents(client, newRows, options);
    for (const row of rows.filter(({ existing }) => existing)) {
      changes.push(...(await updateExistingAgent(client, row)));
    }
    return changes;
  },
};
