import { createIdempotentConfig } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAgentApi(http) {
  return {
    /** @returns {Promise<{ token: string, agent: Schemas['Agent'], branch: Schemas['Branch'], timeZone: string }>} */
    signIn: (credentials) => http.post('/auth/login', credentials),
    signOut: () => http.post('/auth/logout'),
    changePassword: (body) => http.post('/auth/password', body),
    listBranchAgents: () => http.get('/agents'),
    /** @returns {Promise<{ items: Schemas['DeletionRequest'][] }>} */
    listDeletionRequests: () => http.get('/deletion-requests'),
    createDeletionRequest: (key) =>
      http.post('/deletion-requests', {}, createIdempotentConfig(key)),
  };
}
