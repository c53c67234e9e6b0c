import { randomUUID } from 'node:crypto';
import { createApplicationValues, startFakeServer } from '.';
import { DOCUMENTED_ROUTES } from './contract';
import { EVENTS_ROUTE } from './dispatch';
import { ROUTES } from './routes';

async function startSignedIn() {
  const server = await startFakeServer();
  const { token } = server.createSession(server.agent);

  async function sendRequest(method, path, body, headers) {
    const response = await fetch(server.url + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, ...headers },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json().catch(() => null) };
  }
  return { server, sendRequest };
}

const createLeadBody = () => ({ id: randomUUID(), fullName: 'Kavya', mobile: '9000012345' });

// The server compares each exchange below with openapi.yaml, and fails the test on a difference.
describe('matches the OpenAPI file', () => {
  test('in its list of routes', () => {
    expect([...Object.keys(ROUTES), EVENTS_ROUTE].sort()).toEqual([...DOCUMENTED_ROUTES].sort());
  });

  test('on every read', async () => {
    const { server, sendRequest } = await startSignedIn();
    server.store.update('agents', server.agent.id, { role: 'supervisor' });
    const lead = server.createLead();
    const draft = server.createDraft({ leadId: lead.id });
    const account = server.createAccount({ status: 'active', leadId: server.createLead().id });
    const followUp = server.createFollowUp({ target: server.createAccount() });
    const paths = [
      ...['/health', '/me', '/products', '/branches', '/agents', '/deletion-requests'],
      ...['/leads', `/leads/${lead.id}`, `/leads/${lead.id}/status-events`],
      ...['/drafts', `/drafts/${draft.id}`, '/accounts', `/accounts/${account.id}`, '/instakits'],
      ...['/follow-ups', `/follow-ups/${followUp.id}`, '/pending-items', '/offline-snapshot'],
      '/dashboard?period=month&scope=branch',
    ];

    for (const path of paths) {
      expect({ path, ...(await sendRequest('GET', path)) }).toMatchObject({ path, status: 200 });
    }
  });

  test('on every write from a new lead to an active account', async () => {
    const { server, sendRequest } = await startSignedIn();
    const lead = createLeadBody();
    const [id, followUpId] = [randomUUID(), randomUUID()];
    const followUp = { dueAt: new Date().toISOString(), note: 'Call' };
    const completion = { done: true, outcome: 'Met', next: { id: randomUUID(), ...followUp } };
    const target = { targetType: 'lead', targetId: lead.id };
    const writes = [
      ['POST', '/leads', lead],
      ['POST', '/mobile-lookups', { mobile: lead.mobile }],
      ['PATCH', `/leads/${lead.id}`, { version: 1, priority: 'high' }],
      ['POST', `/leads/${lead.id}/status-events`, { to: 'contacted' }],
      ['POST', '/follow-ups', { id: followUpId, ...target, ...followUp }],
      ['PATCH', `/follow-ups/${followUpId}`, { version: 1, ...completion }],
      ['PUT', `/drafts/${id}`, { version: 0, leadId: lead.id, ...createApplicationValues() }],
      ['POST', `/drafts/${id}/submit`, { version: 1 }],
      ['PATCH', `/accounts/${id}`, { version: 2, customer: { fullName: 'Kavya Rao' } }],
      ['POST', `/accounts/${id}/kyc`, { version: 3 }],
      ['POST', `/instakits/${server.createKit().id}/issue`, { accountId: id }],
      ['POST', '/deletion-requests'],
    ];

    for (const [method, path, body] of writes) {
      const response = await sendRequest(method, path, body);
      expect({ path, code: response.body.code }).toEqual({ path, code: undefined });
    }
    expect(server.store.find('accounts', id).status).toBe('active');
  });
});

test('a retry after a dropped response replays the first write', async () => {
  const { server, sendRequest } = await startSignedIn();
  const request = ['POST', '/leads', createLeadBody(), { 'Idempotency-Key': randomUUID() }];
  server.dropResponses('POST /leads', { count: 1 });
  await expect(sendRequest(...request)).rejects.toThrow('fetch failed');

  const retry = await sendRequest(...request);

  expect(retry.status).toBe(201);
  expect(server.store.leads).toHaveLength(1);
});

test('a failed request writes nothing', async () => {
  const { server, sendRequest } = await startSignedIn();
  server.failRequests('POST /leads', { code: 'service_unavailable' });

  const response = await sendRequest('POST', '/leads', createLeadBody());

  expect(response.status).toBe(503);
  expect(server.store.leads).toEqual([]);
});
