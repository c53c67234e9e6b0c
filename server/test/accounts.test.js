import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCOUNT_STATUSES, isKycVerified } from '@swagat/rules';
import {
  assertError,
  assertFieldErrors,
  createTestClock,
  getItemIds,
  setUpServer,
} from './support/index.js';

const server = await setUpServer({ clock: createTestClock('2027-01-13T06:00:00Z') });
const { factories } = server;
const { agent, client } = await server.signIn();

for (const query of [
  { accountType: 'current' },
  { productId: 'business_loan' },
  { status: 'active' },
  { search: 'kav' },
  { search: '8765' },
  { submittedIn: 'month' },
  { activatedIn: 'week' },
]) {
  test(`the list is filtered by ${JSON.stringify(query)}`, async () => {
    const owner = await server.signIn();
    await factories.createAccount(owner.agent, { submittedAt: '2026-12-31T23:59:59+05:30' });
    const { id } = await factories.createAccount(owner.agent, {
      accountType: 'current',
      products: ['debit_card', 'business_loan'],
      customer: { fullName: 'Kavya', mobile: '9876543210' },
      status: 'active',
      submittedAt: '2027-01-01T00:00:00+05:30',
      activatedAt: '2027-01-11T00:00:00+05:30',
    });
    assert.deepEqual(getItemIds(await owner.client.get('/accounts', query)), [id]);
  });
}

test('accounts are paged by submission time, newest first', async () => {
  const owner = await server.signIn();
  const older = await factories.createAccount(owner.agent, { submittedAt: '2027-01-01Z' });
  const newer = await factories.createAccount(owner.agent, { submittedAt: '2027-01-02Z' });
  const first = await owner.client.get('/accounts', { limit: 1 });
  const second = await owner.client.get('/accounts', { limit: 1, cursor: first.body.nextCursor });
  assert.deepEqual([getItemIds(first), getItemIds(second)], [[newer.id], [older.id]]);
});

for (const [path, createRecord] of [
  ['/accounts', factories.createAccount],
  ['/drafts', factories.createDraft],
]) {
  test(`${path} lists only the last 4 characters of the ID number`, async () => {
    const owner = await server.signIn();
    await createRecord(owner.agent);
    const [{ customer }] = (await owner.client.get(path)).body.items;
    assert.deepEqual([customer.idNumberLast4, customer.idNumber], ['234K', undefined]);
  });

  test(`${path}/{id} gives a supervisor no full ID number of a colleague's customer`, async () => {
    const { id } = await createRecord(agent);
    const supervisor = await server.signIn({ branchId: agent.branchId, role: 'supervisor' });
    const { customer } = (await supervisor.client.get(`${path}/${id}`)).body;
    assert.deepEqual([customer.idNumberLast4, customer.idNumber], ['234K', undefined]);
  });
}

for (const status of ACCOUNT_STATUSES) {
  const expectedIdNumber = isKycVerified(status) ? undefined : 'ABCPR1234K';
  test(`in ${status} the owner reads ${expectedIdNumber ? 'the' : 'no'} full ID number`, async () => {
    const { id } = await factories.createAccount(agent, { status });
    assert.equal((await client.get(`/accounts/${id}`)).body.customer.idNumber, expectedIdNumber);
  });
}

test('an edit changes only the given customer fields', async () => {
  const account = await factories.createAccount(agent);
  const customer = { idNumber: 'abcpv 1234d' };
  const { body } = await client.patch(`/accounts/${account.id}`, { version: 1, customer });
  assert.deepEqual(body.customer, {
    ...account.customer,
    idNumber: 'ABCPV1234D',
    idNumberLast4: '234D',
  });
});

test('an edited name is found by search', async () => {
  const { id } = await factories.createAccount(agent);
  await client.patch(`/accounts/${id}`, { version: 1, customer: { fullName: 'Zoya' } });
  assert.deepEqual(getItemIds(await client.get('/accounts', { search: 'zoy' })), [id]);
});

test('an edit returns kyc_failed to pending_kyc and keeps submittedAt', async () => {
  const submittedAt = '2027-01-05T10:00:00.000Z';
  const { id } = await factories.createAccount(agent, { status: 'kyc_failed', submittedAt });
  const { body } = await client.patch(`/accounts/${id}`, { version: 1, customer: {} });
  assert.deepEqual(
    [body.status, body.kycReason, body.submittedAt],
    ['pending_kyc', null, submittedAt],
  );
});

test('an invalid edit is a field error', async () => {
  const { id } = await factories.createAccount(agent);
  const response = await client.patch(`/accounts/${id}`, {
    version: 1,
    customer: { address: ' ' },
  });
  assertFieldErrors(response, { 'customer.address': 'required' });
});

test('an edit based on an old version is a conflict', async () => {
  const { id } = await factories.createAccount(agent, { version: 2 });
  const response = await client.patch(`/accounts/${id}`, { version: 1, customer: {} });
  assertError(response, 409, 'version_conflict');
});

for (const status of ['pending_verification', 'kyc_verified', 'active']) {
  test(`an account in ${status} cannot be edited`, async () => {
    const { id } = await factories.createAccount(agent, { status });
    const response = await client.patch(`/accounts/${id}`, { version: 1, customer: {} });
    assertError(response, 409, 'account_not_editable');
  });
}
