import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createApplicationValues, setUpServer } from './support/index.js';

const server = await setUpServer();

test('a signed-in agent takes a lead to an active account with a kit', async () => {
  const agent = await server.factories.createAgent();
  const kit = await server.factories.createKit(agent);
  const credentials = { email: agent.email, password: agent.password };
  const { body: session } = await server.createClient().post('/auth/login', credentials);
  const client = server.createClient(session);
  const [leadId, id] = [randomUUID(), randomUUID()];

  await client.post('/leads', { id: leadId, fullName: 'Kavya', mobile: '9000012345' });
  await client.put(`/drafts/${id}`, { version: 0, leadId, ...createApplicationValues() });
  const { body: submitted } = await client.post(`/drafts/${id}/submit`, { version: 1 });
  await client.post(`/accounts/${id}/kyc`, { version: submitted.version });
  await client.post(`/instakits/${kit.id}/issue`, { accountId: id });

  const { body: account } = await client.get(`/accounts/${id}`);
  const { body: lead } = await client.get(`/leads/${leadId}`);
  assert.deepEqual([account.status, account.kitNumber], ['active', kit.kitNumber]);
  assert.deepEqual([lead.status, lead.convertedAccountId], ['converted', id]);
});
