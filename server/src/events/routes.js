import { z } from 'zod';
import { defineRoute } from '../http/route.js';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'streamEvents',
    tag: 'Sync',
    summary: "Stream the changes in the caller's scope as server-sent events",
    description:
      '`ready` opens the stream. `change` has the data `{ changes: [{ resource, id, agentId }] }`. ' +
      '`resync` means that changes were not itemized. Refetch on `ready` and on `resync`. ' +
      'The stream ends when its token or its scope is no longer valid.',
    responses: { 200: z.string() },
    contentType: 'text/event-stream',
    handle: ({ eventHub }, { caller, response }) => eventHub.openStream(caller, response),
  }),
];
