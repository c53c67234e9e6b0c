import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, createTestClock, setUpServer } from './support/index.js';

const NOW = '2027-03-10T12:00:00+05:30';
const LAST_YEAR = '2026-03-10T12:00:00+05:30';

const clock = createTestClock(NOW);
const server = await setUpServer({ clock });
const { factories } = server;

const getDashboard = async (client, query) => (await client.get('/dashboard', query)).body;

test("a new agent's dashboard has zeros, no rate and no records", async () => {
  const { client } = await server.signIn();
  assert.deepEqual(await getDashboard(client), {
    period: 'today',
    scope: 'me',
    periodStart: '2027-03-09T18:30:00.000Z',
    periodEnd: '2027-03-10T18:30:00.000Z',
    accountsCreated: 0,
    productsSold: 0,
    leadsConverted: 0,
    leadsCreated: 0,
    conversionRate: null,
    accountsActivated: 0,
    hasRecords: false,
    accountsByType: [
      { accountType: 'savings', count: 0 },
      { accountType: 'current', count: 0 },
    ],
    productsSoldByProduct: [],
    agents: [],
  });
});

for (const factoryName of ['createLead', 'createDraft', 'createAccount']) {
  test(`hasRecords is true after ${factoryName} outside the period`, async () => {
    const { agent, client } = await server.signIn();
    await factories[factoryName](agent, { createdAt: LAST_YEAR, submittedAt: LAST_YEAR });
    assert.equal((await getDashboard(client)).hasRecords, true);
  });
}

test('Submit raises accountsCreated, and activation raises productsSold', async () => {
  const { agent, client } = await server.signIn();
  const { id } = await factories.createDraft(agent, { products: ['debit_card', 'fixed_deposit'] });
  const kit = await factories.createKit(agent);
  async function getTiles() {
    const { accountsCreated, productsSold } = await getDashboard(client);
    return [accountsCreated, productsSold];
  }

  const { body: account } = await client.post(`/drafts/${id}/submit`, { version: 1 });
  assert.deepEqual(await getTiles(), [1, 0]);
  await client.post(`/accounts/${id}/kyc`, { version: account.version });
  await client.post(`/instakits/${kit.id}/issue`, { accountId: id });
  assert.deepEqual(await getTiles(), [1, 2]);
});

test('the conversion rate can exceed 1', async () => {
  const { agent, client } = await server.signIn();
  for (const createdAt of [LAST_YEAR, NOW]) {
    await factories.createLead(agent, { createdAt, status: 'converted', convertedAt: NOW });
  }
  assert.equal((await getDashboard(client)).conversionRate, 2);
});

test('scope=branch is a 403 for an agent', async () => {
  const { client } = await server.signIn();
  assertError(await client.get('/dashboard', { scope: 'branch' }), 403, 'forbidden');
});

test('a deactivated agent has a branch row only while they have figures', async () => {
  const { agent: supervisor, client } = await server.signIn({ role: 'supervisor' });
  const overrides = { branchId: supervisor.branchId, deactivatedAt: NOW };
  await factories.createAgent(overrides);
  const formerAgent = await factories.createAgent(overrides);
  await factories.createAccount(formerAgent);
  const { agents } = await getDashboard(client, { scope: 'branch' });
  assert.deepEqual(
    agents.map(({ agentId }) => agentId),
    [formerAgent.id, supervisor.id],
  );
});

for (const [period, lastDate] of [
  ['today', '2027-03-10'],
  ['week', '2027-03-14'],
  ['month', '2027-03-31'],
]) {
  test(`period=${period} rolls over at the bank's midnight without a restart`, async (t) => {
    t.after(() => clock.set(NOW));
    const { agent, client } = await server.signIn();
    await factories.createAccount(agent);

    clock.set(`${lastDate}T23:59:59.999+05:30`);
    assert.equal((await getDashboard(client, { period })).accountsCreated, 1);
    clock.advance(1);
    assert.equal((await getDashboard(client, { period })).accountsCreated, 0);
  });
}
