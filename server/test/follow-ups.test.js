import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  assertError,
  assertFieldErrors,
  createTestClock,
  getItemIds,
  setUpServer,
} from './support/index.js';
import { createCompletionBody, createFollowUpBody } from './support/payloads.js';

const NOW = '2027-03-01T06:30:00.000Z';
const LATER = '2027-03-05T06:30:00.000Z';
const RACE_COUNT = 15;

const server = await setUpServer({ clock: createTestClock(NOW) });
const { factories } = server;
const { agent, client } = await server.signIn();

const customer = { fullName: 'मीरा जोशी', mobile: '9000054321' };
const postFollowUp = (...parts) => client.post('/follow-ups', createFollowUpBody(...parts));
const listTargetIds = async (targetType, { id }, query) =>
  getItemIds(await client.get('/follow-ups', { targetType, targetId: id, ...query }));

for (const [name, targetType, createTarget] of [
  ['a lead', 'lead', () => factories.createLead(agent, customer)],
  ['a draft', 'account', () => factories.createDraft(agent, { customer })],
  ['an account', 'account', () => factories.createAccount(agent, { customer })],
]) {
  test(`a new follow-up on ${name} is open and names the customer`, async () => {
    const body = createFollowUpBody(targetType, await createTarget());
    const response = await client.post('/follow-ups', body);
    assert.equal(response.status, 201);
    assert.deepEqual(response.body, {
      ...body,
      agentId: agent.id,
      agentName: agent.name,
      customerName: customer.fullName,
      customerMobile: customer.mobile,
      done: false,
      outcome: null,
      doneAt: null,
      version: 1,
      createdAt: NOW,
    });
  });
}

test('a past due time with an offset is stored as that instant', async () => {
  const lead = await factories.createLead(agent);
  const { body } = await postFollowUp('lead', lead, { dueAt: '2026-01-01T10:00:00+05:30' });
  assert.equal(body.dueAt, '2026-01-01T04:30:00.000Z');
});

for (const [overrides, fieldErrors] of [
  [{ dueAt: undefined }, { dueAt: 'required' }],
  [{ dueAt: 'tomorrow' }, { dueAt: 'invalid' }],
  [{ dueAt: '0000-01-01T00:00:00Z' }, { dueAt: 'date_invalid' }],
  [{ note: 'x'.repeat(2001) }, { note: 'too_long' }],
]) {
  test(`a new follow-up is refused with ${JSON.stringify(fieldErrors)}`, async () => {
    const lead = await factories.createLead(agent);
    assertFieldErrors(await postFollowUp('lead', lead, overrides), fieldErrors);
  });
}

test('a target of the other type is a 404', async () => {
  assertError(await postFollowUp('account', await factories.createLead(agent)), 404, 'not_found');
});

test('a follow-up on a discarded draft is refused as deleted', async () => {
  const draft = await factories.createDraft(agent);
  await client.delete(`/drafts/${draft.id}`);
  assertError(await postFollowUp('account', draft), 409, 'record_deleted');
});

test('a follow-up of a deleted lead cannot be completed', async () => {
  const { id, leadId } = await factories.createLeadFollowUp(agent);
  await client.delete(`/leads/${leadId}`);
  const response = await client.patch(`/follow-ups/${id}`, createCompletionBody());
  assertError(response, 409, 'record_deleted');
});

test('rescheduling keeps the note and raises the version', async () => {
  const { id, note } = await factories.createLeadFollowUp(agent);
  const { body } = await client.patch(`/follow-ups/${id}`, { version: 1, dueAt: LATER });
  assert.deepEqual([body.dueAt, body.note, body.version, body.done], [LATER, note, 2, false]);
});

test('a stale version is a conflict', async () => {
  const { id } = await factories.createLeadFollowUp(agent, { version: 2 });
  const response = await client.patch(`/follow-ups/${id}`, { version: 1, dueAt: LATER });
  assertError(response, 409, 'version_conflict');
});

test('completion records the outcome and the time', async () => {
  const { id } = await factories.createLeadFollowUp(agent);
  const completion = createCompletionBody({ outcome: ' Signed ', next: null });
  const { body } = await client.patch(`/follow-ups/${id}`, completion);
  assert.deepEqual([body.done, body.outcome, body.doneAt, body.next], [true, 'Signed', NOW, null]);
});

