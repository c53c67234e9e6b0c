import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';

const REQUEST_COUNT = 50;
const ROUND_COUNT = 15;

const server = await setUpServer();
const { factories } = server;
const { agent, client } = await server.signIn();

function runConcurrently(run, count = REQUEST_COUNT) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

function getOutcome({ status, body }) {
  return body.code ?? status;
}

/** Returns the number of responses by error code or success status. */
function countOutcomes(responses) {
  const counts = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

function issueKit(kit, account) {
  return client.post(
    `/instakits/${kit.id}/issue`,
    { accountId: account.id },
    { key: randomUUID() },
  );
}

function submitDraft({ id }, key = randomUUID()) {
  return client.post(`/drafts/${id}/submit`, { version: 1 }, { key });
}

async function createLeadWithDraft() {
  const lead = await factories.createLead(agent);
  return { lead, draft: await factories.createDraft(agent, { leadId: lead.id }) };
}

async function countConversionEvents(lead) {
  const { body } = await client.get(`/leads/${lead.id}`);
  return body.statusEvents.filter(({ to }) => to === 'converted').length;
}

test('50 simultaneous issues of one kit give one success', async () => {
  const kit = await factories.createKit(agent);
  const accounts = await runConcurrently(() =>
    factories.createAccount(agent, { status: 'kyc_verified' }),
  );
  const responses = await runConcurrently((index) => issueKit(kit, accounts[index]));
  assert.deepEqual(countOutcomes(responses), { 200: 1, kit_already_issued: 49 });
});

test('50 simultaneous issues of different kits to one account give one success', async () => {
  const account = await factories.createAccount(agent, { status: 'kyc_verified' });
  const kits = await runConcurrently(() => factories.createKit(agent));
  const responses = await runConcurrently((index) => issueKit(kits[index], account));
  assert.deepEqual(countOutcomes(responses), { 200: 1, account_already_has_kit: 49 });
});

test('50 simultaneous submits for one lead give one account', async () => {
  const { lead, draft } = await createLeadWithDraft();
  const responses = await runConcurrently(() => submitDraft(draft));
  assert.deepEqual(countOutcomes(responses), { 201: 1, draft_already_submitted: 49 });
  assert.equal(await countConversionEvents(lead), 1);
});

test('50 simultaneous submits under one key all succeed, with one conversion', async () => {
  const { lead, draft } = await createLeadWithDraft();
  const key = randomUUID();
  const responses = await runConcurrently(() => submitDraft(draft, key));
  assert.deepEqual(countOutcomes(responses), { 201: 50 });
  assert.equal(await countConversionEvents(lead), 1);
});

test('50 simultaneous conversions of one lead give one draft', async () => {
  const { id: leadId } = await factories.createLead(agent);
  const responses = await runConcurrently(() =>
    client.put(`/drafts/${randomUUID()}`, { version: 0, leadId }),
  );
  assert.deepEqual(countOutcomes(responses), { 200: 1, lead_already_linked: 49 });
});

test('50 simultaneous edits of one version give one success', async () => {
  const { id } = await factories.createLead(agent);
  const responses = await runConcurrently((index) =>
    client.patch(`/leads/${id}`, { version: 1, notes: `Edit ${index}` }),
  );
  assert.deepEqual(countOutcomes(responses), { 200: 1, version_conflict: 49 });
});

test('50 simultaneous creations of different leads under one key give one lead', async () => {
  const key = randomUUID();
  const responses = await runConcurrently(() => client.post('/leads', createLeadBody(), { key }));
  assert.deepEqual(countOutcomes(responses), { 201: 1, idempotency_key_reused: 49 });
});

test('50 simultaneous KYC requests give one attempt', async () => {
  const { id } = await factories.createAccount(agent);
  await runConcurrently(() =>
    client.post(`/accounts/${id}/kyc`, { version: 1 }, { key: randomUUID() }),
  );
  const attempts = await server.queryRows('SELECT status FROM kyc_attempts WHERE account_id = $1', [
    id,
  ]);
  assert.deepEqual(attempts, [{ status: 'verified' }]);
});

test("of a Submit and its lead's deletion, exactly one succeeds", async () => {
  await runConcurrently(async () => {
    const { lead, draft } = await createLeadWithDraft();
    const responses = await Promise.all([submitDraft(draft), client.delete(`/leads/${lead.id}`)]);
    assert.match(responses.map(getOutcome).join(), /^(201,lead_converted|record_deleted,204)$/);
  }, ROUND_COUNT);
});

test('a creation that races the deletion of its id does not recreate the lead', async () => {
  await runConcurrently(async () => {
    const { id } = await factories.createLead(agent);
    await Promise.all([
      client.delete(`/leads/${id}`),
      client.post('/leads', createLeadBody({ id })),
    ]);
    assert.equal((await client.get(`/leads/${id}`)).status, 404);
  }, ROUND_COUNT);
});

test('a creation that races the Submit of its id does not recreate the draft', async () => {
  await runConcurrently(async () => {
    const draft = await factories.createDraft(agent);
    await Promise.all([submitDraft(draft), client.put(`/drafts/${draft.id}`, { version: 0 })]);
    assert.equal((await client.get(`/drafts/${draft.id}`)).status, 404);
  }, ROUND_COUNT);
});
