import { z } from 'zod';
import { createSinglePage } from '../database/paging.js';
import { defineRoute } from '../http/route.js';
import { createPageSchema, idSchema } from '../http/schemas.js';
import { listBranchAgents } from './queries.js';

const branchAgentSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'BranchAgent' });

export const agentRoutes = [
  defineRoute({
    method: 'get',
    path: '/agents',
    operationId: 'listAgents',
    tag: 'Reference data',
    summary: "List the active agents of the supervisor's branch, by name",
    access: 'supervisor',
    responses: { 200: createPageSchema('BranchAgentPage', branchAgentSchema) },
    handle: async ({ pool }, { caller }) =>
      createSinglePage(await listBranchAgents(pool, caller.branchId)),
  }),
];
