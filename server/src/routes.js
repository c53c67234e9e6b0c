import { accountRoutes } from './accounts/routes.js';
import { agentRoutes } from './agents/routes.js';
import { authRoutes } from './auth/routes.js';
import { branchRoutes } from './branches/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { deletionRequestRoutes } from './deletion-requests/routes.js';
import { draftRoutes } from './drafts/routes.js';
import { eventRoutes } from './events/routes.js';
import { followUpRoutes } from './follow-ups/routes.js';
import { healthRoutes } from './health/routes.js';
import { instakitRoutes } from './instakits/routes.js';
import { kycRoutes } from './kyc/routes.js';
import { leadRoutes } from './leads/routes.js';
import { mobileLookupRoutes } from './mobile-lookups/routes.js';
import { offlineSnapshotRoutes } from './offline-snapshot/routes.js';
import { pendingItemRoutes } from './pending-items/routes.js';
import { productRoutes } from './products/routes.js';

/** Every route of the API. Both the Express app and openapi.yaml are built from this list. */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...productRoutes,
  ...branchRoutes,
  ...agentRoutes,
  ...leadRoutes,
  ...mobileLookupRoutes,
  ...draftRoutes,
  ...accountRoutes,
  ...kycRoutes,
  ...instakitRoutes,
  ...followUpRoutes,
  ...pendingItemRoutes,
  ...dashboardRoutes,
  ...offlineSnapshotRoutes,
  ...eventRoutes,
  ...deletionRequestRoutes,
];
