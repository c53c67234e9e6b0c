import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/auth/passwords.js';
import { generateToken, hashToken } from '../../src/auth/tokens.js';
import { insertRow } from './rows.js';

const DEFAULT_PASSWORD = 'factory-password';
// Hashing is slow by design, so agents with the same password share a hash.
const hashesByPassword = new Map();

function getPasswordHash(password) {
  if (!hashesByPassword.has(password)) hashesByPassword.set(password, hashPassword(password));
  return hashesByPassword.get(password);
}

export async function createBranch({ database }, overrides) {
  const id = randomUUID();
  const code = id.slice(0, 8).toUpperCase();
  const branch = { id, code, name: 'Jayanagar', city: 'Bengaluru', ...overrides };
  await insertRow(database, 'branches', branch);
  return branch;
}

export async function createProduct({ database }, product) {
  const { accountTypes, ...columns } = product;
  await insertRow(database, 'products', { ...columns, account_types: accountTypes });
  return product;
}

/** Returns a bearer token for `agent`, which stays valid however far a test moves the clock. */
export async function createSession({ database, clock }, agent) {
  const token = generateToken();
  await insertRow(database, 'sessions', {
    token_hash: hashToken(token),
    agent_id: agent.id,
    created_at: clock.now(),
    expires_at: 'infinity',
  });
  return token;
}

/** The agent has `password` and a valid `token`, and without `branchId` a branch of their own. */
export async function createAgent(context, overrides = {}) {
  const id = randomUUID();
  const agent = {
    id,
    name: 'Priya Sharma',
    email: `agent-${id.slice(0, 8)}@example.com`,
    password: DEFAULT_PASSWORD,
    role: 'agent',
    mustChangePassword: false,
    deactivatedAt: null,
    createdAt: context.clock.now(),
    ...overrides,
    branchId: overrides.branchId ?? (await createBranch(context)).id,
  };
  await insertRow(context.database, 'agents', {
    id: agent.id,
    branch_id: agent.branchId,
    name: agent.name,
    email: agent.email,
    role: agent.role,
    password_hash: await getPasswordHash(agent.password),
    must_change_password: agent.mustChangePassword,
    deactivated_at: agent.deactivatedAt,
    created_at: agent.createdAt,
  });
  return { ...agent, token: await createSession(context, agent) };
}
