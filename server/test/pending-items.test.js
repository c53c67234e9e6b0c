import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT_STATUSES, PENDING_ACCOUNT_STATUSES } from '@swagat/rules';
import { assertFieldErrors, createTestClock, getItemIds, setUpServer } from './support/index.js';

const NOW = '2027-03-10T12:00:00+05:30';
const LAST_INSTANT_OF_TODAY = '2027-03-10T23:59:59.999+05:30';
const MIDNIGHT = '2027-03-11T00:00:00+05:30';

const clock = createTestClock(NOW);
const server = await setUpServer({ clock });
const { factories } = server;

/** Signs in an agent who has one pending account and one open follow-up. */
async function signInWithItems() {
  const { agent, client } = await server.signIn();
  const account = await factories.createAccount(agent);
  return { client, account, followUp: await factories.createLeadFollowUp(agent) };
}

test('every account that is not active is pending', async () => {
  const { agent, client } = await server.signIn();
  for (const status of ACCOUNT_STATUSES) await factories.createAccount(agent, { status });
  const { items } = (await client.get('/pending-items')).body;
  assert.deepEqual(
    items.map(({ account }) => account.status).toSorted(),
    PENDING_ACCOUNT_STATUSES.toSorted(),
  );
});

test('drafts and done follow-ups are not pending', async () => {
  const { agent, client } = await server.signIn();
  await factories.createDraft(agent);
  await factories.createLeadFollowUp(agent, { doneAt: NOW });
  assert.deepEqual((await client.get('/pending-items')).body, {
    items: [],
    nextCursor: null,
    totalCount: 0,
    counts: { accounts: 0, followUps: 0, due: 0 },
  });
});

test('an account item has no full ID number', async () => {
  const { client } = await signInWithItems();
  const [{ account }] = (await client.get('/pending-items', { kind: 'account' })).body.items;
  assert.equal('idNumber' in account.customer, false);
});

test('kind filters the items and totalCount, but not counts', async () => {
  const { client, followUp } = await signInWithItems();
  const response = await client.get('/pending-items', { kind: 'follow_up' });
  assert.deepEqual(getItemIds(response), [followUp.id]);
  assert.equal(response.body.totalCount, 1);
  assert.deepEqual(response.body.counts, { accounts: 1, followUps: 1, due: 2 });
});

test('pages merge both kinds by due time and id, without gaps or repeats', async () => {
  const { agent, client } = await server.signIn();
  const expectedKeys = [];
  for (const day of ['09', '07', '09', '08', '09', '07']) {
    const dueAt = `2027-03-${day}T06:00:00.000Z`;
    const account = await factories.createAccount(agent, { submittedAt: dueAt });
    const followUp = await factories.createLeadFollowUp(agent, { dueAt });
    expectedKeys.push(`${dueAt} ${account.id}`, `${dueAt} ${followUp.id}`);
  }

  const keys = [];
  let cursor;
  do {
    const { body } = await client.get('/pending-items', { limit: 2, cursor });
    keys.push(...body.items.map(({ dueAt, id }) => `${dueAt} ${id}`));
    cursor = body.nextCursor;
  } while (cursor);
  assert.deepEqual(keys, expectedKeys.toSorted());
});

test('a malformed cursor is a field error', async () => {
  const { client } = await server.signIn();
  assertFieldErrors(await client.get('/pending-items', { cursor: 'x' }), { cursor: 'invalid' });
});

test("the due count rolls over at the bank's midnight", async (t) => {
  t.after(() => clock.set(NOW));
  const { agent, client } = await server.signIn();
  await factories.createLeadFollowUp(agent, { dueAt: LAST_INSTANT_OF_TODAY });
  await factories.createLeadFollowUp(agent, { dueAt: MIDNIGHT });
  const getDueCount = async () => (await client.get('/pending-items')).body.counts.due;

  clock.set(LAST_INSTANT_OF_TODAY);
  assert.equal(await getDueCount(), 1);
  clock.set(MIDNIGHT);
  assert.equal(await getDueCount(), 2);
});
