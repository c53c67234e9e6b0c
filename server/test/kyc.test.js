import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { FAKE_REJECTION_REASON } from '../dev/fake-kyc-verifier.js';
import { PHOTO_MAX_BYTES } from '../src/kyc/photo.js';
import { assertError, assertFieldErrors, setUpServer } from './support/index.js';
import { createImage, createPhotoBase64 } from './support/payloads.js';
import { createScriptedKycVerifier, failVerification } from './support/scripted-kyc-verifier.js';

const kycVerifier = createScriptedKycVerifier();
const server = await setUpServer({ kycVerifier, config: { kycRetryDelayMs: 3_600_000 } });
const { agent, client } = await server.signIn();

function createAccount(idNumber = 'ABCPR1234K', overrides = {}) {
  return server.factories.createAccount(agent, { customer: { idNumber }, ...overrides });
}

function requestKyc({ id, version }, body, options) {
  return client.post(`/accounts/${id}/kyc`, { version, ...body }, options);
}

function listAttempts(account) {
  return server.queryRows('SELECT * FROM kyc_attempts WHERE account_id = $1', [account.id]);
}

test('a verified result moves the account to kyc_verified, with its reference', async () => {
  const { status, body } = await requestKyc(await createAccount());
  assert.deepEqual([status, body.result, body.account.status], [200, 'verified', 'kyc_verified']);
  assert.match(body.account.kycRef, /^KYC-/);
});

test('a rejected result moves the account to kyc_failed, with its reason', async () => {
  const { body } = await requestKyc(await createAccount('ABCD0000'));
  assert.deepEqual(
    [body.result, body.reason, body.account.status, body.account.kycReason],
    ['rejected', FAKE_REJECTION_REASON, 'kyc_failed', FAKE_REJECTION_REASON],
  );
});

test('a rejected account is verified after a retry with a corrected ID number', async () => {
  const rejection = await requestKyc(await createAccount('ABCD0000'));
  const { account } = (await requestKyc(rejection.body.account, { idNumber: 'abcd 0001' })).body;
  assert.deepEqual(
    [account.status, account.kycReason, account.customer.idNumberLast4],
    ['kyc_verified', null, '0001'],
  );
});

test('the verifier receives the stored customer details', async () => {
  const account = await createAccount('STORED01');
  await requestKyc(account);
  const [{ customer, photo }] = kycVerifier.getCalls('STORED01');
  assert.deepEqual([customer, photo], [account.customer, null]);
});

test('the attempt is committed before the verifier is called', async () => {
  const account = await createAccount('COMMIT01');
  let rowsDuringCall;
  kycVerifier.override('COMMIT01', async () => {
    const statement = 'SELECT status FROM accounts WHERE id = $1 FOR UPDATE NOWAIT';
    rowsDuringCall = await server.queryRows(statement, [account.id]);
    return { result: 'verified', reference: 'R1' };
  });
  await requestKyc(account);
  assert.deepEqual(rowsDuringCall, [{ status: 'pending_verification' }]);
});

test('a service fault is a 202 that leaves the account in pending_verification', async () => {
  kycVerifier.override('FAULT001', failVerification);
  const { status, body } = await requestKyc(await createAccount('FAULT001'));
  assert.deepEqual(
    [status, body.result, body.account.status],
    [202, 'pending', 'pending_verification'],
  );
});

test('a request under a new key joins the open attempt', async () => {
  const account = await createAccount('JOINED01', { status: 'pending_verification' });
  assert.equal((await requestKyc(account, {}, { key: randomUUID() })).status, 202);
  assert.equal((await listAttempts(account)).length, 1);
  assert.deepEqual(kycVerifier.getCalls('JOINED01'), []);
});

for (const status of ['kyc_verified', 'active']) {
  test(`KYC is refused for an account in ${status}`, async () => {
    const account = await createAccount('ABCPR1234K', { status });
    assertError(await requestKyc(account), 409, 'kyc_already_verified');
  });
}

test('a request based on an old version is a conflict', async () => {
  const { id } = await createAccount('ABCPR1234K', { version: 2 });
  assertError(await requestKyc({ id, version: 1 }), 409, 'version_conflict');
});

test('an invalid typed ID number is a field error', async () => {
  const response = await requestKyc(await createAccount(), { idNumber: '12' });
  assertFieldErrors(response, { idNumber: 'id_number_invalid' });
});

test('a closed attempt records the agent and that it had a photo, but not the photo', async () => {
  const account = await createAccount();
  await requestKyc(account, { photoBase64: await createPhotoBase64() });
  const [attempt] = await listAttempts(account);
  assert.deepEqual(
    [attempt.agent_id, attempt.has_photo, attempt.photo_encrypted],
    [agent.id, true, null],
  );
});

test('a closed attempt leaves no scheduled job', async () => {
  const account = await createAccount();
  await requestKyc(account);
  const [{ id }] = await listAttempts(account);
  const statement = 'SELECT id FROM graphile_worker.jobs WHERE key = $1';
  assert.deepEqual(await server.queryRows(statement, [id]), []);
});

test('the verifier receives an upright JPEG without EXIF data', async () => {
  const upload = await createImage(320, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await requestKyc(await createAccount('EXIF0001'), { photoBase64: upload.toString('base64') });
  const [{ photo }] = kycVerifier.getCalls('EXIF0001');
  const { format, width, height, exif } = await sharp(photo).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 200, 320, undefined]);
});

test('a PNG is accepted', async () => {
  const photoBase64 = (await createImage().png().toBuffer()).toString('base64');
  assert.equal((await requestKyc(await createAccount(), { photoBase64 })).status, 200);
});

for (const [name, createUpload] of [
  ['text', () => Buffer.from('not an image')],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, -100)],
  ['a WebP image', () => createImage().webp().toBuffer()],
  ['an image over the pixel limit', () => createImage(4001, 4000).png().toBuffer()],
]) {
  test(`${name} is refused as a photo, and no attempt starts`, async () => {
    const account = await createAccount();
    const photoBase64 = (await createUpload()).toString('base64');
    assertError(await requestKyc(account, { photoBase64 }), 400, 'photo_invalid');
    assert.deepEqual(await listAttempts(account), []);
  });
}

test('a photo over the byte limit is a 413', async () => {
  const photoBase64 = Buffer.alloc(PHOTO_MAX_BYTES + 1).toString('base64');
  assertError(await requestKyc(await createAccount(), { photoBase64 }), 413, 'payload_too_large');
});
