import express from 'express';
import { z } from 'zod';
import { authenticateRequest } from '../auth/authenticate.js';
import { parseInput } from './parse-input.js';
import { sendJson } from './send-json.js';

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[\x21-\x7e]{1,128}$/)
    .optional()
    .meta({ description: 'Makes a retry safe: a repeated request writes nothing.' }),
});

/**
 * Declares a route once, for both request validation and the OpenAPI file.
 *
 * @param route.method 'get', 'post', 'put', 'patch' or 'delete'.
 * @param route.path In OpenAPI form, such as '/leads/{id}'.
 * @param route.operationId
 * @param route.tag
 * @param route.summary
 * @param route.description Optional.
 * @param route.access 'public'; 'session' (any valid token); 'agent' (the default: a valid token
 *   and no one-time password); or 'supervisor'.
 * @param route.params A zod schema, like `query` and `body`. Each is optional.
 * @param route.bodyLimitBytes
 * @param route.isIdempotent True when the handler passes its request to `executeWrite`.
 * @param route.responses A zod schema, or null for no body, by success status. The lowest status
 *   is the default; the handler selects another one with `response.status()`.
 * @param route.contentType Of the success responses.
 * @param route.errors The codes that the handler throws, beyond those that the options imply.
 * @param route.handle `(context, { caller, params, query, body, idempotency, response })`, which
 *   returns the response body, unless it sends the headers itself.
 */
export function defineRoute(route) {
  return {
    access: 'agent',
    bodyLimitBytes: DEFAULT_BODY_LIMIT_BYTES,
    isIdempotent: false,
    contentType: 'application/json',
    errors: [],
    ...route,
  };
}

/** The idempotency digest needs the body as sent: JSON.stringify overflows on deep nesting. */
function keepBodyBytes(request, response, bytes) {
  request.bodyBytes = bytes;
}

function getIdempotency({ headers, method, path, bodyBytes = '' }) {
  const { 'idempotency-key': key } = parseInput(idempotencyHeadersSchema, headers);
  return key && { key, requestText: `${method} ${path} ${bodyBytes}` };
}

export function mountRoute(app, route, context) {
  const defaultStatus = Math.min(...Object.keys(route.responses));

  async function authenticateCaller(request, response, next) {
    const authorization = request.get('Authorization');
    response.locals.caller = await authenticateRequest(context, authorization, route.access);
    next();
  }

  async function handleRequest(request, response) {
    response.status(defaultStatus);
    const responseBody = await route.handle(context, {
      caller: response.locals.caller,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      idempotency: route.isIdempotent ? getIdempotency(request) : undefined,
      response,
    });
    if (!response.headersSent) sendJson(request, response, responseBody);
  }

  // Authentication comes first, so that an anonymous caller cannot make the server parse a body.
  const handlers = [
    route.access !== 'public' && authenticateCaller,
    route.body && express.json({ limit: route.bodyLimitBytes, verify: keepBodyBytes }),
    handleRequest,
  ];
  app[route.method](route.path.replace(/\{(\w+)\}/g, ':$1'), handlers.filter(Boolean));
}
