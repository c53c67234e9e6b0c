import { createIdempotentConfig } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createInstakitsApi(http) {
  return {
    listInstakits: (params) => http.get('/instakits', { params }),
    /** @returns {Promise<{ instakit: Schemas['Instakit'], account: Schemas['Account'] }>} */
    issueInstakit: (id, body, key) =>
      http.post(`/instakits/${id}/issue`, body, createIdempotentConfig(key)),
  };
}
