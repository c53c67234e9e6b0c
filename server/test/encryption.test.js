import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createKeyring } from '../src/encryption/keyring.js';
import { dumpTables } from './support/database-dump.js';
import { createApplicationValues, setUpServer } from './support/index.js';
import { createPhotoBase64 } from './support/payloads.js';
import { createScriptedKycVerifier, failVerification } from './support/scripted-kyc-verifier.js';

const OLD_KEY = { id: '2026', key: randomBytes(32) };
const NEW_KEY = { id: '2027', key: randomBytes(32) };
const keyring = createKeyring([OLD_KEY]);

const kycVerifier = createScriptedKycVerifier();
const server = await setUpServer({ kycVerifier });
const { agent, client } = await server.signIn();

/** Asserts that no table holds `secret`, either as text or as the bytes of a bytea value. */
async function assertNotStored(secret) {
  const dump = JSON.stringify(await dumpTables(server.pool, ['public', 'graphile_worker']));
  const encodings = ['utf8', 'hex', 'base64'].map((name) => Buffer.from(secret).toString(name));
  assert.deepEqual(
    encodings.filter((text) => dump.includes(text)),
    [],
  );
}

test('a value decrypts to its plaintext', () => {
  assert.equal(keyring.decrypt(keyring.encrypt('मीरा:1', 'a'), 'a').toString(), 'मीरा:1');
});

test('equal plaintexts have different ciphertexts', () => {
  assert.notDeepEqual(keyring.encrypt('A1234567', 'a'), keyring.encrypt('A1234567', 'a'));
});

test('an altered value does not decrypt', () => {
  const encrypted = keyring.encrypt('A1234567', 'a');
  encrypted[encrypted.length - 1] ^= 1;
  assert.throws(() => keyring.decrypt(encrypted, 'a'), /unable to authenticate/);
});

test('a value does not decrypt for another record', () => {
  assert.throws(() => keyring.decrypt(keyring.encrypt('A1', 'a'), 'b'), /unable to authenticate/);
});

test('after a key rotation, old values and digests are still read', () => {
  const rotatedKeyring = createKeyring([NEW_KEY, OLD_KEY]);
  assert.equal(rotatedKeyring.decrypt(keyring.encrypt('A1', 'a'), 'a').toString(), 'A1');
  assert.ok(rotatedKeyring.matchesDigest('request', keyring.createDigest('request')));
});

test('a value under a missing key names that key', () => {
  const encrypted = createKeyring([NEW_KEY, OLD_KEY]).encrypt('A1', 'a');
  assert.throws(() => keyring.decrypt(encrypted, 'a'), /"2027" is not configured/);
});

test('a key of the wrong length is refused', () => {
  assert.throws(() => createKeyring([{ id: 'short', key: randomBytes(16) }]), /32 bytes/);
});

test("a draft's ID number is not stored in readable form", async () => {
  const values = createApplicationValues({ customer: { idNumber: 'DRAFT9876Z' } });
  const { status } = await client.put(
    `/drafts/${randomUUID()}`,
    { version: 0, ...values },
    { key: randomUUID() },
  );
  assert.equal(status, 200);
  await assertNotStored('DRAFT9876Z');
});

test("an account's ID number is not stored in readable form", async () => {
  const { id } = await server.factories.createDraft(agent, {
    customer: { idNumber: 'ACCNT9876Z' },
  });
  assert.equal((await client.post(`/drafts/${id}/submit`, { version: 1 })).status, 201);
  await assertNotStored('ACCNT9876Z');
});

test("an open attempt's photo is not stored in readable form", async () => {
  kycVerifier.override('PHOTO9876Z', failVerification);
  const { id } = await server.factories.createAccount(agent, {
    customer: { idNumber: 'PHOTO9876Z' },
  });
  await client.post(`/accounts/${id}/kyc`, { version: 1, photoBase64: await createPhotoBase64() });
  const [{ photo }] = kycVerifier.getCalls('PHOTO9876Z');
  await assertNotStored(photo);
});

test('tokens and passwords are stored only as hashes', async () => {
  const { email, password } = agent;
  const { body } = await server.createClient().post('/auth/login', { email, password });
  await assertNotStored(body.token);
  await assertNotStored(password);
  assert.match((await dumpTables(server.pool))['public.agents'], /\$argon2id\$/);
});
