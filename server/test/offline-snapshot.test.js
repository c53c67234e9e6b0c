import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ACTIVE_ACCOUNT_LIMIT,
  CLOSED_LEAD_LIMIT,
  OPEN_LEAD_LIMIT,
} from '../src/offline-snapshot/queries.js';
import { setUpServer, waitUntil } from './support/index.js';

const LONG_AGO = '2020-01-01T00:00:00.000Z';
const RECORD_LISTS = ['leads', 'drafts', 'accounts', 'followUps'];

const server = await setUpServer();
const { factories } = server;

const getSnapshot = async (client) => (await client.get('/offline-snapshot')).body;
const getIdSet = (records) => new Set(records.map(({ id }) => id));
const createMany = (count, create) => Promise.all(Array.from({ length: count }, create));

async function createOneOfEach(agent) {
  const followUp = await factories.createLeadFollowUp(agent);
  const draft = await factories.createDraft(agent, { leadId: followUp.leadId });
  return { followUp, draft, account: await factories.createAccount(agent) };
}

test('the snapshot holds each record as its own route returns it', async () => {
  const { agent, client } = await server.signIn();
  const { followUp, draft, account } = await createOneOfEach(agent);
  const getBody = async (path) => (await client.get(path)).body;
  const snapshot = await getSnapshot(client);
  assert.deepEqual(snapshot, {
    ...(await getBody('/me')),
    products: (await getBody('/products')).items,
    leads: [await getBody(`/leads/${followUp.leadId}`)],
    drafts: [await getBody(`/drafts/${draft.id}`)],
    accounts: [await getBody(`/accounts/${account.id}`)],
    followUps: [await getBody(`/follow-ups/${followUp.id}`)],
    generatedAt: snapshot.generatedAt,
  });
});

for (const role of ['agent', 'supervisor']) {
  test(`the snapshot of the role ${role} holds no record of a colleague`, async () => {
    const { agent, client } = await server.signIn({ role });
    await createOneOfEach(await factories.createAgent({ branchId: agent.branchId }));
    const snapshot = await getSnapshot(client);
    assert.deepEqual(
      RECORD_LISTS.flatMap((name) => snapshot[name]),
      [],
    );
  });
}

test('done follow-ups are left out', async () => {
  const { agent, client } = await server.signIn();
  await factories.createLeadFollowUp(agent, { doneAt: LONG_AGO });
  assert.deepEqual((await getSnapshot(client)).followUps, []);
});

for (const [status, limit] of [
  ['new', OPEN_LEAD_LIMIT],
  ['lost', CLOSED_LEAD_LIMIT],
]) {
  test(`the snapshot holds the newest ${limit} leads with the status ${status}`, async () => {
    const { agent, client } = await server.signIn();
    await factories.createLead(agent, { status, createdAt: LONG_AGO });
    const newestLeads = await createMany(limit, () => factories.createLead(agent, { status }));
    assert.deepEqual(getIdSet((await getSnapshot(client)).leads), getIdSet(newestLeads));
  });
}

test('an older lead is included for its draft, pending account or open follow-up', async () => {
  const { agent, client } = await server.signIn();
  const createLostLead = (overrides) =>
    factories.createLead(agent, { status: 'lost', ...overrides });
  const newestLeads = await createMany(CLOSED_LEAD_LIMIT, () => createLostLead());
  const olderLeads = await createMany(3, () => createLostLead({ createdAt: LONG_AGO }));
  await factories.createDraft(agent, { leadId: olderLeads[0].id });
  await factories.createAccount(agent, { leadId: olderLeads[1].id });
  await factories.createFollowUp(agent, { leadId: olderLeads[2].id });
  const { leads } = await getSnapshot(client);
  assert.deepEqual(getIdSet(leads), getIdSet([...newestLeads, ...olderLeads]));
});

test('an older account is included only if it is pending or has an open follow-up', async () => {
  const { agent, client } = await server.signIn();
  const createAccount = (status, submittedAt) =>
    factories.createAccount(agent, { status, submittedAt });
  const newestAccounts = await createMany(ACTIVE_ACCOUNT_LIMIT, () => createAccount('active'));
  await createAccount('active', LONG_AGO);
  const pending = await createAccount('kyc_failed', LONG_AGO);
  const followedUp = await createAccount('active', LONG_AGO);
  await factories.createFollowUp(agent, { accountId: followedUp.id });
  const { accounts } = await getSnapshot(client);
  assert.deepEqual(getIdSet(accounts), getIdSet([...newestAccounts, pending, followedUp]));
});

test('a write that commits during the snapshot is not in it', async (t) => {
  const { agent, client } = await server.signIn();
  const lead = await factories.createLead(agent);
  const writer = await server.pool.connect();
  t.after(() => writer.release(true));

  // The lock suspends the snapshot before it reads the leads.
  await writer.query('BEGIN; LOCK TABLE drafts');
  const snapshotPromise = getSnapshot(client);
  const selectWaiting = "SELECT FROM pg_locks WHERE relation = 'drafts'::regclass AND NOT granted";
  await waitUntil(async () => (await server.queryRows(selectWaiting)).length > 0);
  await writer.query("UPDATE leads SET notes = 'Later' WHERE id = $1", [lead.id]);
  await writer.query('COMMIT');

  assert.equal((await snapshotPromise).leads[0].notes, '');
});
