import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKycServiceClient } from '../src/kyc/service-client.js';
import { createLogger } from '../src/logging.js';
import { createCertificate } from './support/certificate.js';
import { createApplicationValues, setUpServer, waitUntil } from './support/index.js';
import { sendJson, sendVerified, startKycServiceStub } from './support/kyc-service-stub.js';

const attemptId = 'attempt-1';
const { customer } = createApplicationValues({ customer: { email: 'ananya@example.com' } });

function verifyIdentity({ url }, { photo = null, signal = AbortSignal.timeout(20_000) } = {}) {
  const client = createKycServiceClient({ url, token: 'service-token' });
  return client.verifyIdentity({ attemptId, customer, photo }, { signal });
}

function replyWith(fields) {
  const reply = { attemptId, result: 'verified', reference: 'REF-1', ...fields };
  return (body, response) => sendJson(response, reply);
}

test('the request has the token, the attempt id, the identity details and the photo', async (t) => {
  const stub = await startKycServiceStub(t);

  await verifyIdentity(stub, { photo: Buffer.from('jpeg') });

  const [{ headers, body }] = stub.requests;
  const { email, ...identity } = customer;
  assert.deepEqual(body, { attemptId, customer: identity, photoBase64: 'anBlZw==' });
  assert.equal(headers.authorization, 'Bearer service-token');
  assert.equal(headers['idempotency-key'], attemptId);
});

test('a verified reply returns its reference, and other fields are ignored', async (t) => {
  const stub = await startKycServiceStub(t, { respond: replyWith({ reason: null, score: 0.9 }) });
  assert.deepEqual(await verifyIdentity(stub), { result: 'verified', reference: 'REF-1' });
});

test('a rejected reply returns its reason', async (t) => {
  const expected = { result: 'rejected', reference: 'REF-2', reason: 'The name differs.' };
  const stub = await startKycServiceStub(t, { respond: replyWith(expected) });
  assert.deepEqual(await verifyIdentity(stub), expected);
});

for (const status of [202, 204, 400, 401, 403, 429, 500, 503]) {
  test(`status ${status} is a fault, whatever its body says`, async (t) => {
    const reply = { attemptId, result: 'rejected', reference: 'REF-1', reason: 'Refused' };
    const respond = (body, response) => sendJson(response, reply, status);
    await assert.rejects(verifyIdentity(await startKycServiceStub(t, { respond })), {
      message: `The verification service answered with status ${status}`,
    });
  });
}

for (const [description, respond, message] of [
  ['HTML', (body, response) => response.end('<html>'), /not JSON/],
  ['null', (body, response) => sendJson(response, null), /invalid body/],
  ['an unknown result', replyWith({ result: 'maybe' }), /invalid result/],
  ['no reference', replyWith({ reference: undefined }), /invalid reference/],
  ['a rejection without a reason', replyWith({ result: 'rejected' }), /invalid reason/],
  ['a NUL character', replyWith({ reference: 'REF\0' }), /invalid reference/],
  ["another attempt's id", replyWith({ attemptId: 'attempt-2' }), /another attemptId/],
  ['over 64 KiB', replyWith({ padding: 'x'.repeat(70_000) }), /over 65536 bytes/],
  ['a closed connection', (body, response) => response.destroy(), /did not answer/],
]) {
  test(`a reply of ${description} is a fault`, async (t) => {
    await assert.rejects(verifyIdentity(await startKycServiceStub(t, { respond })), { message });
  });
}

test('a redirect is not followed', async (t) => {
  const target = await startKycServiceStub(t);
  const respond = (body, response) => response.writeHead(307, { Location: target.url }).end();

  await assert.rejects(verifyIdentity(await startKycServiceStub(t, { respond })), /status 307/);

  assert.deepEqual(target.requests, []);
});

test('nothing is sent to a service whose certificate is not trusted', async (t) => {
  const stub = await startKycServiceStub(t, { tls: await createCertificate() });
  await assert.rejects(verifyIdentity(stub), /SELF_SIGNED/);
  assert.deepEqual(stub.requests, []);
});

for (const [description, respond] of [
  ['sends nothing', () => {}],
  ['stalls in its body', (body, response) => response.write('{')],
]) {
  test(`the signal ends a call to a service that ${description}`, async (t) => {
    const stub = await startKycServiceStub(t, { respond });
    await assert.rejects(verifyIdentity(stub, { signal: AbortSignal.timeout(200) }), /timeout/i);
  });
}

test('refused credentials leave the account pending, until a retry succeeds', async (t) => {
  const respond = (body, response) => sendJson(response, {}, 401);
  const stub = await startKycServiceStub(t, { respond });
  const server = await setUpServer({
    kycVerifier: createKycServiceClient({ url: stub.url, token: 'expired' }),
    config: { kycTimeoutMs: 1000, kycRetryDelayMs: 50, jobPollIntervalMs: 50 },
    logger: createLogger({ level: 'silent' }),
  });
  const { agent, client } = await server.signIn();
  const path = `/accounts/${(await server.factories.createAccount(agent)).id}`;

  const { status, body } = await client.post(`${path}/kyc`, { version: 1 });
  stub.respond = sendVerified;

  assert.deepEqual([status, body.account.status], [202, 'pending_verification']);
  await waitUntil(async () => (await client.get(path)).body.status === 'kyc_verified');
  assert.equal(new Set(stub.requests.map((request) => request.body.attemptId)).size, 1);
});
