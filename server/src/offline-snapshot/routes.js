import { z } from 'zod';
import { accountSchema } from '../accounts/schemas.js';
import { profileSchema } from '../auth/schemas.js';
import { draftSchema } from '../drafts/schemas.js';
import { followUpSchema } from '../follow-ups/schemas.js';
import { defineRoute } from '../http/route.js';
import { timestampSchema } from '../http/schemas.js';
import { leadDetailSchema } from '../leads/schemas.js';
import { productSchema } from '../products/schemas.js';
import { ACTIVE_ACCOUNT_LIMIT, CLOSED_LEAD_LIMIT, OPEN_LEAD_LIMIT } from './queries.js';
import { getOfflineSnapshot } from './service.js';

const offlineSnapshotSchema = profileSchema
  .extend({
    products: z.array(productSchema),
    leads: z.array(leadDetailSchema),
    drafts: z.array(draftSchema),
    accounts: z.array(accountSchema),
    followUps: z.array(followUpSchema),
    generatedAt: timestampSchema,
  })
  .meta({ id: 'OfflineSnapshot' });

export const offlineSnapshotRoutes = [
  defineRoute({
    method: 'get',
    path: '/offline-snapshot',
    operationId: 'getOfflineSnapshot',
    tag: 'Sync',
    summary: "Get the caller's own work as full records, from one consistent view",
    description:
      'All drafts, open follow-ups and accounts that are not active, with their leads and ' +
      `targets; the newest ${OPEN_LEAD_LIMIT} open leads, ${CLOSED_LEAD_LIMIT} closed leads and ` +
      `${ACTIVE_ACCOUNT_LIMIT} active accounts.`,
    responses: { 200: offlineSnapshotSchema },
    handle: getOfflineSnapshot,
  }),
];
