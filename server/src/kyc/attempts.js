// `context.kycVerifier.verifyIdentity({ attemptId, customer, photo }, { signal })` resolves to
// `{ result: 'verified', reference }` or `{ result: 'rejected', reference, reason }`. It rejects on
// a service fault and when `signal` aborts. `photo` is a JPEG Buffer or null. Retries repeat
// `attemptId`.
import { convertToCustomer } from '../accounts/columns.js';
import { updateRecord } from '../records/queries.js';
import { executeWriteAs } from '../records/write.js';
import { closeAttempt, findOpenAttempt, lockAccount, scheduleRetry } from './queries.js';

const ACTOR = { type: 'system', id: 'kyc' };
const MAX_BACKOFF_MS = 5 * 60 * 1000;
const EXPIRY_REASON = 'The verification service did not answer. Please run KYC again.';

const ACCOUNT_STATUS_BY_OUTCOME = {
  verified: 'kyc_verified',
  rejected: 'kyc_failed',
  expired: 'pending_kyc',
};

/** Returns the time from the start of one call to the next. It grows with the attempt's age. */
export function getRetryDelayMs({ kycTimeoutMs, kycRetryDelayMs }, ageMs) {
  return kycTimeoutMs + Math.max(kycRetryDelayMs, Math.min(ageMs / 2, MAX_BACKOFF_MS));
}

/** Returns `{ status, reason }`, or undefined if the attempt was closed already. */
function recordOutcome(context, attempt, { status, reference = null, reason = null }) {
  return executeWriteAs(context, ACTOR, {
    action: `kyc.${status}`,
    async apply(client, now) {
      const account = await lockAccount(client, attempt.account.id);
      const wasOpen = await closeAttempt(client, attempt.id, { status, reference, reason }, now);
      if (!wasOpen) return [];
      const columns = {
        status: ACCOUNT_STATUS_BY_OUTCOME[status],
        kyc_ref: reference,
        kyc_reason: reason,
        kyc_verified_at: status === 'verified' ? now : null,
      };
      return [await updateRecord(client, 'accounts', account, columns, now)];
    },
    read: (database, changes) => (changes.length > 0 ? { status, reason } : undefined),
  });
}

/**
 * Calls the verifier, with no transaction open. After a timeout or fault the attempt stays open.
 * @returns `{ status, reason }` if this call closed the attempt.
 */
export async function verifyAttempt(context, attempt) {
  const { kycVerifier, keyring, config, logger } = context;
  const verification = {
    attemptId: attempt.id,
    customer: convertToCustomer(keyring, attempt.account),
    photo: attempt.photoEncrypted && keyring.decrypt(attempt.photoEncrypted, attempt.id),
  };
  let answer;
  try {
    const signal = AbortSignal.timeout(config.kycTimeoutMs);
    answer = await kycVerifier.verifyIdentity(verification, { signal });
  } catch (error) {
    logger.warn({ err: error, attemptId: attempt.id }, 'KYC verifier returned no result');
    return undefined;
  }
  const { result: status, reference, reason } = answer;
  return recordOutcome(context, attempt, { status, reference, reason });
}

/** The background job: expires the attempt, or calls the verifier again. */
export async function retryAttempt(context, attemptId) {
  const { pool, clock, config } = context;
  const attempt = await findOpenAttempt(pool, attemptId);
  if (!attempt) return;

  const ageMs = clock.now() - attempt.createdAt;
  if (ageMs >= config.kycAttemptLifetimeMs) {
    await recordOutcome(context, attempt, { status: 'expired', reason: EXPIRY_REASON });
    return;
  }
  // The next job is scheduled first, because a crash during the call leaves this one locked.
  await scheduleRetry(pool, attemptId, getRetryDelayMs(config, ageMs));
  await verifyAttempt(context, attempt);
}
