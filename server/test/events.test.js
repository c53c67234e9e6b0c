import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { LISTENER_APPLICATION_NAME } from '../src/events/listener.js';
import { createChangePublisher, MAX_BATCH_SIZE } from '../src/events/publisher.js';
import { createApiClient } from './support/api-client.js';
import { openEventStream } from './support/event-stream.js';
import { setUpServer, waitUntil } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

// No heartbeat occurs during these tests, so only a notification can end a stream.
const config = { heartbeatIntervalMs: 60 * 60 * 1000, listenerProbeIntervalMs: 50 };
const server = await setUpServer({ config });
const { factories } = server;

async function signInWithStream(overrides) {
  const { agent, client } = await server.signIn(overrides);
  return { agent, client, stream: await openEventStream(server.url, agent) };
}

async function postLead(client) {
  return (await client.post('/leads', createLeadBody())).body;
}

/** Events keep their order, so a stream has had all earlier ones once it has a later write's. */
async function listChangesSoFar({ client, stream }) {
  const { id } = await postLead(client);
  await stream.waitForChange(id);
  return stream.changes.filter((change) => change.id !== id);
}

/** Publishes as an operator command does: with a publisher of its own, stopped before it exits. */
function publishAsOperator(changes) {
  const publisher = createChangePublisher(server.context);
  publisher.publishChanges(changes);
  return publisher.stop();
}

function describeChanges({ id: agentId, branchId }, resource, count) {
  return Array.from({ length: count }, () => ({ resource, id: randomUUID(), agentId, branchId }));
}

/** Returns the URL of another server process on the same database. */
async function forkServer(t) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const child = fork(new URL('./support/forked-server.js', import.meta.url), { env, execArgv: [] });
  t.after(() => {
    child.disconnect();
    return once(child, 'exit');
  });
  const [url] = await once(child, 'message');
  return url;
}

test('a change names the resource, the record and its owner, and nothing else', async () => {
  const { agent, client, stream } = await signInWithStream();
  const { id } = await postLead(client);
  assert.deepEqual(await stream.waitForChange(id), { resource: 'leads', id, agentId: agent.id });
});

test('KYC and a kit issue send only the resources that clients read', async () => {
  const owner = await signInWithStream();
  const { id } = await factories.createAccount(owner.agent);
  const kit = await factories.createKit(owner.agent);
  await owner.client.post(`/accounts/${id}/kyc`, { version: 1 });
  await owner.client.post(`/instakits/${kit.id}/issue`, { accountId: id });
  const resources = (await listChangesSoFar(owner)).map(({ resource }) => resource);
  assert.deepEqual(new Set(resources), new Set(['accounts', 'instakits']));
});

test('a write and its replay send a supervisor one change', async () => {
  const owner = await signInWithStream({ role: 'supervisor' });
  const [body, key] = [createLeadBody(), randomUUID()];
  await owner.client.post('/leads', body, { key });
  await owner.client.post('/leads', body, { key });
  assert.equal((await listChangesSoFar(owner)).length, 1);
});

for (const [name, role, isSameBranch, expectedResources] of [
  ["the branch's supervisor", 'supervisor', true, ['leads']],
  ['a colleague', 'agent', true, []],
  ["another branch's supervisor", 'supervisor', false, []],
]) {
  test(`of a lead and a deletion request, ${name} receives [${expectedResources}]`, async () => {
    const { agent, client } = await server.signIn();
    const observer = await signInWithStream({
      role,
      ...(isSameBranch && { branchId: agent.branchId }),
    });
    await postLead(client);
    await client.post('/deletion-requests');
    const resources = (await listChangesSoFar(observer)).map(({ resource }) => resource);
    assert.deepEqual(resources, expectedResources);
  });
}

test('a change crosses from one server process to another', async (t) => {
  const { agent, client } = await server.signIn();
  const stream = await openEventStream(await forkServer(t), agent);
  const { id } = await postLead(client);
  assert.equal((await stream.waitForChange(id)).resource, 'leads');
});

test("sign-out in another process ends that token's stream and no other", async (t) => {
  const otherPhone = await signInWithStream();
  const token = await factories.createSession(otherPhone.agent);
  const stream = await openEventStream(server.url, { token });
  await createApiClient(await forkServer(t), token).post('/auth/logout');
  await stream.waitForClose();
  assert.deepEqual(await listChangesSoFar(otherPhone), []);
});

test("a password change ends the streams of the agent's other tokens", async () => {
  const { agent, client } = await server.signIn();
  const stream = await openEventStream(server.url, { token: await factories.createSession(agent) });
  const passwords = { currentPassword: agent.password, newPassword: 'a new password' };
  await client.post('/auth/password', passwords);
  assert.ok(await stream.waitForClose());
});

for (const [name, assignment] of [
  ['deactivation', 'deactivated_at = now()'],
  ['demotion', "role = 'agent'"],
  ['transfer', 'branch_id = (SELECT id FROM branches WHERE id <> agents.branch_id LIMIT 1)'],
]) {
  test(`an operator's ${name} of a supervisor ends their stream`, async () => {
    await factories.createBranch();
    const { agent, stream } = await signInWithStream({ role: 'supervisor' });
    await server.queryRows(`UPDATE agents SET ${assignment} WHERE id = $1`, [agent.id]);
    await publishAsOperator([{ resource: 'agents', id: agent.id }]);
    assert.ok(await stream.waitForClose());
  });
}

test('a full batch arrives complete and in order, despite the NOTIFY payload limit', async () => {
  const { agent, stream } = await signInWithStream();
  const changes = describeChanges(agent, 'deletionRequests', MAX_BATCH_SIZE);
  await publishAsOperator(changes);
  await stream.waitForChange(changes.at(-1).id);
  const listIds = (rows) => rows.map(({ id }) => id);
  assert.deepEqual(listIds(stream.changes), listIds(changes));
});

for (const [name, createChanges] of [
  ['an oversized batch', (agent) => describeChanges(agent, 'leads', MAX_BATCH_SIZE + 1)],
  ['a bulk change', () => [{ resource: 'instakits', id: null }]],
  ['a product change', () => [{ resource: 'products', id: 'debit_card' }]],
]) {
  test(`${name} becomes one resync`, async () => {
    const { agent, stream } = await signInWithStream();
    await publishAsOperator(createChanges(agent));
    await stream.waitForEvent('resync');
    assert.deepEqual(stream.eventNames, ['ready', 'resync']);
  });
}

test('a failed NOTIFY is followed by a resync', async (t) => {
  const { agent, stream } = await signInWithStream();
  const query = t.mock.fn((statement) => server.pool.query(statement));
  query.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection terminated')));
  const publisher = createChangePublisher({ ...server.context, pool: { query } });
  t.after(publisher.stop);
  publisher.publishChanges(describeChanges(agent, 'leads', 1));
  await stream.waitForEvent('resync');
  assert.deepEqual(stream.eventNames, ['ready', 'resync']);
});

test('after the LISTEN connection is lost, a stream gets a resync and then changes', async () => {
  const { client, stream } = await signInWithStream();
  await server.queryRows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [LISTENER_APPLICATION_NAME],
  );
  await stream.waitForEvent('resync');
  await postLead(client);
  await waitUntil(() => stream.changes.length > 0);
  assert.deepEqual(stream.eventNames, ['ready', 'resync', 'change']);
});
