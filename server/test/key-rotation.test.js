import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ENCRYPTED_COLUMNS } from '../src/encryption/queries.js';
import { createSeededDeployment, generateKeySetting } from './support/deployment.js';
import { sendJson } from './support/kyc-service-stub.js';
import { createLeadBody, createPhotoBase64 } from './support/payloads.js';

test('after reencrypt, the server runs and reads every value without the old key', async (t) => {
  const deployment = await createSeededDeployment(t);
  const { agent, factories, environment } = deployment;
  const draft = await factories.createDraft(agent);
  const account = await factories.createAccount(agent);
  deployment.kycService.respond = (body, response) => sendJson(response, {}, 503);
  const kycBody = { version: 1, photoBase64: await createPhotoBase64() };
  const oldServer = await deployment.startServer();
  await oldServer.createClient(agent).post(`/accounts/${account.id}/kyc`, kycBody);
  const newKey = generateKeySetting('second');

  const { stdout } = await deployment.runScript(['admin', 'reencrypt'], {
    ENCRYPTION_KEYS: `${newKey},${environment.ENCRYPTION_KEYS}`,
  });

  assert.match(stdout, /with the key "second": 3\./);
  const client = (await deployment.startServer({ ENCRYPTION_KEYS: newKey })).createClient(agent);
  for (const path of [`/drafts/${draft.id}`, `/accounts/${account.id}`]) {
    assert.equal((await client.get(path)).body.customer.idNumber, 'ABCPR1234K');
  }
});

test('a write that a phone repeats after its key was retired is still a replay', async (t) => {
  const { agent, startServer } = await createSeededDeployment(t);
  const [lead, key] = [createLeadBody(), randomUUID()];
  await (await startServer()).createClient(agent).post('/leads', lead, { key });

  const server = await startServer({ ENCRYPTION_KEYS: generateKeySetting('second') });

  assert.equal((await server.createClient(agent).post('/leads', lead, { key })).status, 201);
});

test('ENCRYPTED_COLUMNS lists every encrypted column of the schema', async (t) => {
  const { pool } = await createSeededDeployment(t);
  const { rows } = await pool.query(
    `SELECT table_name AS table, column_name AS column FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name LIKE '%encrypted'`,
  );
  assert.deepEqual(new Set(rows), new Set(ENCRYPTED_COLUMNS));
});
