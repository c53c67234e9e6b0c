import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { ERROR_CATALOGUE } from '../errors.js';
import { idempotencyHeadersSchema } from './route.js';
import { errorSchema } from './schemas.js';

const ERRORS_BY_ACCESS = {
  public: [],
  session: ['unauthenticated'],
  agent: ['unauthenticated', 'password_change_required'],
  supervisor: ['unauthenticated', 'password_change_required', 'forbidden'],
};

function listErrorCodes(route) {
  const hasInput = route.params || route.query || route.body || route.isIdempotent;
  const codes = [
    ...(hasInput ? ['validation_failed', 'malformed_request'] : []),
    ...(route.body ? ['payload_too_large'] : []),
    ...(route.params ? ['not_found'] : []),
    ...(route.query?.shape.scope ? ['forbidden'] : []),
    ...(route.isIdempotent ? ['idempotency_key_reused'] : []),
    ...ERRORS_BY_ACCESS[route.access],
    ...route.errors,
    'internal_error',
    'service_unavailable',
  ];
  return [...new Set(codes)];
}

function describeResponses(route) {
  const responses = {};
  for (const [status, schema] of Object.entries(route.responses)) {
    responses[status] = {
      description: STATUS_CODES[status],
      ...(schema && { content: { [route.contentType]: { schema } } }),
    };
  }
  for (const code of listErrorCodes(route)) {
    const [status] = ERROR_CATALOGUE[code];
    const otherCodes = responses[status]?.description;
    responses[status] = {
      description: otherCodes ? `${otherCodes}, ${code}` : code,
      content: { 'application/json': { schema: errorSchema } },
    };
  }
  return responses;
}

function describeRoute(route) {
  const { method, path, operationId, summary, description, params, query, body } = route;
  return {
    method,
    path,
    operationId,
    summary,
    description,
    tags: [route.tag],
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      headers: route.isIdempotent ? idempotencyHeadersSchema : undefined,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: describeResponses(route),
  };
}

/** @param routes Results of `defineRoute`. */
export function createOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Swagat API',
      version: '1.0.0',
      description: 'The description of each error response lists its possible codes.',
    },
    servers: [{ url: '/' }],
  });
}
