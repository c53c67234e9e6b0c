import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createTemporaryPath,
  getSamplePath,
  listTablesContaining,
  readCsvRecords,
} from './support/admin.js';
import { createDeployment } from './support/deployment.js';
import { assertError, createApplicationValues } from './support/index.js';
import { createLeadBody, createPhotoBase64 } from './support/payloads.js';

async function signInForTheFirstTime(server, { email, one_time_password: password }) {
  const { body: session } = await server.createClient().post('/auth/login', { email, password });
  const client = server.createClient(session);
  assertError(await client.get('/leads'), 403, 'password_change_required');
  await client.post('/auth/password', { currentPassword: password, newPassword: randomUUID() });
  return client;
}

async function openActiveAccount(client) {
  const id = randomUUID();
  const { body: lead } = await client.post('/leads', createLeadBody());
  await client.put(`/drafts/${id}`, { version: 0, leadId: lead.id, ...createApplicationValues() });
  const { body: account } = await client.post(`/drafts/${id}/submit`, { version: 1 });
  const photoBase64 = await createPhotoBase64();
  await client.post(`/accounts/${id}/kyc`, { version: account.version, photoBase64 });
  const { body: kits } = await client.get('/instakits', { kitNumber: 'ik 2400 0101' });
  return (await client.post(`/instakits/${kits.items[0].id}/issue`, { accountId: id })).body
    .account;
}

test('a bank goes from an empty database to an export and a completed deletion request', async (t) => {
  const { runScript, startServer, pool } = await createDeployment(t);
  const runAdmin = (...commandArguments) => runScript(['admin', ...commandArguments]);
  const [passwordsPath, exportPath] = [createTemporaryPath(), createTemporaryPath()];

  await runScript(['migrate']);
  await runAdmin('import-branches', getSamplePath('branches'));
  await runAdmin('import-products', getSamplePath('products'));
  await runAdmin('import-agents', getSamplePath('agents'), '--passwords-file', passwordsPath);
  await runAdmin('import-kits', getSamplePath('kits'));
  const [kavya, anil] = readCsvRecords(passwordsPath);

  const server = await startServer();
  const client = await signInForTheFirstTime(server, kavya);
  const account = await openActiveAccount(client);
  assert.deepEqual([account.status, account.kycRef], ['active', 'REF-1']);

  const range = ['--from', '2020-01-01', '--to', '2099-12-31'];
  await runAdmin('export-accounts', ...range, '--output', exportPath);
  assert.deepEqual(
    readCsvRecords(exportPath).map((row) => [row.account_id, row.kit_number, row.id_number]),
    [[account.id, 'IK-2400-0101', 'XXXX234K']],
  );

  const { body: request } = await client.post('/deletion-requests');
  assert.ok((await runAdmin('list-deletion-requests')).stdout.includes(request.id));
  await runAdmin('complete-deletion-request', request.id, '--to', anil.email);
  assertError(await client.get('/me'), 401, 'unauthenticated');
  assert.deepEqual(await listTablesContaining(pool, [kavya.email, kavya.name]), []);
  const colleague = await signInForTheFirstTime(server, anil);
  assert.equal((await colleague.get(`/accounts/${account.id}`)).body.agentName, anil.name);
});
