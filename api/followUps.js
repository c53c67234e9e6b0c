import { createIdempotentConfig } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createFollowUpsApi(http) {
  return {
    listFollowUps: (params) => http.get('/follow-ups', { params }),
    /** @returns {Promise<Schemas['FollowUp']>} */
    getFollowUp: (id) => http.get(`/follow-ups/${id}`),
    createFollowUp: (body, key) => http.post('/follow-ups', body, createIdempotentConfig(key)),
    updateFollowUp: (id, body, key) =>
      http.patch(`/follow-ups/${id}`, body, createIdempotentConfig(key)),
  };
}
