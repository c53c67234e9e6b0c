import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dumpTables } from './support/database-dump.js';
import { assertError, setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';
import { ALL_WRITES, prepareWrite } from './support/write-requests.js';

const server = await setUpServer();
const { factories } = server;
const { agent, client } = await server.signIn();

for (const name of Object.keys(ALL_WRITES)) {
  test(`a replay of ${name} repeats the response and writes nothing`, async () => {
    const sendRequest = await prepareWrite(server, name, { owner: agent, key: randomUUID() });
    const first = await sendRequest();
    assert.ok(first.status < 300, `the first response is a ${first.status}`);
    const expectedTables = await dumpTables(server.pool);

    const replay = await sendRequest();
    assert.deepEqual([replay.status, replay.body], [first.status, first.body]);
    assert.deepEqual(await dumpTables(server.pool), expectedTables);
  });
}

test('a replay after a later edit returns the version of the first write', async () => {
  const [body, key] = [createLeadBody(), randomUUID()];
  await client.post('/leads', body, { key });
  await client.patch(`/leads/${body.id}`, { version: 1, notes: 'From another phone' });
  const { body: lead } = await client.post('/leads', body, { key });
  assert.deepEqual([lead.version, lead.notes], [1, 'From another phone']);
});

test('a replayed status change is not applied again, even when it would be valid', async () => {
  const { id } = await factories.createLead(agent);
  const [path, key] = [`/leads/${id}/status-events`, randomUUID()];
  await client.post(path, { to: 'contacted' }, { key });
  await client.post(path, { to: 'interested' });
  const replay = await client.post(path, { to: 'contacted' }, { key });
  assert.equal(replay.status, 201);
  assert.equal((await client.get(`/leads/${id}`)).body.status, 'interested');
});

test('a replay for a record that was deleted since is refused as deleted', async () => {
  const [body, key] = [createLeadBody(), randomUUID()];
  await client.post('/leads', body, { key });
  await client.delete(`/leads/${body.id}`);
  assertError(await client.post('/leads', body, { key }), 409, 'record_deleted');
});

test('a replayed save of a draft that was submitted since is refused as submitted', async () => {
  const draft = await factories.createDraft(agent);
  const [path, key] = [`/drafts/${draft.id}`, randomUUID()];
  await client.put(path, draft, { key });
  await client.post(`${path}/submit`, { version: 2 });
  assertError(await client.put(path, draft, { key }), 409, 'draft_already_submitted');
});

test('a replay does not return a record that has left the scope', async () => {
  const [body, key] = [createLeadBody(), randomUUID()];
  await client.post('/leads', body, { key });
  const { id: agentId } = await factories.createAgent({ branchId: agent.branchId });
  await server.queryRows('UPDATE leads SET agent_id = $1 WHERE id = $2', [agentId, body.id]);
  assertError(await client.post('/leads', body, { key }), 404, 'not_found');
});

test('a key with another body is a 422 that writes nothing', async () => {
  const [otherBody, key] = [createLeadBody(), randomUUID()];
  await client.post('/leads', createLeadBody(), { key });
  assertError(await client.post('/leads', otherBody, { key }), 422, 'idempotency_key_reused');
  assert.equal((await client.get(`/leads/${otherBody.id}`)).status, 404);
});

test('a key with another path is a 422', async () => {
  const [first, second] = [await factories.createLead(agent), await factories.createLead(agent)];
  const key = randomUUID();
  await client.delete(`/leads/${first.id}`, { key });
  assertError(await client.delete(`/leads/${second.id}`, { key }), 422, 'idempotency_key_reused');
});

test('a refused write does not consume its key', async () => {
  const { id } = await factories.createLead(agent);
  const key = randomUUID();
  await client.patch(`/leads/${id}`, { version: 9 }, { key });
  assert.equal((await client.patch(`/leads/${id}`, { version: 1 }, { key })).status, 200);
});

test('two agents can use the same key', async () => {
  const key = randomUUID();
  await client.post('/leads', createLeadBody(), { key });
  const other = await server.signIn();
  assert.equal((await other.client.post('/leads', createLeadBody(), { key })).status, 201);
});