for (const [overrides, fieldErrors] of [
  [{ outcome: ' ' }, { outcome: 'required' }],
  [{ done: undefined }, { done: 'required' }],
  [{ next: { id: randomUUID(), dueAt: '1999-01-01T00:00:00Z' } }, { 'next.dueAt': 'date_invalid' }],
]) {
  test(`a completion is refused with ${JSON.stringify(fieldErrors)}`, async () => {
    const { id } = await factories.createLeadFollowUp(agent);
    const response = await client.patch(`/follow-ups/${id}`, createCompletionBody(overrides));
    assertFieldErrors(response, fieldErrors);
  });
}

test('completion adds the next follow-up on the same target', async () => {
  const { id, leadId } = await factories.createLeadFollowUp(agent);
  const completion = createCompletionBody();
  const { next } = (await client.patch(`/follow-ups/${id}`, completion)).body;
  assert.deepEqual({ id: next.id, dueAt: next.dueAt, note: next.note }, completion.next);
  assert.deepEqual(await listTargetIds('lead', { id: leadId }, { done: false }), [next.id]);
});

test('a refused next follow-up leaves the first one open', async () => {
  const { id } = await factories.createLeadFollowUp(agent);
  const foreignFollowUp = await factories.createLeadFollowUp(await factories.createAgent());
  const completion = createCompletionBody({ next: { id: foreignFollowUp.id, dueAt: LATER } });
  assertError(await client.patch(`/follow-ups/${id}`, completion), 409, 'id_unavailable');
  assert.equal((await client.get(`/follow-ups/${id}`)).body.done, false);
});

test('a done follow-up cannot be changed', async () => {
  const { id } = await factories.createLeadFollowUp(agent, { doneAt: NOW });
  const response = await client.patch(`/follow-ups/${id}`, { version: 1, dueAt: LATER });
  assertError(response, 409, 'follow_up_already_done');
});

test('the list is sorted by due time and filtered by done', async () => {
  const lead = await factories.createLead(agent);
  const later = await factories.createFollowUp(agent, { leadId: lead.id, dueAt: LATER });
  const done = await factories.createFollowUp(agent, { leadId: lead.id, doneAt: NOW });
  assert.deepEqual(await listTargetIds('lead', lead), [done.id, later.id]);
  assert.deepEqual(await listTargetIds('lead', lead, { done: true }), [done.id]);
});

test('targetType alone filters the list', async () => {
  const { agent, client } = await server.signIn();
  const onLead = await factories.createLeadFollowUp(agent);
  const { id: accountId } = await factories.createAccount(agent);
  const onAccount = await factories.createFollowUp(agent, { accountId });
  const listIds = async (targetType) => getItemIds(await client.get('/follow-ups', { targetType }));
  assert.deepEqual(
    [await listIds('lead'), await listIds('account')],
    [[onLead.id], [onAccount.id]],
  );
});

test('targetId without targetType is a field error', async () => {
  const response = await client.get('/follow-ups', { targetId: randomUUID() });
  assertFieldErrors(response, { targetType: 'required' });
});

test("an account's list includes only the open follow-ups of its lead", async () => {
  const open = await factories.createLeadFollowUp(agent);
  await factories.createFollowUp(agent, { leadId: open.leadId, doneAt: NOW });
  const account = await factories.createAccount(agent, { leadId: open.leadId });
  const own = await factories.createFollowUp(agent, { accountId: account.id, dueAt: LATER });
  assert.deepEqual(await listTargetIds('account', account), [open.id, own.id]);
});

test('a follow-up added while its draft is submitted ends on the account', async () => {
  for (let index = 0; index < RACE_COUNT; index += 1) {
    const draft = await factories.createDraft(agent);
    const [submission, creation] = await Promise.all([
      client.post(`/drafts/${draft.id}/submit`, { version: 1 }),
      postFollowUp('account', draft),
    ]);
    assert.deepEqual([submission.status, creation.status], [201, 201]);
    assert.deepEqual(await listTargetIds('account', draft), [creation.body.id]);
  }
});

test("a completion that overlaps its lead's deletion does not deadlock", async () => {
  for (let index = 0; index < RACE_COUNT; index += 1) {
    const { id, leadId } = await factories.createLeadFollowUp(agent);
    const [completion, deletion] = await Promise.all([
      client.patch(`/follow-ups/${id}`, createCompletionBody()),
      client.delete(`/leads/${leadId}`),
    ]);
    assert.equal(deletion.status, 204);
    if (completion.status !== 200) assertError(completion, 409, 'record_deleted');
  }
});
