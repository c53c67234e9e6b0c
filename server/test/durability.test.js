import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dumpDataTables } from './support/admin.js';
import { createDeployment, createSeededDeployment } from './support/deployment.js';
import { waitUntil } from './support/index.js';
import { sendJson, sendVerified } from './support/kyc-service-stub.js';
import { createLeadBody, createPhotoBase64 } from './support/payloads.js';
import { setUpPostgresCluster } from './support/postgres-cluster.js';

const WRITER_COUNT = 6;
const WRITE_COUNT_BEFORE_FAULT = 40;

const cluster = await setUpPostgresCluster();

async function deployOnCluster(t) {
  const databaseUrl = await cluster.createDatabase(randomUUID());
  const deployment = await createSeededDeployment(t, { databaseUrl });
  return { ...deployment, server: await deployment.startServer() };
}

function sendLead(client, body) {
  return client.post('/leads', body, { key: body.id });
}

/** Creates leads in parallel, runs `injectFault`, and stops each writer at its first failure. */
async function writeDuringFault(client, injectFault) {
  const acknowledgedIds = [];
  async function writeUntilFailure() {
    for (;;) {
      const body = createLeadBody();
      const response = await sendLead(client, body).catch(() => undefined);
      if (response?.status !== 201) return { body, status: response?.status };
      acknowledgedIds.push(body.id);
    }
  }
  const writers = Array.from({ length: WRITER_COUNT }, writeUntilFailure);
  await waitUntil(() => acknowledgedIds.length >= WRITE_COUNT_BEFORE_FAULT);
  await injectFault();
  return { acknowledgedIds, failures: await Promise.all(writers) };
}

/** Retries the failed writes, and asserts that each has one lead, one event and one audit row. */
async function assertNoWriteLost(pool, client, { acknowledgedIds, failures }) {
  for (const { body } of failures) {
    await waitUntil(async () => (await sendLead(client, body)).status === 201);
  }
  const { rows } = await pool.query(
    `SELECT leads.id FROM leads
       JOIN lead_status_events ON lead_id = leads.id JOIN audit_log ON record_id = leads.id::text`,
  );
  const expectedIds = [...acknowledgedIds, ...failures.map(({ body }) => body.id)];
  assert.deepEqual(rows.map(({ id }) => id).sort(), expectedIds.sort());
}

/** Leaves an account of `agent` in pending_verification, with a photo. */
async function requestKycDuringOutage({ server, factories, agent, kycService }) {
  const account = await factories.createAccount(agent);
  kycService.respond = (body, response) => sendJson(response, {}, 503);
  const body = { version: 1, photoBase64: await createPhotoBase64() };
  await server.createClient(agent).post(`/accounts/${account.id}/kyc`, body);
  return account;
}

async function makeJobsDue(pool) {
  await pool.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM graphile_worker.jobs`,
  );
}

async function waitForKycRetry(pool, kycService, accountId) {
  kycService.respond = sendVerified;
  await makeJobsDue(pool);
  await waitUntil(async () => {
    const { rows } = await pool.query('SELECT status FROM accounts WHERE id = $1', [accountId]);
    return rows[0].status === 'kyc_verified';
  });
}

test('killing the server in the middle of writes loses none that it acknowledged', async (t) => {
  const { server, startServer, agent, pool } = await deployOnCluster(t);

  const writes = await writeDuringFault(server.createClient(agent), () => server.stop('SIGKILL'));

  await assertNoWriteLost(pool, (await startServer()).createClient(agent), writes);
});

for (const mode of ['fast', 'immediate']) {
  test(`the server survives PostgreSQL's ${mode} shutdown, and loses no write`, async (t) => {
    const { server, agent, pool } = await deployOnCluster(t);
    const client = server.createClient(agent);

    const writes = await writeDuringFault(client, () => cluster.stop(mode));
    await cluster.start();

    assert.deepEqual(new Set(writes.failures.map(({ status }) => status)), new Set([503]));
    await assertNoWriteLost(pool, client, writes);
  });
}

test('KYC retries resume after PostgreSQL stops in the middle of one', async (t) => {
  const deployment = await deployOnCluster(t);
  const { server, pool, kycService } = deployment;
  const account = await requestKycDuringOutage(deployment);
  kycService.respond = async (body, response) => {
    await cluster.stop('immediate');
    sendVerified(body, response);
  };

  await makeJobsDue(pool);
  await waitUntil(() => server.getOutput().includes('background query failed')).finally(
    cluster.start,
  );

  await waitForKycRetry(pool, kycService, account.id);
});

test('a backup restored by the documented steps has every row, and its encrypted fields decrypt', async (t) => {
  const original = await deployOnCluster(t);
  const { agent, environment } = original;
  const draft = await original.factories.createDraft(agent, { customer: { idNumber: 'Z1234567' } });
  const account = await requestKycDuringOutage(original);
  await original.server.stop();

  const databaseUrl = await cluster.createDatabase('restored');
  const dumpOptions = ['--format=custom', '--file=swagat.dump'];
  await cluster.runProgram('pg_dump', ...dumpOptions, environment.DATABASE_URL);
  const restoreOptions = ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`];
  await cluster.runProgram('pg_restore', ...restoreOptions, 'swagat.dump');

  const { pool, kycService, startServer } = await createDeployment(t, { databaseUrl });
  assert.deepEqual(await dumpDataTables(pool), await dumpDataTables(original.pool));
  const server = await startServer({ ENCRYPTION_KEYS: environment.ENCRYPTION_KEYS });
  const { body } = await server.createClient(agent).get(`/drafts/${draft.id}`);
  assert.equal(body.customer.idNumber, 'Z1234567');
  await waitForKycRetry(pool, kycService, account.id);
  assert.deepEqual(kycService.requests[0].body, original.kycService.requests[0].body);
});
