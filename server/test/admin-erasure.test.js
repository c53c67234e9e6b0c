import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  assertChangesNothing,
  assertRefused,
  listTablesContaining,
  runAdminCommand,
} from './support/admin.js';
import { assertError, createApplicationValues, getItemIds, setUpServer } from './support/index.js';
import { createFollowUpBody, createLeadBody } from './support/payloads.js';

const server = await setUpServer();
const { factories } = server;

function createMobile() {
  return String(randomInt(9e9, 1e10));
}

function eraseCustomer(mobile, ...options) {
  return runAdminCommand(server, 'erase-customer', mobile, ...options);
}

function completeRequest({ id }, ...options) {
  return runAdminCommand(server, 'complete-deletion-request', id, ...options);
}

async function requestDeletion(overrides) {
  const { agent, client } = await server.signIn(overrides);
  const { body: request } = await client.post('/deletion-requests');
  return { agent, client, request };
}

test('a completed request is listed only with --all', async () => {
  const { request } = await requestDeletion();
  const isListed = async (...options) =>
    (await runAdminCommand(server, 'list-deletion-requests', ...options)).includes(request.id);
  const wasListed = await isListed();

  await completeRequest(request);

  assert.deepEqual([wasListed, await isListed(), await isListed('--all')], [true, false, true]);
});

test("after a completed request the agent's name and e-mail address are in no table", async () => {
  const personalData = { name: 'Tarannum Shaikh', email: 'tarannum@bank.example' };
  const { agent, client, request } = await requestDeletion(personalData);
  const colleague = await factories.createAgent({ branchId: agent.branchId });
  await client.post('/leads', createLeadBody(), { key: randomUUID() });
  await client.post('/auth/login', { email: agent.email, password: 'wrong' });
  await runAdminCommand(server, 'reset-password', agent.email);
  assert.deepEqual(await listTablesContaining(server.pool, ['Tarannum']), ['public.agents']);

  await completeRequest(request, '--to', colleague.email);

  assert.deepEqual(await listTablesContaining(server.pool, ['Tarannum', 'Shaikh']), []);
});

test('a completed request ends sessions and sign-in', async () => {
  const { agent, client, request } = await requestDeletion();

  await completeRequest(request);

  const credentials = { email: agent.email, password: agent.password };
  assertError(await client.get('/me'), 401, 'unauthenticated');
  assertError(await client.post('/auth/login', credentials), 401, 'invalid_credentials');
});

test('the colleague gets the customers, whose history names a former agent', async () => {
  const { agent, request } = await requestDeletion();
  const lead = await factories.createLead(agent);
  const colleague = await server.signIn({ branchId: agent.branchId });

  await completeRequest(request, '--to', colleague.agent.email);

  const { body } = await colleague.client.get(`/leads/${lead.id}`);
  assert.equal(body.statusEvents[0].byAgentName, 'Former agent');
});

test('the request of an agent with records needs --to', async () => {
  const { agent, request } = await requestDeletion();
  await factories.createLead(agent);
  await assertRefused(server, () => completeRequest(request), /--to/);
});

test('a request cannot be completed twice', async () => {
  const { request } = await requestDeletion();
  await completeRequest(request);
  await assertRefused(server, () => completeRequest(request), /No open deletion request/);
});

test('a request id that is not a UUID is refused', () => {
  return assertRefused(server, () => completeRequest({ id: '12' }), /No open deletion request/);
});

test('a dry run of complete-deletion-request changes nothing', async () => {
  const { request } = await requestDeletion();
  await assertChangesNothing(server, () => completeRequest(request, '--dry-run'));
});

