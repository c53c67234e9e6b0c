import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;

test("a supervisor gets the branch's active agents by name", async () => {
  const { agent: supervisor, client } = await server.signIn({ role: 'supervisor', name: 'Vikram' });
  const { branchId } = supervisor;
  const colleague = await factories.createAgent({ branchId, name: 'Anil' });
  await factories.createAgent({ branchId, deactivatedAt: new Date() });
  await factories.createAgent();
  assert.deepEqual((await client.get('/agents')).body.items, [
    { id: colleague.id, name: 'Anil' },
    { id: supervisor.id, name: 'Vikram' },
  ]);
});

test('an agent gets a 403', async () => {
  const { client } = await server.signIn();
  assertError(await client.get('/agents'), 403, 'forbidden');
});
