import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createDraftValuesFromLead } from '@swagat/rules';
import { createLogger } from '../src/logging.js';
import {
  assertError,
  assertFieldErrors,
  createApplicationValues,
  setUpServer,
} from './support/index.js';

// One test provokes a 500 on purpose.
const server = await setUpServer({ logger: createLogger({ level: 'silent' }) });
const { factories } = server;
const { agent, client } = await server.signIn();

function submitDraft({ id, version }, body) {
  return client.post(`/drafts/${id}/submit`, { version, ...body });
}

async function createLeadWithDraft(leadOverrides) {
  const lead = await factories.createLead(agent, leadOverrides);
  return { lead, draft: await factories.createDraft(agent, { leadId: lead.id }) };
}

test("the account has the draft's id and next version, in pending_kyc", async () => {
  const draft = await factories.createDraft(agent, { version: 4 });
  const { status, body } = await submitDraft(draft);
  assert.deepEqual(
    [status, body.id, body.version, body.status, body.lead],
    [201, draft.id, 5, 'pending_kyc', null],
  );
});

test('a submitted draft is no longer a draft', async () => {
  const draft = await factories.createDraft(agent);
  await submitDraft(draft);
  assertError(await client.get(`/drafts/${draft.id}`), 404, 'not_found');
});

test("a lead's e-mail, notes and products arrive in the account, with leadId", async () => {
  const productInterest = ['debit_card', 'fixed_deposit'];
  const email = 'kavya@example.com';
  const lead = await factories.createLead(agent, { email, notes: 'After 5 pm', productInterest });
  const { customer, products, notes } = createDraftValuesFromLead(lead);
  const { dob, address, idType, idNumber } = createApplicationValues().customer;
  const values = createApplicationValues({
    customer: { ...customer, dob, address, idType, idNumber },
    products,
    notes,
  });
  const saved = await client.put(`/drafts/${randomUUID()}`, {
    version: 0,
    leadId: lead.id,
    ...values,
  });

  const { body } = await submitDraft(saved.body);
  assert.deepEqual(
    [body.leadId, body.customer.email, body.notes, body.products],
    [lead.id, email, 'After 5 pm', productInterest],
  );
});

test('Submit converts the lead, with one event and one version', async () => {
  const { draft } = await createLeadWithDraft();
  const { body } = await submitDraft(draft);
  const { status, convertedAccountId, convertedAt, draftId, version, statusEvents } = body.lead;
  assert.deepEqual(
    [status, convertedAccountId, convertedAt, draftId, version],
    ['converted', draft.id, body.submittedAt, null, 2],
  );
  assert.deepEqual(
    statusEvents.map(({ to }) => to),
    ['converted', 'new'],
  );
});

test("when the account's insert fails, the lead and the draft are unchanged", async (t) => {
  const { lead, draft } = await createLeadWithDraft();
  const readRecords = async () => [
    (await client.get(`/leads/${lead.id}`)).body,
    (await client.get(`/drafts/${draft.id}`)).body,
  ];
  const expectedRecords = await readRecords();
  await server.queryRows(`ALTER TABLE accounts ADD CONSTRAINT fault CHECK (id <> '${draft.id}')`);
  t.after(() => server.queryRows('ALTER TABLE accounts DROP CONSTRAINT fault'));

  assertError(await submitDraft(draft), 500, 'internal_error');
  assert.deepEqual(await readRecords(), expectedRecords);
});

test("when the lead's update fails, no account exists and the draft is kept", async (t) => {
  const { lead, draft } = await createLeadWithDraft();
  await server.queryRows(
    `ALTER TABLE leads ADD CONSTRAINT fault CHECK (id <> '${lead.id}') NOT VALID`,
  );
  t.after(() => server.queryRows('ALTER TABLE leads DROP CONSTRAINT fault'));

  assertError(await submitDraft(draft), 500, 'internal_error');
  assertError(await client.get(`/accounts/${draft.id}`), 404, 'not_found');
  assert.equal((await client.get(`/drafts/${draft.id}`)).status, 200);
});

