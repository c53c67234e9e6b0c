// Counters of wrong passwords. They are stored in PostgreSQL, so every process shares them.
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { queryRows, sql } from '../database/sql.js';
import { ApiError } from '../errors.js';
import { verifyPassword } from './passwords.js';

const WINDOW_SECONDS = 15 * 60;

/** The number of wrong passwords allowed in one window. */
export const FAILURE_LIMITS = {
  emailAndAddress: 10,
  /** High, because a whole branch or a mobile carrier can share one address. */
  address: 300,
  /** Higher than `emailAndAddress`, so that failures from one address cannot lock an agent out. */
  email: 50,
  passwordChange: 10,
};

/** Keys hold digests, so the table has no e-mail or IP address. */
function getEmailKey(keyring, email) {
  return `email:${keyring.createDigest(email)}`;
}

/**
 * A refusal stops at the first exhausted counter. One agent's retries therefore add at most
 * `emailAndAddress` points to the counter that their colleagues share.
 */
export function listSignInCounters({ keyring }, email, address) {
  const emailKey = getEmailKey(keyring, email ?? '');
  const addressKey = `address:${keyring.createDigest(address ?? '')}`;
  return [
    { key: `${emailKey}:${addressKey}`, limit: FAILURE_LIMITS.emailAndAddress },
    { key: addressKey, limit: FAILURE_LIMITS.address },
    { key: emailKey, limit: FAILURE_LIMITS.email },
  ];
}

export function listPasswordChangeCounters({ keyring }, email) {
  const key = `${getEmailKey(keyring, email)}:password-change`;
  return [{ key, limit: FAILURE_LIMITS.passwordChange }];
}

function createLimiter(pool, limit) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: limit,
    duration: WINDOW_SECONDS,
  });
}

async function consumePoint(pool, { key, limit }) {
  try {
    await createLimiter(pool, limit).consume(key);
  } catch (rejection) {
    // The limiter rejects with an Error only when its store fails.
    if (rejection instanceof Error) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw Object.assign(new ApiError('rate_limited'), { retryAfterSeconds });
  }
}

/**
 * As `verifyPassword`, but throws `rate_limited` when one of `counters` is exhausted. Points are
 * taken before the comparison, so that parallel guesses count too, and refunded after a match.
 */
export async function verifyPasswordWithinLimits({ pool }, counters, passwordHash, password) {
  for (const counter of counters) await consumePoint(pool, counter);
  if (!(await verifyPassword(passwordHash, password))) return false;
  for (const { key, limit } of counters) await createLimiter(pool, limit).reward(key);
  return true;
}

/** Clears every counter of `email`, from any address. */
export async function deleteEmailCounters(database, keyring, email) {
  const emailKey = getEmailKey(keyring, email);
  await queryRows(database, sql`DELETE FROM rate_limits WHERE starts_with(key, ${emailKey})`);
}
