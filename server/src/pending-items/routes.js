import { defineRoute } from '../http/route.js';
import { pendingItemPageSchema, pendingItemQuerySchema } from './schemas.js';
import { listPendingItems } from './service.js';

export const pendingItemRoutes = [
  defineRoute({
    method: 'get',
    path: '/pending-items',
    operationId: 'listPendingItems',
    tag: 'Follow-ups',
    summary: 'List the accounts that are not active and the open follow-ups, earliest due first',
    query: pendingItemQuerySchema,
    responses: { 200: pendingItemPageSchema },
    handle: listPendingItems,
  }),
];
