import { createSinglePage } from '../database/paging.js';
import { defineRoute } from '../http/route.js';
import { listBranches } from './queries.js';
import { branchPageSchema } from './schemas.js';

export const branchRoutes = [
  defineRoute({
    method: 'get',
    path: '/branches',
    operationId: 'listBranches',
    tag: 'Reference data',
    summary: 'List all branches',
    responses: { 200: branchPageSchema },
    handle: async ({ pool }) => createSinglePage(await listBranches(pool)),
  }),
];
