import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { queryKitPage } from './queries.js';
import {
  instakitPageSchema,
  instakitQuerySchema,
  issueRequestSchema,
  issueResultSchema,
} from './schemas.js';
import { issueKit } from './service.js';

const tag = 'Instakits';

export const instakitRoutes = [
  defineRoute({
    method: 'get',
    path: '/instakits',
    operationId: 'listInstakits',
    tag,
    summary: "List the caller's own kits, by kit number",
    query: instakitQuerySchema,
    responses: { 200: instakitPageSchema },
    handle: ({ pool }, { caller, query }) => queryKitPage(pool, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: '/instakits/{id}/issue',
    operationId: 'issueInstakit',
    tag,
    summary: 'Issue a kit to a verified account, which becomes active',
    params: idParamsSchema,
    body: issueRequestSchema,
    isIdempotent: true,
    responses: { 200: issueResultSchema },
    errors: [
      'forbidden',
      'kit_already_issued',
      'kit_void',
      'kyc_not_verified',
      'account_already_has_kit',
    ],
    handle: issueKit,
  }),
];
