import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  accountPageSchema,
  accountQuerySchema,
  accountSchema,
  accountUpdateSchema,
} from './schemas.js';
import { getAccount, listAccounts, updateAccount } from './service.js';

const tag = 'Accounts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/accounts',
    operationId: 'listAccounts',
    tag,
    summary: 'List submitted accounts, newest first',
    query: accountQuerySchema,
    responses: { 200: accountPageSchema },
    handle: listAccounts,
  }),
  defineRoute({
    method: 'get',
    path: '/accounts/{id}',
    operationId: 'getAccount',
    tag,
    summary: 'Get an account',
    params: idParamsSchema,
    responses: { 200: accountSchema },
    handle: getAccount,
  }),
  defineRoute({
    method: 'patch',
    path: '/accounts/{id}',
    operationId: 'updateAccount',
    tag,
    summary: "Correct the customer's identity details before KYC",
    description: 'An account in kyc_failed returns to pending_kyc.',
    params: idParamsSchema,
    body: accountUpdateSchema,
    isIdempotent: true,
    responses: { 200: accountSchema },
    errors: ['forbidden', 'version_conflict', 'account_not_editable'],
    handle: updateAccount,
  }),
];
