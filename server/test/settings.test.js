import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  readAdminSettings,
  readMigrationSettings,
  readServerSettings,
} from '../src/production/settings.js';
import { createCertificate } from './support/certificate.js';

const KEY = Buffer.alloc(32, 1).toString('base64');
const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/swagat',
  ENCRYPTION_KEYS: `new:${KEY}, old:${KEY}`,
  TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  KYC_SERVICE_URL: 'https://kyc.bank.example/verifications',
  KYC_SERVICE_TOKEN: 'secret',
};

function assertInvalid(overrides, message) {
  assert.throws(() => readServerSettings({ ...VALID_ENVIRONMENT, ...overrides }), { message });
}

test('valid settings are parsed, with defaults for the optional ones', () => {
  const { port, tls, config } = readServerSettings(VALID_ENVIRONMENT);
  assert.deepEqual(
    [port, tls, config.timeZone, config.trustedProxies, config.encryptionKeys.map(({ id }) => id)],
    [8443, undefined, 'Asia/Kolkata', ['10.0.0.0/8', '::1'], ['new', 'old']],
  );
});

test('every missing setting is named in one error', () => {
  const message =
    /DATABASE_URL.*ENCRYPTION_KEYS.*KYC_SERVICE_URL.*KYC_SERVICE_TOKEN.*TLS_CERT_FILE/s;
  assert.throws(() => readServerSettings({}), { message });
});

for (const [name, value] of [
  ['DATABASE_URL', 'localhost'],
  ['ENCRYPTION_KEYS', KEY],
  ['ENCRYPTION_KEYS', 'short:c2hvcnQ='],
  ['ENCRYPTION_KEYS', `same:${KEY},same:${KEY}`],
  ['BANK_TIME_ZONE', 'India'],
  ['PORT', 'https'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['KYC_SERVICE_URL', 'http://kyc.bank.example'],
  ['KYC_SERVICE_URL', 'https://user:password@kyc.bank.example'],
  ['KYC_SERVICE_TOKEN', 'two words'],
]) {
  test(`${name}=${value} is refused`, () => {
    assertInvalid({ [name]: value }, new RegExp(`${name} is invalid: it must be \\w`));
  });
}

test('an invalid secret is not quoted', () => {
  assertInvalid({ ENCRYPTION_KEYS: 'first:hunter2' }, /^(?!.*hunter2)/s);
});

test('a certificate without its key is refused, also behind a proxy', () => {
  assertInvalid({ TLS_CERT_FILE: 'cert.pem' }, /both TLS_CERT_FILE and TLS_KEY_FILE/);
});

test('a key of another certificate is refused', async () => {
  const [{ certPath }, { keyPath }] = [await createCertificate(), await createCertificate()];
  assertInvalid({ TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath }, /matching PEM pair/);
});

test('migrations need only DATABASE_URL', () => {
  const { DATABASE_URL } = VALID_ENVIRONMENT;
  assert.equal(readMigrationSettings({ DATABASE_URL }).databaseUrl, DATABASE_URL);
});

test('operator commands need only DATABASE_URL and ENCRYPTION_KEYS', () => {
  const { DATABASE_URL, ENCRYPTION_KEYS } = VALID_ENVIRONMENT;
  assert.equal(readAdminSettings({ DATABASE_URL, ENCRYPTION_KEYS }).databaseUrl, DATABASE_URL);
});
