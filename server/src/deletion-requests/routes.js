import { createSinglePage } from '../database/paging.js';
import { defineRoute } from '../http/route.js';
import { listOwnDeletionRequests } from './queries.js';
import { deletionRequestPageSchema, deletionRequestSchema } from './schemas.js';
import { requestDeletion } from './service.js';

const tag = 'Deletion requests';

export const deletionRequestRoutes = [
  defineRoute({
    method: 'get',
    path: '/deletion-requests',
    operationId: 'listDeletionRequests',
    tag,
    summary: "List the caller's deletion requests, newest first",
    responses: { 200: deletionRequestPageSchema },
    handle: async ({ pool }, { caller }) =>
      createSinglePage(await listOwnDeletionRequests(pool, caller)),
  }),
  defineRoute({
    method: 'post',
    path: '/deletion-requests',
    operationId: 'requestDeletion',
    tag,
    summary: "Request the deletion of the caller's personal data",
    description: 'If a request is already open, the response is that request, with status 200.',
    isIdempotent: true,
    responses: { 200: deletionRequestSchema, 201: deletionRequestSchema },
    async handle(context, request) {
      const { deletionRequest, isCreated } = await requestDeletion(context, request);
      if (isCreated) request.response.status(201);
      return deletionRequest;
    },
  }),
];
