import { createIdempotentConfig } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createLeadsApi(http) {
  return {
    /** @returns {Promise<{ items: Schemas['Lead'][], nextCursor: string | null }>} */
    listLeads: (params) => http.get('/leads', { params }),
    /** @returns {Promise<Schemas['LeadDetail']>} */
    getLead: (id) => http.get(`/leads/${id}`),
    createLead: (body, key) => http.post('/leads', body, createIdempotentConfig(key)),
    updateLead: (id, body, key) => http.patch(`/leads/${id}`, body, createIdempotentConfig(key)),
    deleteLead: (id, key) => http.delete(`/leads/${id}`, createIdempotentConfig(key)),
    changeLeadStatus: (id, body, key) =>
      http.post(`/leads/${id}/status-events`, body, createIdempotentConfig(key)),
    lookUpMobile: (mobile) => http.post('/mobile-lookups', { mobile }),
  };
}
