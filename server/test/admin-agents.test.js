import assert from 'node:assert/strict';
import { test } from 'node:test';
import { retryAttempt } from '../src/kyc/attempts.js';
import { findOpenAttemptId } from '../src/kyc/queries.js';
import { assertChangesNothing, assertRefused, runAdminCommand } from './support/admin.js';
import { openEventStream } from './support/event-stream.js';
import { assertError, getItemIds, setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;

function signIn({ email, password }) {
  return server.createClient().post('/auth/login', { email, password });
}

async function resetPassword({ email }, ...options) {
  const output = await runAdminCommand(server, 'reset-password', email, ...options);
  return { email, password: output.split(' ').at(-1) };
}

function reassignRecords(source, target, ...options) {
  const agents = ['--from', source.email, '--to', target.email];
  return runAdminCommand(server, 'reassign-records', ...agents, ...options);
}

/** Returns an agent with one record of each kind, the records by list path, and a colleague. */
async function createAgentWithRecords() {
  const source = await factories.createAgent();
  const lead = await factories.createLead(source);
  const records = {
    '/leads': lead,
    '/drafts': await factories.createDraft(source, { leadId: lead.id }),
    '/accounts': await factories.createAccount(source, { status: 'pending_verification' }),
    '/follow-ups': await factories.createFollowUp(source, { leadId: lead.id }),
    '/instakits': await factories.createKit(source),
  };
  return { source, records, target: await factories.createAgent({ branchId: source.branchId }) };
}

test('reset-password gives a one-time password', async () => {
  const credentials = await resetPassword(await factories.createAgent());
  assert.equal((await signIn(credentials)).body.agent.mustChangePassword, true);
});

test('reset-password ends the old password and every session', async () => {
  const { agent, client } = await server.signIn();
  await resetPassword(agent);
  assertError(await client.get('/me'), 401, 'unauthenticated');
  assertError(await signIn(agent), 401, 'invalid_credentials');
});

test('reset-password reactivates an agent only with --reactivate', async () => {
  const agent = await factories.createAgent({ deactivatedAt: new Date() });
  await assertRefused(server, () => resetPassword(agent), /--reactivate/);
  assert.equal((await signIn(await resetPassword(agent, '--reactivate'))).status, 200);
});

test('deactivate-agent ends sessions and sign-in at once', async () => {
  const { agent, client } = await server.signIn();
  await runAdminCommand(server, 'deactivate-agent', agent.email.toUpperCase());
  assertError(await client.get('/me'), 401, 'unauthenticated');
  assertError(await signIn(agent), 401, 'invalid_credentials');
});

test('deactivate-agent says when records are left without an active owner', async () => {
  const { source } = await createAgentWithRecords();
  assert.match(await runAdminCommand(server, 'deactivate-agent', source.email), /reassign-records/);
});

test('an unknown e-mail address is refused', () => {
  const deactivate = () => runAdminCommand(server, 'deactivate-agent', 'nobody@bank.example');
  return assertRefused(server, deactivate, /No agent has the e-mail address "nobody@bank.example"/);
});

test('reassign-records moves every kind of record from one agent to the other', async () => {
  const { source, target, records } = await createAgentWithRecords();

  await reassignRecords(source, target);

  for (const [path, { id }] of Object.entries(records)) {
    assert.deepEqual(getItemIds(await server.createClient(target).get(path)), [id], path);
    assert.deepEqual(getItemIds(await server.createClient(source).get(path)), [], path);
  }
});

test('reassign-records raises each version by 1', async () => {
  const { source, target } = await createAgentWithRecords();

  await reassignRecords(source, target);

  for (const path of ['/leads', '/drafts', '/accounts', '/follow-ups']) {
    assert.equal((await server.createClient(target).get(path)).body.items[0].version, 2, path);
  }
});

test('the new owner receives the result of an open KYC attempt', async () => {
  const { source, target, records } = await createAgentWithRecords();
  const accountId = records['/accounts'].id;

  await reassignRecords(source, target);
  await retryAttempt(server.context, await findOpenAttemptId(server.pool, accountId));

  const { body } = await server.createClient(target).get(`/accounts/${accountId}`);
  assert.equal(body.status, 'kyc_verified');
});

test('the new owner can issue a moved kit to a moved account', async () => {
  const { source, target, records } = await createAgentWithRecords();
  const { id: accountId } = await factories.createAccount(source, { status: 'kyc_verified' });

  await reassignRecords(source, target);

  const path = `/instakits/${records['/instakits'].id}/issue`;
  const { body } = await server.createClient(target).post(path, { accountId });
  assert.equal(body.account.status, 'active');
});

test('records move to another branch only with --change-branch', async () => {
  const { source } = await createAgentWithRecords();
  const otherBranchAgent = await factories.createAgent();
  await assertRefused(server, () => reassignRecords(source, otherBranchAgent), /--change-branch/);
});

test("with --change-branch the records move to the new branch's supervisor", async () => {
  const { source, records } = await createAgentWithRecords();
  const otherBranchAgent = await factories.createAgent();
  const former = await server.signIn({ role: 'supervisor', branchId: source.branchId });
  const current = await server.signIn({ role: 'supervisor', branchId: otherBranchAgent.branchId });

  await reassignRecords(source, otherBranchAgent, '--change-branch');

  for (const path of ['/leads', '/drafts', '/accounts', '/follow-ups']) {
    const query = { scope: 'branch' };
    assert.deepEqual(getItemIds(await current.client.get(path, query)), [records[path].id], path);
    assert.deepEqual(getItemIds(await former.client.get(path, query)), [], path);
  }
});

test('records cannot go to a deactivated agent', async () => {
  const { source } = await createAgentWithRecords();
  const target = await factories.createAgent({
    branchId: source.branchId,
    deactivatedAt: new Date(),
  });
  await assertRefused(server, () => reassignRecords(source, target), /is deactivated/);
});

test('records cannot go to their own agent', async () => {
  const { source } = await createAgentWithRecords();
  await assertRefused(server, () => reassignRecords(source, source), /same agent/);
});

test('a dry run of reassign-records counts the records and moves none', async () => {
  const { source, target } = await createAgentWithRecords();
  await assertChangesNothing(server, async () => {
    const output = await reassignRecords(source, target, '--dry-run');
    assert.match(output, /leads 1, drafts 1, kits 1, accounts 1, follow-ups 1/);
  });
});

test("reassign-records tells the former owner's app to refetch", async () => {
  const { source, target } = await createAgentWithRecords();
  const stream = await openEventStream(server.url, source);
  await reassignRecords(source, target);
  assert.ok(await stream.waitForEvent('resync'));
});

test("a moved record's audit row names both owners", async () => {
  const { source, target, records } = await createAgentWithRecords();

  await reassignRecords(source, target);

  const rows = await server.queryRows(
    'SELECT action, details FROM audit_log WHERE record_id = $1',
    [records['/leads'].id],
  );
  const details = { fromAgentId: source.id, toAgentId: target.id };
  assert.deepEqual(rows, [{ action: 'agent.reassign_records', details }]);
});
