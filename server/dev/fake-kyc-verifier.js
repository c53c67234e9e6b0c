import { once } from 'node:events';

export const FAKE_REJECTION_REASON = 'The ID number does not match the name and date of birth.';

/**
 * Rejects an ID number that ends in 0000, does not answer the first call for one that ends in 1111,
 * and verifies the rest.
 */
export function createFakeKycVerifier() {
  const unansweredAttemptIds = new Set();

  async function verifyIdentity({ attemptId, customer }, { signal }) {
    if (customer.idNumber.endsWith('1111') && !unansweredAttemptIds.has(attemptId)) {
      unansweredAttemptIds.add(attemptId);
      await once(signal, 'abort');
      throw signal.reason;
    }
    const reference = `KYC-${attemptId.slice(0, 8).toUpperCase()}`;
    return customer.idNumber.endsWith('0000')
      ? { result: 'rejected', reference, reason: FAKE_REJECTION_REASON }
      : { result: 'verified', reference };
  }

  return { verifyIdentity };
}