test("after erase-customer the customer's data is in no table, in any branch", async () => {
  const [{ client }, otherBranch] = [await server.signIn(), await server.signIn()];
  const mobile = createMobile();
  const customer = { fullName: 'Ishwari Kulkarni', mobile, email: 'ishwari@example.com' };
  const send = (method, path, body) => client[method](path, body, { key: randomUUID() });
  const { body: lead } = await send('post', '/leads', createLeadBody(customer));
  await send('post', `/leads/${lead.id}/status-events`, { to: 'contacted', note: 'Met Ishwari' });
  await send('post', '/follow-ups', createFollowUpBody('lead', lead, { note: 'Call Ishwari' }));
  const values = createApplicationValues({ customer: { ...customer, mobile: '98' } });
  await send('put', `/drafts/${randomUUID()}`, { version: 0, leadId: lead.id, ...values });
  const typedCustomer = { ...customer, mobile: `+91 ${mobile}` };
  const draft = await factories.createDraft(otherBranch.agent, { customer: typedCustomer });
  await factories.createFollowUp(otherBranch.agent, { draftId: draft.id, note: 'Visit Ishwari' });

  const output = await eraseCustomer(`0${mobile}`);

  assert.equal(output, 'Erased: leads 1, drafts 2, follow-ups 2.');
  assert.deepEqual(await listTablesContaining(server.pool, ['Ishwari', 'Kulkarni', mobile]), []);
});

test('an opened account is retained and reported, and loses its lead', async () => {
  const { agent, client } = await server.signIn();
  const customer = { mobile: createMobile() };
  const lead = await factories.createLead(agent, { mobile: createMobile() });
  const account = await factories.createAccount(agent, { leadId: lead.id, customer });

  const output = await eraseCustomer(customer.mobile);

  const { body } = await client.get(`/accounts/${account.id}`);
  assert.match(output, new RegExp(`leads 1.*retains.*${account.id}`, 's'));
  assert.deepEqual([body.leadId, body.version], [null, 2]);
});

test('a phone cannot send an erased lead again', async () => {
  const { client } = await server.signIn();
  const lead = createLeadBody({ mobile: createMobile() });
  await client.post('/leads', lead);
  await eraseCustomer(lead.mobile);
  assertError(await client.post('/leads', lead), 409, 'record_deleted');
});

async function createFamily() {
  const { agent, client } = await server.signIn();
  const mobile = createMobile();
  await factories.createLead(agent, { mobile, fullName: 'Ravi Iyer' });
  const relative = await factories.createLead(agent, { mobile, fullName: 'Uma Iyer' });
  return { client, mobile, relative };
}

test('a mobile that a family shares needs --name', async () => {
  const { mobile } = await createFamily();
  await assertRefused(server, () => eraseCustomer(mobile), /--name.*"Uma Iyer"/s);
});

test("--name leaves a relative's records", async () => {
  const { client, mobile, relative } = await createFamily();
  await eraseCustomer(mobile, '--name', 'ravi iyer');
  assert.deepEqual(getItemIds(await client.get('/leads')), [relative.id]);
});

test('a --name that the mobile does not have is refused', async () => {
  const { mobile } = await createFamily();
  await assertRefused(server, () => eraseCustomer(mobile, '--name', 'Ravi'), /no record named/);
});

test('a dry run of erase-customer changes nothing', async () => {
  const { mobile } = await createFamily();
  await assertChangesNothing(server, () =>
    eraseCustomer(mobile, '--dry-run', '--name', 'Uma Iyer'),
  );
});

test('a dry run of erase-customer shows the name on a linked draft with another mobile', async () => {
  const agent = await factories.createAgent();
  const lead = await factories.createLead(agent, { mobile: createMobile(), fullName: 'Ravi Iyer' });
  const customer = { mobile: createMobile(), fullName: 'Uma Iyer' };
  await factories.createDraft(agent, { leadId: lead.id, customer });
  assert.match(await eraseCustomer(lead.mobile, '--dry-run'), /"Ravi Iyer", "Uma Iyer"/);
});

test('an incomplete mobile is refused', () => {
  return assertRefused(server, () => eraseCustomer('12345'), /10-digit/);
});
