import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  followUpCreationSchema,
  followUpPageSchema,
  followUpQuerySchema,
  followUpSchema,
  followUpUpdateSchema,
  updatedFollowUpSchema,
} from './schemas.js';
import { createFollowUp, getFollowUp, listFollowUps, updateFollowUp } from './service.js';

const tag = 'Follow-ups';
const WRITE_ERRORS = ['forbidden', 'version_conflict', 'id_unavailable', 'record_deleted'];

export const followUpRoutes = [
  defineRoute({
    method: 'get',
    path: '/follow-ups',
    operationId: 'listFollowUps',
    tag,
    summary: 'List follow-ups, earliest due first',
    description: 'The list of a draft or an account includes the open follow-ups of its lead.',
    query: followUpQuerySchema,
    responses: { 200: followUpPageSchema },
    handle: listFollowUps,
  }),
  defineRoute({
    method: 'post',
    path: '/follow-ups',
    operationId: 'createFollowUp',
    tag,
    summary: 'Create a follow-up under a client-supplied id',
    body: followUpCreationSchema,
    isIdempotent: true,
    responses: { 201: followUpSchema },
    errors: [...WRITE_ERRORS, 'not_found'],
    handle: createFollowUp,
  }),
  defineRoute({
    method: 'get',
    path: '/follow-ups/{id}',
    operationId: 'getFollowUp',
    tag,
    summary: 'Get a follow-up',
    params: idParamsSchema,
    responses: { 200: followUpSchema },
    handle: getFollowUp,
  }),
  defineRoute({
    method: 'patch',
    path: '/follow-ups/{id}',
    operationId: 'updateFollowUp',
    tag,
    summary: 'Reschedule an open follow-up, or mark it done and optionally add the next one',
    params: idParamsSchema,
    body: followUpUpdateSchema,
    isIdempotent: true,
    responses: { 200: updatedFollowUpSchema },
    errors: [...WRITE_ERRORS, 'follow_up_already_done'],
    handle: updateFollowUp,
  }),
];
