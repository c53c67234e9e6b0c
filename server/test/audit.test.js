import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { executeWriteAs } from '../src/records/write.js';
import { dumpTables } from './support/database-dump.js';
import { createTestClock, setUpServer } from './support/index.js';
import { createLeadBody } from './support/payloads.js';
import { ALL_WRITES, prepareWrite } from './support/write-requests.js';

const OPERATOR = { type: 'operator', id: 'operator-1' };

const clock = createTestClock('2027-01-11T06:00:00Z');
const server = await setUpServer({ clock });
const { factories } = server;

function listAuditRows(column, value) {
  return server.queryRows(
    `SELECT occurred_at, actor_type, actor_id, action, resource, record_id, fields
     FROM audit_log WHERE ${column} = $1 ORDER BY id`,
    [value],
  );
}

for (const name of Object.keys(ALL_WRITES)) {
  test(`${name} is audited under the caller`, async () => {
    const owner = await factories.createAgent();
    const sendRequest = await prepareWrite(server, name, { owner });
    await sendRequest();
    assert.notDeepEqual(await listAuditRows('actor_id', owner.id), []);
  });
}

test('an audit row names the actor, the time, the record and the changed fields', async () => {
  const { agent, client } = await server.signIn();
  const { id, fullName } = await factories.createLead(agent);
  await client.patch(`/leads/${id}`, { version: 1, fullName, priority: 'high', notes: 'Edited' });
  assert.deepEqual(await listAuditRows('record_id', id), [
    {
      occurred_at: clock.now(),
      actor_type: 'agent',
      actor_id: agent.id,
      action: 'lead.update',
      resource: 'leads',
      record_id: id,
      fields: ['priority', 'notes'],
    },
  ]);
});

test('an unchanged ID number is not audited as changed', async () => {
  const { agent, client } = await server.signIn();
  const { id, customer } = await factories.createAccount(agent);
  await client.patch(`/accounts/${id}`, { version: 1, customer: { ...customer, address: 'Pune' } });
  const [{ fields }] = await listAuditRows('record_id', id);
  assert.deepEqual(fields, ['address']);
});

test('Submit audits the account, the draft and the lead', async () => {
  const owner = await factories.createAgent();
  const sendRequest = await prepareWrite(server, 'post /drafts/{id}/submit', { owner });
  await sendRequest();
  const rows = await listAuditRows('actor_id', owner.id);
  assert.deepEqual(
    rows.map(({ resource }) => resource),
    ['accounts', 'drafts', 'leads'],
  );
});

test("a KYC request is audited as the agent's and its result as the system's", async () => {
  const { agent, client } = await server.signIn();
  const { id } = await factories.createAccount(agent);
  await client.post(`/accounts/${id}/kyc`, { version: 1 });
  const rows = await listAuditRows('record_id', id);
  assert.deepEqual(
    rows.map((row) => `${row.actor_type} ${row.action}`),
    ['agent kyc.request', 'system kyc.verified'],
  );
});

test('the audit log, idempotency keys and tombstones hold no customer data', async () => {
  const { client } = await server.signIn();
  const body = createLeadBody({ fullName: 'Zoya Merchant', mobile: '9876501234' });
  await client.post('/leads', body, { key: randomUUID() });
  await client.delete(`/leads/${body.id}`, { key: randomUUID() });
  assert.doesNotMatch(JSON.stringify(await dumpTables(server.pool)), /Zoya|9876501234/i);
});

test('changes are published after their commit', async () => {
  const change = { resource: 'branches', id: randomUUID() };
  const publications = [];
  const publishChanges = (changes) => publications.push(listAuditRows('record_id', changes[0].id));
  const write = { action: 'branch.import', apply: () => [change] };
  await executeWriteAs({ ...server.context, publishChanges }, OPERATOR, write);
  const visibleRows = await Promise.all(publications);
  assert.deepEqual(
    visibleRows.map((rows) => rows.length),
    [1],
  );
});

test('a write that fails is neither audited nor published', async (t) => {
  const change = { resource: 'branches', id: randomUUID() };
  const publishChanges = t.mock.fn();
  const read = () => Promise.reject(new Error('read failed'));
  const write = { action: 'branch.import', apply: () => [change], read };
  await assert.rejects(
    executeWriteAs({ ...server.context, publishChanges }, OPERATOR, write),
    /read failed/,
  );
  assert.deepEqual(await listAuditRows('record_id', change.id), []);
  assert.equal(publishChanges.mock.callCount(), 0);
});
