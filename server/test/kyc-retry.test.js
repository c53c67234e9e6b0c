import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_CONFIG } from '../src/context.js';
import { getRetryDelayMs, verifyAttempt } from '../src/kyc/attempts.js';
import { findOpenAttempt, findOpenAttemptId } from '../src/kyc/queries.js';
import { createTestClock, setUpServer, waitUntil } from './support/index.js';
import { createPhotoBase64 } from './support/payloads.js';
import { createScriptedKycVerifier, failVerification } from './support/scripted-kyc-verifier.js';

const clock = createTestClock('2027-01-11T06:00:00Z');
const kycVerifier = createScriptedKycVerifier();
const config = { kycTimeoutMs: 50, kycRetryDelayMs: 200, jobPollIntervalMs: 50 };
const server = await setUpServer({ clock, kycVerifier, config });
const { agent, client } = await server.signIn();

async function startKyc(idNumber, body) {
  const { id } = await server.factories.createAccount(agent, { customer: { idNumber } });
  const key = randomUUID();
  const sendRequest = () => client.post(`/accounts/${id}/kyc`, { version: 1, ...body }, { key });
  return { id, sendRequest, response: await sendRequest() };
}

function waitForStatus(id, expectedStatus) {
  return waitUntil(async () => {
    const { body: account } = await client.get(`/accounts/${id}`);
    return account.status === expectedStatus && account;
  });
}

function answerVerified() {
  return { result: 'verified', reference: 'R1' };
}

test('after a timeout the answer is 202, and a background retry verifies the account', async () => {
  kycVerifier.override('SLOW0001', (_, { signal }) => sleep(60_000, null, { signal }));
  const { id, response } = await startKyc('SLOW0001');
  assert.equal(response.status, 202);
  kycVerifier.override('SLOW0001', answerVerified);
  await waitForStatus(id, 'kyc_verified');
});

test('every retry repeats the attempt id, the customer and the photo', async () => {
  kycVerifier.override('REPEAT01', failVerification);
  await startKyc('REPEAT01', { photoBase64: await createPhotoBase64() });
  await waitUntil(() => kycVerifier.getCalls('REPEAT01').length >= 3);
  const [firstCall, secondCall, thirdCall] = kycVerifier.getCalls('REPEAT01');
  assert.deepEqual([secondCall, thirdCall], [firstCall, firstCall]);
});

test('retries continue after a server restart', async () => {
  kycVerifier.override('RESTART1', failVerification);
  const { id } = await startKyc('RESTART1');
  await server.restart();
  kycVerifier.override('RESTART1', answerVerified);
  assert.equal((await waitForStatus(id, 'kyc_verified')).kycRef, 'R1');
});

test('a replay after the result arrived returns it, with the current version', async () => {
  const { id, sendRequest } = await startKyc('REPLAY1111');
  const account = await waitForStatus(id, 'kyc_verified');
  assert.deepEqual((await sendRequest()).body, { result: 'verified', reason: null, account });
});

test('a second result for one attempt is ignored', async () => {
  const overrides = { status: 'pending_verification', customer: { idNumber: 'TWICE001' } };
  const { id } = await server.factories.createAccount(agent, overrides);
  const attempt = await findOpenAttempt(server.pool, await findOpenAttemptId(server.pool, id));
  await verifyAttempt(server.context, attempt);
  kycVerifier.override('TWICE001', () => ({ result: 'rejected', reference: 'R2', reason: 'Late' }));
  await verifyAttempt(server.context, attempt);
  const { body } = await client.get(`/accounts/${id}`);
  assert.deepEqual([body.status, body.version], ['kyc_verified', 2]);
});

test('after 24 hours without a result the account returns to pending_kyc, with a reason', async () => {
  kycVerifier.override('EXPIRE01', failVerification);
  const { id } = await startKyc('EXPIRE01');
  clock.advance(24 * 60 * 60 * 1000);
  assert.match((await waitForStatus(id, 'pending_kyc')).kycReason, /did not answer/);
});

test('the retry delay grows from 15 seconds to about 5 minutes', () => {
  const delays = [0, 60_000, 86_400_000].map((ageMs) => getRetryDelayMs(DEFAULT_CONFIG, ageMs));
  assert.deepEqual(delays, [15_000, 40_000, 310_000]);
});
