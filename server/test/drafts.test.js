import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createEmptyDraftValues, DRAFT_TEXT_MAX_LENGTH, pickDraftValues } from '@swagat/rules';
import { assertError, assertFieldErrors, getItemIds, setUpServer } from './support/index.js';

const server = await setUpServer();
const { factories } = server;
const { agent, client } = await server.signIn();

function createDraft(values, id = randomUUID()) {
  return client.put(`/drafts/${id}`, { version: 0, ...values });
}

test('a draft without values has the defaults', async () => {
  const { body } = await createDraft();
  assert.deepEqual(pickDraftValues(body), createEmptyDraftValues());
  assert.deepEqual([body.currentStep, body.version, body.leadId], [1, 1, null]);
});

test('half-typed values are stored as typed', async () => {
  const values = pickDraftValues({
    customer: { fullName: ' Ana', dob: '14/0', mobile: '+91 900', email: 'a@', idNumber: 'ab-1' },
    nominee: { name: 'V' },
    initialDeposit: '₹1,2',
  });
  const { body: created } = await createDraft({ ...values, currentStep: 3 });
  const { body: draft } = await client.get(`/drafts/${created.id}`);
  assert.deepEqual([pickDraftValues(draft), draft.currentStep], [values, 3]);
});

test('a numeric deposit is stored as text', async () => {
  assert.equal((await createDraft({ initialDeposit: 0 })).body.initialDeposit, '0');
});

test('an upper-case id names the same draft', async () => {
  const id = randomUUID();
  await createDraft({ customer: { idNumber: 'A1234567' } }, id.toUpperCase());
  assert.equal((await client.get(`/drafts/${id}`)).body.customer.idNumber, 'A1234567');
});

test('a draft with every text field at its limit in a three-byte script is saved', async () => {
  const text = 'म'.repeat(DRAFT_TEXT_MAX_LENGTH);
  const fillFields = (fields) => Object.fromEntries(fields.map((field) => [field, text]));
  const response = await createDraft({
    ...fillFields(['occupation', 'initialDeposit', 'businessName', 'businessType', 'notes']),
    customer: fillFields(['fullName', 'dob', 'mobile', 'email', 'address', 'idNumber']),
    nominee: fillFields(['name', 'relation', 'dob', 'guardianName']),
  });
  assert.equal(response.status, 200);
});

for (const [name, fullName, expectedError] of [
  ['text over the limit', 'x'.repeat(DRAFT_TEXT_MAX_LENGTH + 1), 'too_long'],
  ['a NUL character', 'a\0', 'invalid_characters'],
  ['a lone surrogate', 'a\ud83d', 'invalid_characters'],
]) {
  test(`${name} is a field error`, async () => {
    const response = await createDraft({ customer: { fullName } });
    assertFieldErrors(response, { 'customer.fullName': expectedError });
  });
}

test('a save replaces all values and raises the version by 1', async () => {
  const { id } = await factories.createDraft(agent);
  const { body } = await client.put(`/drafts/${id}`, { version: 1, notes: 'New' });
  assert.deepEqual(pickDraftValues(body), pickDraftValues({ notes: 'New' }));
  assert.equal(body.version, 2);
});

for (const version of [0, 1]) {
  test(`a save with version ${version} of a draft at version 2 is a conflict`, async () => {
    const { id } = await factories.createDraft(agent, { version: 2 });
    assertError(await client.put(`/drafts/${id}`, { version }), 409, 'version_conflict');
  });

  test(`a save with version ${version} does not revert a submitted draft`, async () => {
    const { id } = await factories.createAccount(agent);
    assertError(await client.put(`/drafts/${id}`, { version }), 409, 'draft_already_submitted');
  });

  test(`a save with version ${version} does not recreate a discarded draft`, async () => {
    const { id } = await factories.createDraft(agent);
    await client.delete(`/drafts/${id}`);
    assertError(await client.put(`/drafts/${id}`, { version }), 409, 'record_deleted');
  });
}

test("creation with the id of another agent's account is refused", async () => {
  const { id } = await factories.createAccount(await factories.createAgent());
  assertError(await createDraft({}, id), 409, 'id_unavailable');
});

test('a lead names its draft', async () => {
  const lead = await factories.createLead(agent);
  const { body: draft } = await createDraft({ leadId: lead.id });
  assert.equal((await client.get(`/leads/${lead.id}`)).body.draftId, draft.id);
});

test('a later save cannot change leadId', async () => {
  const lead = await factories.createLead(agent);
  const { id } = await factories.createDraft(agent, { leadId: lead.id });
  const { body } = await client.put(`/drafts/${id}`, { version: 1, leadId: null });
  assert.equal(body.leadId, lead.id);
});

for (const [type, createLinkedRecord] of [
  ['draft', factories.createDraft],
  ['account', factories.createAccount],
]) {
  test(`a second draft for a lead is refused with the id of its ${type}`, async () => {
    const { id: leadId } = await factories.createLead(agent);
    const { id } = await createLinkedRecord(agent, { leadId });
    const response = await createDraft({ leadId });
    assertError(response, 409, 'lead_already_linked');
    assert.deepEqual(response.body.existing, { type, id });
  });
}

test('a draft for a deleted lead is refused', async () => {
  const { id: leadId } = await factories.createLead(agent);
  await client.delete(`/leads/${leadId}`);
  assertError(await createDraft({ leadId }), 409, 'record_deleted');
});

test('discarding a draft frees its lead for a new draft', async () => {
  const { id: leadId } = await factories.createLead(agent);
  const { id } = await factories.createDraft(agent, { leadId });
  await client.delete(`/drafts/${id}`);
  assert.equal((await createDraft({ leadId })).status, 200);
});

test('discarding a draft removes its follow-ups', async () => {
  const { id: draftId } = await factories.createDraft(agent);
  const { id } = await factories.createFollowUp(agent, { draftId });
  await client.delete(`/drafts/${draftId}`);
  assert.deepEqual(await server.queryRows('SELECT id FROM follow_ups WHERE id = $1', [id]), []);
});

for (const query of [
  { accountType: 'current' },
  { productId: 'business_loan' },
  { search: 'kav' },
  { search: '8765' },
]) {
  test(`the list is filtered by ${JSON.stringify(query)}`, async () => {
    const owner = await server.signIn();
    await factories.createDraft(owner.agent);
    const { id } = await factories.createDraft(owner.agent, {
      accountType: 'current',
      products: ['business_loan'],
      customer: { fullName: 'Kavya', mobile: '987 65' },
    });
    assert.deepEqual(getItemIds(await owner.client.get('/drafts', query)), [id]);
  });
}
