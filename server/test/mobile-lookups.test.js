import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFieldErrors, setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

const server = await setUpServer();
const { factories } = server;

async function lookUpMobile(client) {
  return (await client.post('/mobile-lookups', { mobile: '90000 12345' })).body;
}

test("a lookup returns the caller's leads and accounts with that mobile", async () => {
  const { agent, client } = await server.signIn();
  const lead = await factories.createLead(agent, { createdAt: '2020-01-01Z' });
  const account = await factories.createAccount(agent);
  await factories.createLead(agent, { mobile: '9000054321' });
  assert.deepEqual(await lookUpMobile(client), {
    matches: [
      { type: 'account', id: account.id, fullName: 'Ananya Rao' },
      { type: 'lead', id: lead.id, fullName: 'Ananya Rao' },
    ],
    isHeldByColleague: false,
  });
});

test("a colleague's record is reported without its details", async () => {
  const { agent, client } = await server.signIn();
  await factories.createLead(await factories.createAgent({ branchId: agent.branchId }));
  assert.deepEqual(await lookUpMobile(client), { matches: [], isHeldByColleague: true });
});

test("another branch's record is not reported, even to a supervisor", async () => {
  const { client } = await server.signIn({ role: 'supervisor' });
  await factories.createLead(await factories.createAgent());
  assert.deepEqual(await lookUpMobile(client), { matches: [], isHeldByColleague: false });
});

test('a lookup returns at most 5 matches', async () => {
  const { agent, client } = await server.signIn();
  await Promise.all(Array.from({ length: 6 }, () => factories.createLead(agent)));
  assert.equal((await lookUpMobile(client)).matches.length, 5);
});

test('a second lead with the same mobile can be saved', async () => {
  const { agent, client } = await server.signIn();
  await factories.createLead(agent);
  assert.equal(
    (await client.post('/leads', createLeadBody({ mobile: '90000 12345' }))).status,
    201,
  );
});

test('an incomplete mobile is a field error', async () => {
  const { client } = await server.signIn();
  const response = await client.post('/mobile-lookups', { mobile: '90000' });
  assertFieldErrors(response, { mobile: 'mobile_too_short' });
});
