import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { DAY_MS, DEFAULT_CONFIG } from '../context.js';
import { KEY_BYTE_LENGTH, KEY_ID_PATTERN } from '../encryption/keyring.js';
import { OperatorError } from '../operator-error.js';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];

function splitList(text) {
  return text.split(',').map((item) => item.trim());
}

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

function isHttpsUrl(text) {
  const url = URL.parse(text);
  return url?.protocol === 'https:' && !url.username && !url.password;
}

function createIntegerSchema(min, max, defaultValue) {
  const schema = z.coerce.number().int().min(min).max(max).default(defaultValue);
  return schema.describe(`an integer from ${min} to ${max}`);
}

const encryptionKeySchema = z
  .string()
  .transform((entry) => entry.split(':'))
  .pipe(z.tuple([z.string().regex(KEY_ID_PATTERN), z.base64()]))
  .transform(([id, key]) => ({ id, key: Buffer.from(key, 'base64') }))
  .refine(({ key }) => key.length === KEY_BYTE_LENGTH);

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// Each description completes the sentence "NAME must be ...". Messages never quote a value.
const DATABASE_VARIABLES = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('a PostgreSQL URL, such as postgres://user:password@host:5432/swagat'),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
};

const DATA_VARIABLES = {
  ...DATABASE_VARIABLES,
  ENCRYPTION_KEYS: z
    .string()
    .transform(splitList)
    .pipe(z.array(encryptionKeySchema))
    .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length)
    .describe(
      `comma-separated id:key pairs with distinct ids, each key ${KEY_BYTE_LENGTH} bytes in ` +
        `base64 (openssl rand -base64 ${KEY_BYTE_LENGTH})`,
    ),
  BANK_TIME_ZONE: z
    .string()
    .refine(isTimeZone)
    .default(DEFAULT_CONFIG.timeZone)
    .describe('an IANA time zone, such as Asia/Kolkata'),
};

const SERVER_VARIABLES = {
  ...DATA_VARIABLES,
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535, 8443),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 200, 10),
  SESSION_LIFETIME_DAYS: createIntegerSchema(1, 365, DEFAULT_CONFIG.sessionLifetimeMs / DAY_MS),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(splitList)
    .pipe(z.array(addressSchema.refine((address) => !address.endsWith('/0'))))
    .optional()
    .describe('comma-separated IP addresses or CIDR ranges other than /0'),
  KYC_SERVICE_URL: z.string().refine(isHttpsUrl).describe('an https:// URL without credentials'),
  KYC_SERVICE_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]+$/)
    .describe("the verification service's bearer token, in printable ASCII without spaces"),
};

/** Returns the parsed values, and adds a message to `problems` for each invalid variable. */
function parseVariables(schemasByName, environment, problems) {
  const values = {};
  for (const [name, schema] of Object.entries(schemasByName)) {
    const text = environment[name] || undefined;
    const { success, data } = schema.safeParse(text);
    values[name] = data;
    if (success) continue;
    problems.push(`${name} is ${text ? 'invalid' : 'missing'}: it must be ${schema.description}`);
  }
  return values;
}

/** Returns `{ cert, key }`, or undefined when a trusted proxy terminates TLS. */
function readTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES }, problems) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    if (TLS_CERT_FILE || TLS_KEY_FILE || !TRUSTED_PROXIES) {
      problems.push('HTTPS needs both TLS_CERT_FILE and TLS_KEY_FILE, or only TRUSTED_PROXIES');
    }
    return undefined;
  }
  try {
    const tls = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    problems.push(`TLS_CERT_FILE and TLS_KEY_FILE must be a matching PEM pair: ${error.message}`);
    return undefined;
  }
}

function assertNoProblems(problems) {
  if (problems.length > 0) throw new OperatorError('The settings are not valid:', problems);
}

function readVariables(schemasByName, environment) {
  const problems = [];
  const values = parseVariables(schemasByName, environment, problems);
  assertNoProblems(problems);
  return values;
}

function convertToSettings(values) {
  return {
    databaseUrl: values.DATABASE_URL,
    logLevel: values.LOG_LEVEL,
    config: { encryptionKeys: values.ENCRYPTION_KEYS, timeZone: values.BANK_TIME_ZONE },
  };
}

export function readMigrationSettings(environment) {
  const values = readVariables(DATABASE_VARIABLES, environment);
  return { databaseUrl: values.DATABASE_URL, logLevel: values.LOG_LEVEL };
}

export function readAdminSettings(environment) {
  return convertToSettings(readVariables(DATA_VARIABLES, environment));
}

/** @throws An OperatorError that lists every missing or invalid variable. */
export function readServerSettings(environment) {
  const problems = [];
  const values = parseVariables(SERVER_VARIABLES, environment, problems);
  const tls = readTlsFiles(environment, problems);
  assertNoProblems(problems);

  const { config, ...settings } = convertToSettings(values);
  return {
    ...settings,
    host: values.HOST,
    port: values.PORT,
    poolSize: values.DATABASE_POOL_SIZE,
    tls,
    kycService: { url: values.KYC_SERVICE_URL, token: values.KYC_SERVICE_TOKEN },
    config: {
      ...config,
      sessionLifetimeMs: values.SESSION_LIFETIME_DAYS * DAY_MS,
      trustedProxies: values.TRUSTED_PROXIES,
    },
  };
}
