import { applicationQuerySchema } from '../accounts/schemas.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  draftPageSchema,
  draftSaveSchema,
  draftSchema,
  submissionSchema,
  submittedAccountSchema,
} from './schemas.js';
import { discardDraft, getDraft, listDrafts, saveDraft, submitDraft } from './service.js';

const tag = 'Drafts';
const WRITE_ERRORS = ['forbidden', 'record_deleted', 'draft_already_submitted'];

export const draftRoutes = [
  defineRoute({
    method: 'get',
    path: '/drafts',
    operationId: 'listDrafts',
    tag,
    summary: 'List drafts, last saved first',
    query: applicationQuerySchema,
    responses: { 200: draftPageSchema },
    handle: listDrafts,
  }),
  defineRoute({
    method: 'get',
    path: '/drafts/{id}',
    operationId: 'getDraft',
    tag,
    summary: 'Get a draft',
    params: idParamsSchema,
    responses: { 200: draftSchema },
    handle: getDraft,
  }),
  defineRoute({
    method: 'put',
    path: '/drafts/{id}',
    operationId: 'saveDraft',
    tag,
    summary: 'Create a draft or replace all of its values',
    description: 'The field rules apply at Submit, so incomplete values are saved as typed.',
    params: idParamsSchema,
    body: draftSaveSchema,
    isIdempotent: true,
    responses: { 200: draftSchema },
    errors: [...WRITE_ERRORS, 'version_conflict', 'id_unavailable', 'lead_already_linked'],
    handle: saveDraft,
  }),
  defineRoute({
    method: 'delete',
    path: '/drafts/{id}',
    operationId: 'discardDraft',
    tag,
    summary: 'Discard a draft with its follow-ups',
    params: idParamsSchema,
    isIdempotent: true,
    responses: { 204: null },
    errors: WRITE_ERRORS,
    handle: discardDraft,
  }),
  defineRoute({
    method: 'post',
    path: '/drafts/{id}/submit',
    operationId: 'submitDraft',
    tag,
    summary: 'Turn a draft into an account with the same id, and convert its lead',
    params: idParamsSchema,
    body: submissionSchema,
    isIdempotent: true,
    responses: { 201: submittedAccountSchema },
    errors: [...WRITE_ERRORS, 'version_conflict', 'lead_lost'],
    handle: submitDraft,
  }),
];
