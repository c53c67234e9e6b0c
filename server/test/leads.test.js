import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, assertFieldErrors, setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

const server = await setUpServer();
const { factories } = server;
const { agent, client } = await server.signIn();

function getTransitions(events) {
  return events.map(({ from, to }) => [from, to]);
}

test('a lead needs only a name and a mobile', async () => {
  const { status, body } = await client.post('/leads', createLeadBody());
  assert.equal(status, 201);
  assert.deepEqual(
    [body.source, body.priority, body.status, body.email, body.notes, body.version],
    ['walk_in', 'medium', 'new', null, '', 1],
  );
});

test('creation writes the event null -> new', async () => {
  const { body } = await client.post('/leads', createLeadBody());
  assert.deepEqual(getTransitions(body.statusEvents), [[null, 'new']]);
  assert.equal(body.statusEvents[0].at, body.createdAt);
});

test('an unknown product is a field error', async () => {
  const response = await client.post('/leads', createLeadBody({ productInterest: ['unknown'] }));
  assertFieldErrors(response, { productInterest: 'invalid' });
});

test('a NUL character is a field error', async () => {
  const response = await client.post('/leads', createLeadBody({ notes: 'a\0b' }));
  assertFieldErrors(response, { notes: 'invalid_characters' });
});

test("creation with the caller's existing id is a version conflict", async () => {
  const { id } = await factories.createLead(agent);
  assertError(await client.post('/leads', createLeadBody({ id })), 409, 'version_conflict');
});

test("creation with another agent's id is refused", async () => {
  const { id } = await factories.createLead(await factories.createAgent());
  assertError(await client.post('/leads', createLeadBody({ id })), 409, 'id_unavailable');
});

test('an edit changes the given fields and raises the version by 1', async () => {
  const { id } = await factories.createLead(agent, { notes: 'Call after 5 pm' });
  const { body } = await client.patch(`/leads/${id}`, { version: 1, priority: 'high' });
  assert.deepEqual([body.priority, body.notes, body.version], ['high', 'Call after 5 pm', 2]);
});

test('an edit with a null e-mail removes it', async () => {
  const { id } = await factories.createLead(agent, { email: 'ananya@example.com' });
  assert.equal((await client.patch(`/leads/${id}`, { version: 1, email: null })).body.email, null);
});

test('an edit based on an old version changes nothing', async () => {
  const { id } = await factories.createLead(agent, { version: 2 });
  const response = await client.patch(`/leads/${id}`, { version: 1, fullName: 'Kavya' });
  assertError(response, 409, 'version_conflict');
  assert.equal((await client.get(`/leads/${id}`)).body.fullName, 'Ananya Rao');
});

test('status changes are listed newest first, with their notes', async () => {
  const { id } = await factories.createLead(agent);
  await client.post(`/leads/${id}/status-events`, { to: 'lost', note: 'Not reachable' });
  await client.post(`/leads/${id}/status-events`, { to: 'contacted' });
  const { body } = await client.get(`/leads/${id}/status-events`);
  assert.deepEqual(
    body.items.map(({ from, to, note }) => [from, to, note]),
    [
      ['lost', 'contacted', ''],
      ['new', 'lost', 'Not reachable'],
      [null, 'new', ''],
    ],
  );
});

for (const [from, to, expectedCode] of [
  ['new', 'new', 'status_transition_invalid'],
  ['interested', 'converted', 'status_transition_invalid'],
  ['lost', 'interested', 'status_transition_invalid'],
  ['converted', 'lost', 'lead_converted'],
]) {
  test(`the status change ${from} -> ${to} is refused`, async () => {
    const { id } = await factories.createLead(agent, { status: from });
    assertError(await client.post(`/leads/${id}/status-events`, { to }), 409, expectedCode);
  });
}

test('nextFollowUpAt is the earliest open follow-up', async () => {
  const { id: leadId } = await factories.createLead(agent);
  await factories.createFollowUp(agent, { leadId, dueAt: '2027-01-01Z', doneAt: '2027-01-01Z' });
  await factories.createFollowUp(agent, { leadId, dueAt: '2027-01-03Z' });
  await factories.createFollowUp(agent, { leadId, dueAt: '2027-01-02Z' });
  const { body } = await client.get(`/leads/${leadId}`);
  assert.equal(body.nextFollowUpAt, '2027-01-02T00:00:00.000Z');
});

test('deletion removes the events, the draft and the follow-ups of both', async () => {
  const { id: leadId } = await factories.createLead(agent);
  const { id: draftId } = await factories.createDraft(agent, { leadId });
  await factories.createFollowUp(agent, { leadId });
  await factories.createFollowUp(agent, { draftId });

  assert.equal((await client.delete(`/leads/${leadId}`)).status, 204);
  const remainingRows = await server.queryRows(
    `SELECT id FROM leads WHERE id = $1
     UNION ALL SELECT id FROM lead_status_events WHERE lead_id = $1
     UNION ALL SELECT id FROM drafts WHERE id = $2
     UNION ALL SELECT id FROM follow_ups WHERE lead_id = $1 OR draft_id = $2`,
    [leadId, draftId],
  );
  assert.deepEqual(remainingRows, []);
});

test('a converted lead cannot be deleted', async () => {
  const { id } = await factories.createLead(agent, { status: 'converted' });
  assertError(await client.delete(`/leads/${id}`), 409, 'lead_converted');
});

test('a deleted lead reads as a 404', async () => {
  const { id } = await factories.createLead(agent);
  await client.delete(`/leads/${id}`);
  assertError(await client.get(`/leads/${id}`), 404, 'not_found');
});

test('no late write recreates a deleted lead', async () => {
  const { id } = await factories.createLead(agent);
  await client.delete(`/leads/${id}`);
  assertError(await client.post('/leads', createLeadBody({ id })), 409, 'record_deleted');
  assertError(await client.patch(`/leads/${id}`, { version: 1 }), 409, 'record_deleted');
});

test("another agent cannot take a deleted lead's id", async () => {
  const { id } = await factories.createLead(agent);
  await client.delete(`/leads/${id}`);
  const other = await server.signIn();
  assertError(await other.client.post('/leads', createLeadBody({ id })), 409, 'id_unavailable');
});
