import { accountRoutes } from './accounts/routes.js';
import { authRoutes } from './auth/routes.js';
import { branchRoutes } from './branches/routes.js';
import { draftRoutes } from './drafts/routes.js';
import { healthRoutes } from './health/routes.js';
import { instakitRoutes } from './instakits/routes.js';
import { kycRoutes } from './kyc/routes.js';
import { leadRoutes } from './leads/routes.js';
import { mobileLookupRoutes } from './mobile-lookups/routes.js';
import { productRoutes } from './products/routes.js';

/** Every route of the API. Both the Express app and openapi.yaml are built from this list. */
export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...productRoutes,
  ...branchRoutes,
  ...leadRoutes,
  ...mobileLookupRoutes,
  ...draftRoutes,
  ...accountRoutes,
  ...kycRoutes,
  ...instakitRoutes,
];
