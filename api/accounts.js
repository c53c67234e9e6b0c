import { createIdempotentConfig } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Long enough for a photo on a 2G link. The KYC screen stops waiting sooner; the upload goes on.
const KYC_UPLOAD_TIMEOUT_MS = 120_000;

export function createAccountsApi(http) {
  return {
    listAccounts: (params) => http.get('/accounts', { params }),
    /** @returns {Promise<Schemas['Account']>} */
    getAccount: (id) => http.get(`/accounts/${id}`),
    updateAccount: (id, body, key) =>
      http.patch(`/accounts/${id}`, body, createIdempotentConfig(key)),
    /** @returns {Promise<{ result: string, reason: string | null, account: Schemas['Account'] }>} */
    runKyc: (id, body, key) =>
      http.post(`/accounts/${id}/kyc`, body, {
        ...createIdempotentConfig(key),
        timeout: KYC_UPLOAD_TIMEOUT_MS,
      }),
  };
}
