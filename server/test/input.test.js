import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFieldErrors, createTestClock, getItemIds, setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

// The process's time zone differs from the bank's, and its midnight falls on another UTC date.
process.env.TZ = 'Pacific/Auckland';

const clock = createTestClock('2027-03-01T06:00:00Z');
const server = await setUpServer({ clock });

async function submitApplication(overrides) {
  const { agent, client } = await server.signIn();
  const { id } = await server.factories.createDraft(agent, overrides);
  return { client, response: await client.post(`/drafts/${id}/submit`, { version: 1 }) };
}

for (const [mobile, expectedMobile] of [
  ['+91 90000-12345', '9000012345'],
  ['090000 12345', '9000012345'],
  ['9100012345', '9100012345'],
]) {
  test(`the mobile "${mobile}" is stored as ${expectedMobile}`, async () => {
    const { client } = await server.signIn();
    const { body } = await client.post('/leads', createLeadBody({ mobile }));
    assert.equal(body.mobile, expectedMobile);
  });
}

test('a 9-digit mobile is a field error, and nothing is saved', async () => {
  const { client } = await server.signIn();
  const response = await client.post('/leads', createLeadBody({ mobile: '900001234' }));
  assertFieldErrors(response, { mobile: 'mobile_too_short' });
  assert.deepEqual(getItemIds(await client.get('/leads')), []);
});

for (const [fullName, search] of [
  ['मीरा जोशी', 'जोशी'],
  ["Anil D'Souza", 'd’sou'],
  ['Kavya', 'kav'],
]) {
  test(`the name "${fullName}" is saved and found by "${search}"`, async () => {
    const { client } = await server.signIn();
    await client.post('/leads', createLeadBody({ fullName }));
    const { body } = await client.get('/leads', { search });
    assert.deepEqual(
      body.items.map((lead) => lead.fullName),
      [fullName],
    );
  });
}

test('a birth date is unchanged after two round trips', async () => {
  const { client, response } = await submitApplication({ customer: { dob: '2009-01-01' } });
  const { id, version, customer } = response.body;
  const first = await client.patch(`/accounts/${id}`, { version, customer: { dob: customer.dob } });
  const second = await client.patch(`/accounts/${id}`, {
    version: first.body.version,
    customer: {},
  });
  assert.equal(second.body.customer.dob, '2009-01-01');
});

test('a customer born on 1 March 2009 is too young on 28 February 2027, bank time', async () => {
  clock.set('2027-02-28T23:59:00+05:30');
  const { response } = await submitApplication({ customer: { dob: '2009-03-01' } });
  assertFieldErrors(response, { 'customer.dob': 'underage' });
});

test('a customer born on 1 March 2009 is accepted at 00:10 on 1 March 2027, bank time', async () => {
  clock.set('2027-03-01T00:10:00+05:30');
  const { response } = await submitApplication({ customer: { dob: '2009-03-01' } });
  assert.equal(response.body.customer.dob, '2009-03-01');
});

test('the birth date 31/02/1990 is a field error', async () => {
  const { response } = await submitApplication({ customer: { dob: '31/02/1990' } });
  assertFieldErrors(response, { 'customer.dob': 'date_invalid' });
});

for (const [initialDeposit, expectedDeposit] of [
  ['₹1,25,000.50', 125000.5],
  ['999999999999.99', 999999999999.99],
  ['0', 0],
]) {
  test(`the deposit "${initialDeposit}" is stored exactly`, async () => {
    const { response } = await submitApplication({ initialDeposit });
    assert.equal(response.body.initialDeposit, expectedDeposit);
  });
}

for (const [idType, idNumber, expectedIdNumber] of [
  ['national_id', '2341 2341 2346', '234123412346'],
  ['national_id', '234123412347', '234123412347'],
  ['tax_id', 'abcpv1234d', 'ABCPV1234D'],
]) {
  test(`the ID number "${idNumber}" is stored as ${expectedIdNumber}`, async () => {
    const { response } = await submitApplication({ customer: { idType, idNumber } });
    assert.equal(response.body.customer.idNumber, expectedIdNumber);
  });
}
