import { createIdempotentConfig } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createDraftsApi(http) {
  return {
    listDrafts: (params) => http.get('/drafts', { params }),
    /** @returns {Promise<Schemas['Draft']>} */
    getDraft: (id) => http.get(`/drafts/${id}`),
    saveDraft: (id, body, key) => http.put(`/drafts/${id}`, body, createIdempotentConfig(key)),
    deleteDraft: (id, key) => http.delete(`/drafts/${id}`, createIdempotentConfig(key)),
    /** @returns {Promise<Schemas['Account'] & { lead: Schemas['LeadDetail'] | null }>} */
    submitDraft: (id, body, key) =>
      http.post(`/drafts/${id}/submit`, body, createIdempotentConfig(key)),
  };
}
