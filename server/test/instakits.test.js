import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertError, getItemIds, setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;
const { agent, client } = await server.signIn();

function issueKit(kit, account) {
  return client.post(
    `/instakits/${kit.id}/issue`,
    { accountId: account.id },
    { key: randomUUID() },
  );
}

function createVerifiedAccount(overrides) {
  return factories.createAccount(agent, { status: 'kyc_verified', ...overrides });
}

test('kits are paged by kit number', async () => {
  const owner = await server.signIn();
  const last = await factories.createKit(owner.agent, { kitNumber: 'PG-0002' });
  const first = await factories.createKit(owner.agent, { kitNumber: 'pg 0001' });
  const firstPage = await owner.client.get('/instakits', { limit: 1 });
  const lastPage = await owner.client.get('/instakits', { cursor: firstPage.body.nextCursor });
  assert.deepEqual([getItemIds(firstPage), getItemIds(lastPage)], [[first.id], [last.id]]);
});

test('kits are filtered by status', async () => {
  const owner = await server.signIn();
  const { id } = await factories.createKit(owner.agent);
  await factories.createKit(owner.agent, { status: 'void' });
  assert.deepEqual(getItemIds(await owner.client.get('/instakits', { status: 'available' })), [id]);
});

test('a kit number is matched without regard to case, spaces or hyphens', async () => {
  const { id } = await factories.createKit(agent, { kitNumber: 'IK-2401-0042' });
  assert.deepEqual(getItemIds(await client.get('/instakits', { kitNumber: 'ik 24010042' })), [id]);
});

test('a blank kit number matches no kit', async () => {
  await factories.createKit(agent);
  assert.deepEqual(getItemIds(await client.get('/instakits', { kitNumber: '' })), []);
});

test('an issue links the kit and activates the account', async () => {
  const [kit, { id }] = [await factories.createKit(agent), await createVerifiedAccount()];
  const { instakit, account } = (await issueKit(kit, { id })).body;
  assert.deepEqual([instakit.status, instakit.accountId], ['issued', id]);
  assert.deepEqual(
    [account.status, account.instakitId, account.kitNumber, account.activatedAt, account.version],
    ['active', kit.id, kit.kitNumber, instakit.issuedAt, 2],
  );
});

test('issuing the same kit again fails with "Kit already issued"', async () => {
  const [kit, account] = [await factories.createKit(agent), await createVerifiedAccount()];
  await issueKit(kit, account);
  const response = await issueKit(kit, account);
  assertError(response, 409, 'kit_already_issued');
  assert.equal(response.body.message, 'Kit already issued');
});

for (const [kitStatus, accountStatus, expectedCode] of [
  ['void', 'kyc_verified', 'kit_void'],
  ['void', 'pending_kyc', 'kit_void'],
  ['available', 'pending_kyc', 'kyc_not_verified'],
  ['available', 'pending_verification', 'kyc_not_verified'],
  ['available', 'kyc_failed', 'kyc_not_verified'],
  ['available', 'active', 'account_already_has_kit'],
]) {
  test(`a kit in ${kitStatus} for an account in ${accountStatus} is ${expectedCode}`, async () => {
    const kit = await factories.createKit(agent, { status: kitStatus });
    const account = await factories.createAccount(agent, { status: accountStatus });
    assertError(await issueKit(kit, account), 409, expectedCode);
  });
}

test("a colleague's kit is a 404", async () => {
  const kit = await factories.createKit(await factories.createAgent({ branchId: agent.branchId }));
  assertError(await issueKit(kit, await createVerifiedAccount()), 404, 'not_found');
});

test("the caller's kit from another branch is a 404", async () => {
  const kit = await factories.createKit(agent, { branchId: (await factories.createBranch()).id });
  assertError(await issueKit(kit, await createVerifiedAccount()), 404, 'not_found');
});

test("a kit is not issued to the caller's account in another branch", async () => {
  const account = await createVerifiedAccount({ branchId: (await factories.createBranch()).id });
  assertError(await issueKit(await factories.createKit(agent), account), 404, 'not_found');
});
