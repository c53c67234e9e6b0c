import { createFakeKycVerifier } from '../../dev/fake-kyc-verifier.js';

/**
 * The fake verifier, which also records its calls. `override(idNumber, verifyIdentity)` replaces its
 * behaviour for one ID number.
 */
export function createScriptedKycVerifier() {
  const fakeVerifier = createFakeKycVerifier();
  const overridesByIdNumber = new Map();
  const calls = [];
  return {
    getCalls: (idNumber) => calls.filter(({ customer }) => customer.idNumber === idNumber),
    override: (idNumber, verifyIdentity) => overridesByIdNumber.set(idNumber, verifyIdentity),
    verifyIdentity(verification, options) {
      calls.push(verification);
      const override = overridesByIdNumber.get(verification.customer.idNumber);
      return (override ?? fakeVerifier.verifyIdentity)(verification, options);
    },
  };
}

export async function failVerification() {
  throw new Error('The verification service is unavailable');
}