test('an incomplete draft is refused with the error of each field', async () => {
  const draft = await factories.createDraft(agent, {
    accountType: 'current',
    businessName: '',
    customer: { mobile: '900' },
    nominee: { name: 'Vikram Rao', dob: '02/08/1991' },
  });
  assertFieldErrors(await submitDraft(draft), {
    businessName: 'required',
    'customer.mobile': 'mobile_too_short',
    'nominee.relation': 'required',
  });
});

test('a product that the account type excludes is left out', async () => {
  const products = ['debit_card', 'business_loan'];
  const draft = await factories.createDraft(agent, { products, preferredProduct: 'business_loan' });
  const { body } = await submitDraft(draft);
  assert.deepEqual([body.products, body.preferredProduct], [['debit_card'], null]);
});

test('a Savings account is stored without business fields', async () => {
  const draft = await factories.createDraft(agent, { businessName: 'Rao', businessType: 'Shop' });
  const { body } = await submitDraft(draft);
  assert.deepEqual([body.businessName, body.businessType], [null, null]);
});

test('a minor nominee is stored with the guardian', async () => {
  const year = new Date().getUTCFullYear() - 5;
  const nominee = { name: 'Tara', relation: 'Child', dob: `02/08/${year}`, guardianName: 'Vikram' };
  const { body } = await submitDraft(await factories.createDraft(agent, { nominee }));
  assert.deepEqual(body.nominee, { ...nominee, dob: `${year}-08-02` });
});

test('Submit of an old version is a conflict', async () => {
  const { id } = await factories.createDraft(agent, { version: 2 });
  assertError(await submitDraft({ id, version: 1 }), 409, 'version_conflict');
});

test('a second Submit without a key is refused', async () => {
  const { draft } = await createLeadWithDraft();
  await submitDraft(draft);
  assertError(await submitDraft(draft), 409, 'draft_already_submitted');
});

test('Submit after the lead was deleted is refused as deleted', async () => {
  const { lead, draft } = await createLeadWithDraft();
  await client.delete(`/leads/${lead.id}`);
  assertError(await submitDraft(draft), 409, 'record_deleted');
});

test('Submit for a lost lead needs a leadAction', async () => {
  const { draft } = await createLeadWithDraft({ status: 'lost' });
  assertError(await submitDraft(draft), 409, 'lead_lost');
});

test('leadAction=reopen writes lost -> contacted -> converted as one version', async () => {
  const { draft } = await createLeadWithDraft({ status: 'lost' });
  const { lead } = (await submitDraft(draft, { leadAction: 'reopen' })).body;
  assert.deepEqual(
    lead.statusEvents.map(({ from }) => from),
    ['contacted', 'lost', 'new', null],
  );
  assert.deepEqual([lead.status, lead.version], ['converted', 2]);
});

test('leadAction=detach submits without the lead, which stays lost', async () => {
  const { lead, draft } = await createLeadWithDraft({ status: 'lost' });
  const { body } = await submitDraft(draft, { leadAction: 'detach' });
  assert.deepEqual([body.leadId, body.lead], [null, null]);
  assert.equal((await client.get(`/leads/${lead.id}`)).body.status, 'lost');
});

test("the account keeps the draft's follow-ups", async () => {
  const draft = await factories.createDraft(agent);
  const { id } = await factories.createFollowUp(agent, { draftId: draft.id });
  await submitDraft(draft);
  const rows = await server.queryRows('SELECT id FROM follow_ups WHERE account_id = $1', [
    draft.id,
  ]);
  assert.deepEqual(rows, [{ id }]);
});

test('Submit is refused when a reviewed product is no longer sold with the account type', async () => {
  const reviewedProducts = ['debit_card', 'business_loan'];
  const draft = await factories.createDraft(agent, { products: reviewedProducts });
  assertFieldErrors(await submitDraft(draft, { reviewedProducts }), {
    products: 'products_changed',
  });
});
