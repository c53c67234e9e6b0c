import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import { get } from 'node:https';
import { test } from 'node:test';
import { createTemporaryPath } from './support/admin.js';
import {
  createDeployment,
  createSeededDeployment,
  generateKeySetting,
} from './support/deployment.js';
import { openEventStream } from './support/event-stream.js';
import { waitUntil } from './support/index.js';
import { sendVerified } from './support/kyc-service-stub.js';
import { setUpPostgresCluster } from './support/postgres-cluster.js';

const BEHIND_PROXY = { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUSTED_PROXIES: '127.0.0.1' };

const cluster = await setUpPostgresCluster();

function assertFails(promise, stderr) {
  return assert.rejects(promise, { code: 1, stderr });
}

test('the server names a missing setting and exits', async (t) => {
  const { runScript } = await createDeployment(t);
  await assertFails(runScript(['start'], { ENCRYPTION_KEYS: '' }), /ENCRYPTION_KEYS is missing/);
});

test('the server does not migrate, and names the command that does', async (t) => {
  const { runScript } = await createDeployment(t);
  await assertFails(runScript(['start']), /npm run migrate/);
});

test('migrate refuses a database whose encoding is not UTF8', async (t) => {
  const databaseUrl = await cluster.createDatabase('latin', 'LATIN1');
  const { runScript } = await createDeployment(t, { databaseUrl });
  await assertFails(runScript(['migrate']), /encoding is LATIN1/);
});

for (const keyId of ['first', 'another']) {
  test(`the server refuses a key "${keyId}" that did not encrypt the data`, async (t) => {
    const { runScript, factories, agent } = await createSeededDeployment(t);
    await factories.createDraft(agent);
    const start = runScript(['start'], { ENCRYPTION_KEYS: generateKeySetting(keyId) });
    await assertFails(start, /ENCRYPTION_KEYS lacks the key "first"/);
  });
}

test('with its own certificate the server sends HSTS', async (t) => {
  const server = await (await createSeededDeployment(t)).startServer();
  const { headers } = await server.createClient().get('/health');
  assert.match(headers['strict-transport-security'], /max-age=31536000/);
});

test('with its own certificate the server refuses plain HTTP', async (t) => {
  const server = await (await createSeededDeployment(t)).startServer();
  await assert.rejects(fetch(`http://127.0.0.1:${server.port}/health`));
});

test('SIGTERM to npm start reaches the server', async (t) => {
  const { startServer } = await createSeededDeployment(t);
  const server = await startServer({}, ['npm', 'start']);

  server.stop();

  assert.ok(await waitUntil(() => server.getOutput().includes('"stopped"')));
});

test("npm keeps no log file of an operator command's arguments", async (t) => {
  const { runScript } = await createSeededDeployment(t);
  const logDirectory = createTemporaryPath();
  mkdirSync(logDirectory);

  await runScript(['admin', 'erase-customer', '9000012345'], { npm_config_logs_dir: logDirectory });

  assert.deepEqual(readdirSync(logDirectory), []);
});

test('SIGTERM lets a request in progress finish', async (t) => {
  const { startServer, factories, agent, kycService } = await createSeededDeployment(t);
  const account = await factories.createAccount(agent);
  const server = await startServer();
  kycService.respond = async (body, response) => {
    server.stop('SIGTERM');
    await waitUntil(() => server.getOutput().includes('"stopping"'));
    sendVerified(body, response);
  };

  const client = server.createClient(agent);
  const { body } = await client.post(`/accounts/${account.id}/kyc`, { version: 1 });

  assert.equal(body.result, 'verified');
  await waitUntil(() => server.getOutput().includes('"stopped"'));
});

test('SIGTERM ends an open event stream, and the server exits with code 0', async (t) => {
  const { startServer, agent, certificate } = await createSeededDeployment(t);
  const server = await startServer();
  const options = { ca: certificate.cert, headers: { Authorization: `Bearer ${agent.token}` } };
  const [stream] = await once(get(`${server.url}/events`, options), 'response');

  const [exitCode] = await Promise.all([server.stop('SIGTERM'), once(stream.resume(), 'end')]);

  assert.equal(exitCode, 0);
});

test("an operator command in another process ends a deactivated agent's stream", async (t) => {
  const { startServer, runScript, agent } = await createSeededDeployment(t);
  const server = await startServer(BEHIND_PROXY);
  const stream = await openEventStream(server.url, agent, { 'X-Forwarded-Proto': 'https' });

  await runScript(['admin', 'deactivate-agent', agent.email]);

  await stream.waitForClose();
  assert.equal(stream.heartbeatCount, 0);
});

test('a failed operator command prints its cause and exits with code 1', async (t) => {
  const { runScript } = await createSeededDeployment(t);
  await assertFails(runScript(['admin', 'void-kit', 'IK-1']), /^Nothing was changed: no kit/m);
});
