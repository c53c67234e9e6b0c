import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestClock, getItemIds, setUpServer } from './support/index.js';

const PATH = '/deletion-requests';

const clock = createTestClock('2027-03-10T06:30:00.000Z');
const server = await setUpServer({ clock });

test('a new request is open and listed', async () => {
  const { agent, client } = await server.signIn();
  const { status, body } = await client.post(PATH);
  const requestedAt = clock.now().toISOString();
  assert.equal(status, 201);
  assert.deepEqual((await client.get(PATH)).body.items, [
    { id: body.id, agentId: agent.id, requestedAt, status: 'open' },
  ]);
});

test('concurrent requests share one open request', async () => {
  const { client } = await server.signIn();
  const responses = await Promise.all([client.post(PATH), client.post(PATH), client.post(PATH)]);
  assert.deepEqual(responses.map(({ status }) => status).toSorted(), [200, 200, 201]);
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
});

test('a request after a done one is new, and is listed first', async () => {
  const { client } = await server.signIn();
  const { body: first } = await client.post(PATH);
  await server.queryRows("UPDATE deletion_requests SET status = 'done' WHERE id = $1", [first.id]);
  clock.advance(1);
  const { body: second } = await client.post(PATH);
  assert.deepEqual(getItemIds(await client.get(PATH)), [second.id, first.id]);
});

for (const role of ['agent', 'supervisor']) {
  test(`a colleague with the role ${role} does not see the request`, async () => {
    const { agent, client } = await server.signIn();
    await client.post(PATH);
    const colleague = await server.signIn({ branchId: agent.branchId, role });
    assert.deepEqual(getItemIds(await colleague.client.get(PATH)), []);
  });
}
