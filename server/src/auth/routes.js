import { defineRoute } from '../http/route.js';
import { changePassword } from './password-change.js';
import {
  credentialsSchema,
  passwordChangeSchema,
  profileSchema,
  sessionSchema,
} from './schemas.js';
import { getProfile, signIn, signOut } from './service.js';

const tag = 'Authentication';
const CREDENTIALS_LIMIT_BYTES = 4 * 1024;

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'signIn',
    tag,
    summary: 'Exchange an e-mail address and a password for a bearer token',
    access: 'public',
    body: credentialsSchema,
    bodyLimitBytes: CREDENTIALS_LIMIT_BYTES,
    responses: { 200: sessionSchema },
    errors: ['invalid_credentials', 'rate_limited'],
    handle: signIn,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    tag,
    summary: 'Revoke the bearer token',
    access: 'session',
    responses: { 204: null },
    handle: signOut,
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password',
    operationId: 'changePassword',
    tag,
    summary: "Change the caller's password, and revoke the caller's other tokens",
    description: 'A wrong currentPassword is a 400 with the field error password_incorrect.',
    access: 'session',
    body: passwordChangeSchema,
    bodyLimitBytes: CREDENTIALS_LIMIT_BYTES,
    responses: { 204: null },
    errors: ['rate_limited'],
    handle: changePassword,
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    tag,
    summary: "Get the caller, the caller's branch and the bank's time zone",
    access: 'session',
    responses: { 200: profileSchema },
    handle: ({ pool, config }, { caller }) => getProfile(pool, config, caller),
  }),
];
