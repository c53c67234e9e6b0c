/** @typedef {import('./schema').components['schemas']} Schemas */

// The snapshot is the largest response, and it may arrive over a 2G link.
const SNAPSHOT_TIMEOUT_MS = 60_000;

/** Reads that span several resources. */
export function createOverviewApi(http) {
  return {
    /** @returns {Promise<Schemas['Dashboard']>} */
    getDashboard: (params) => http.get('/dashboard', { params }),
    listPendingItems: (params) => http.get('/pending-items', { params }),
    /** @returns {Promise<Schemas['OfflineSnapshot']>} */
    getOfflineSnapshot: () => http.get('/offline-snapshot', { timeout: SNAPSHOT_TIMEOUT_MS }),
    listProducts: () => http.get('/products'),
    checkHealth: () => http.get('/health'),
  };
}
