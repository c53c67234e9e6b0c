// Each key is a method and an OpenAPI path. Each handler takes
// `{ store, agent, token, params, query, body }` and returns `{ status = 200, body }`.
import { accountRoutes } from './accounts';
import { draftRoutes } from './drafts';
import { followUpRoutes } from './followUps';
import { leadRoutes } from './leads';
import { overviewRoutes } from './overview';
import { sessionRoutes } from './session';

export const ROUTES = {
  ...sessionRoutes,
  ...leadRoutes,
  ...draftRoutes,
  ...accountRoutes,
  ...followUpRoutes,
  ...overviewRoutes,
};
