import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { authenticateRequest } from '../src/auth/authenticate.js';
import { createContext } from '../src/context.js';
import { createLead } from '../src/leads/service.js';
import { importLines, runAdminCommand } from './support/admin.js';
import { getItemIds, setUpServer, waitUntil } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

const server = await setUpServer();
const { factories } = server;

async function moveToNewBranch({ email, name }) {
  const { code } = await factories.createBranch();
  const lines = ['email,name,branch_code,role', `${email},${name},${code},agent`];
  return importLines(server, 'agents', lines);
}

async function completeDeletionRequest(agent) {
  const { body: request } = await server.createClient(agent).post('/deletion-requests');
  return runAdminCommand(server, 'complete-deletion-request', request.id);
}

async function countLockWaits() {
  const rows = await server.queryRows(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}

/**
 * Blocks on `lockStatement` whatever `startFirst` starts, runs `startSecond` until it waits or
 * settles, and then releases the lock. Returns both results, as `Promise.allSettled` does.
 */
async function runOverlapped(lockStatement, startFirst, startSecond) {
  const client = await server.pool.connect();
  await client.query(`BEGIN; ${lockStatement}`);
  const first = startFirst();
  await waitUntil(async () => (await countLockWaits()) === 1);
  let isSecondSettled = false;
  const second = startSecond().finally(() => (isSecondSettled = true));
  const results = Promise.allSettled([first, second]);
  await waitUntil(async () => isSecondSettled || (await countLockWaits()) === 2);
  await client.query('COMMIT');
  client.release();
  return results;
}

/** Runs `runCommand` between the insert of `body` as a lead and its commit. */
function runDuringLeadCreation(agent, body, runCommand) {
  const sendLead = () => server.createClient(agent).post('/leads', body);
  return runOverlapped('LOCK TABLE lead_status_events', sendLead, runCommand);
}

for (const [name, runCommand] of [
  ['deactivation', ({ email }) => runAdminCommand(server, 'deactivate-agent', email)],
  ['password reset', ({ email }) => runAdminCommand(server, 'reset-password', email)],
  ['change of branch', moveToNewBranch],
  ['erasure', completeDeletionRequest],
]) {
  test(`a write authenticated before the agent's ${name} is refused after it`, async () => {
    const agent = await factories.createAgent();
    const caller = await authenticateRequest(server.context, `Bearer ${agent.token}`, 'agent');
    await runCommand(agent);

    const write = createLead(server.context, { caller, body: createLeadBody() });

    await assert.rejects(write, { code: 'unauthenticated' });
  });
}

test('a replay authenticated before a deactivation returns no record after it', async () => {
  const { email, token } = await factories.createAgent();
  const request = {
    caller: await authenticateRequest(server.context, `Bearer ${token}`, 'agent'),
    body: createLeadBody(),
    idempotency: { key: randomUUID(), requestText: 'POST /leads' },
  };
  await createLead(server.context, request);
  await runAdminCommand(server, 'deactivate-agent', email);

  await assert.rejects(createLead(server.context, request), { code: 'unauthenticated' });
});

test('a write that waits for a deactivation is refused', async () => {
  const { agent, client } = await server.signIn();

  const [, write] = await runOverlapped(
    'LOCK TABLE audit_log',
    () => runAdminCommand(server, 'deactivate-agent', agent.email),
    () => client.post('/leads', createLeadBody()),
  );

  assert.equal(write.value.status, 401);
});

test('reassign-records moves a lead whose creation is in progress', async () => {
  const source = await factories.createAgent();
  const target = await server.signIn({ branchId: source.branchId });
  const body = createLeadBody();

  await runDuringLeadCreation(source, body, () =>
    runAdminCommand(server, 'reassign-records', '--from', source.email, '--to', target.agent.email),
  );

  assert.deepEqual(getItemIds(await target.client.get('/leads')), [body.id]);
});

test('an agent whose first lead is being created cannot change branch', async () => {
  const agent = await factories.createAgent();

  const [, command] = await runDuringLeadCreation(agent, createLeadBody(), () =>
    moveToNewBranch(agent),
  );

  assert.match(String(command.reason), /reassign-records/);
});

test('an agent whose first lead is being created is not erased without --to', async () => {
  const { agent, client } = await server.signIn();
  const { body: request } = await client.post('/deletion-requests');

  const [, command] = await runDuringLeadCreation(agent, createLeadBody(), () =>
    runAdminCommand(server, 'complete-deletion-request', request.id),
  );

  assert.match(String(command.reason), /--to/);
});

test('reencrypt and reassign-records do not deadlock', async () => {
  const source = await factories.createAgent();
  const target = await factories.createAgent({ branchId: source.branchId });
  // reassign-records locks the accounts in insertion order, and reencrypt in id order.
  const ids = [randomUUID(), randomUUID(), randomUUID()].sort().reverse();
  for (const id of ids) await factories.createAccount(source, { id });
  const { pool, logger, config } = server.context;
  const encryptionKeys = [{ id: 'second', key: Buffer.alloc(32) }, ...config.encryptionKeys];
  const context = createContext({ pool, logger, config: { encryptionKeys } });

  const results = await runOverlapped(
    `SELECT FROM accounts WHERE id = '${ids[1]}' FOR UPDATE`,
    () => runAdminCommand(server, 'reassign-records', '--from', source.email, '--to', target.email),
    () => runAdminCommand({ context }, 'reencrypt'),
  );

  assert.deepEqual(
    results.map(({ reason }) => reason),
    [undefined, undefined],
  );
});
