import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSeededDeployment } from './support/deployment.js';
import { createApplicationValues } from './support/index.js';
import { sendJson } from './support/kyc-service-stub.js';
import { createPhotoBase64 } from './support/payloads.js';

const CUSTOMER = {
  fullName: 'Zubeida Merchant',
  dob: '1984-07-23',
  mobile: '9876501234',
  email: 'zubeida@example.com',
  address: '7 Palm Grove Lane',
  idNumber: 'QWXPZ5678M',
};

/** Runs the production server at its most detailed log level, and returns all that it printed. */
async function captureLog(deployment, sendRequests) {
  const server = await deployment.startServer({ LOG_LEVEL: 'trace' });
  await sendRequests(server.createClient(deployment.agent), server);
  await server.stop();
  return server.getOutput();
}

function assertOmits(log, secrets) {
  const leakedSecrets = secrets.filter((text) => log.toLowerCase().includes(text.toLowerCase()));
  assert.deepEqual(leakedSecrets, []);
}

function createCustomerLead() {
  return { id: randomUUID(), fullName: CUSTOMER.fullName, mobile: CUSTOMER.mobile };
}

test('the log of sign-ins holds no token, password, e-mail address or setting', async (t) => {
  const deployment = await createSeededDeployment(t);
  const { email, password, token } = deployment.agent;
  const { ENCRYPTION_KEYS, KYC_SERVICE_TOKEN } = deployment.environment;
  let session;

  const log = await captureLog(deployment, async (client) => {
    session = (await client.post('/auth/login', { email, password })).body;
    await client.post('/auth/login', { email, password: 'mistyped-secret' });
    await client.post('/auth/password', { currentPassword: password, newPassword: 'newer-secret' });
  });

  assert.match(log, /"route":"\/auth\/login".*"invalid_credentials"/);
  assertOmits(log, [email, password, token, session.token, 'mistyped-secret', 'newer-secret']);
  assertOmits(log, [ENCRYPTION_KEYS.split(':')[1], KYC_SERVICE_TOKEN]);
});

test('the log of the journey holds no customer data or search term', async (t) => {
  const deployment = await createSeededDeployment(t);
  const photoBase64 = await createPhotoBase64();
  deployment.kycService.respond = (body, response) => sendJson(response, { result: body });

  const log = await captureLog(deployment, async (client) => {
    const id = randomUUID();
    const values = createApplicationValues({ customer: CUSTOMER });
    await client.post('/leads', createCustomerLead());
    await client.get('/leads', { search: 'searched-term' });
    await client.post('/mobile-lookups', { mobile: CUSTOMER.mobile });
    await client.put(`/drafts/${id}`, { version: 0, ...values });
    await client.post(`/drafts/${id}/submit`, { version: 1 });
    await client.post(`/accounts/${id}/kyc`, { version: 2, photoBase64 });
  });

  assert.match(log, /sent a reply with an invalid result/);
  assertOmits(log, [...Object.values(CUSTOMER), 'searched-term', photoBase64.slice(0, 24)]);
});

test('the log of malformed requests holds nothing that they carried', async (t) => {
  const deployment = await createSeededDeployment(t);

  const log = await captureLog(deployment, async (client, server) => {
    const jsonClient = server.createClient(deployment.agent, {
      'Content-Type': 'application/json',
    });
    await jsonClient.post('/leads', `{"mobile": x${CUSTOMER.mobile}`);
    await client.get(`/leads/${CUSTOMER.mobile}`);
  });

  assert.match(log, /"malformed_request"/);
  assertOmits(log, [CUSTOMER.mobile]);
});

test("the log of a database error holds none of the row's values", async (t) => {
  const deployment = await createSeededDeployment(t);
  // A failed cast quotes the value in the error's message, and a failed check in its detail.
  await deployment.pool.query(
    `ALTER TABLE leads ADD CHECK (CASE WHEN notes = 'cast' THEN full_name::int > 0 ELSE false END)`,
  );

  const log = await captureLog(deployment, async (client) => {
    await client.post('/leads', createCustomerLead());
    await client.post('/leads', { ...createCustomerLead(), notes: 'cast' });
  });

  assert.match(log, /"code":"23514".*"code":"22P02"/s);
  assertOmits(log, Object.values(CUSTOMER));
});
