import { text as readText } from 'node:stream/consumers';
import { ApiError } from './errors';
import { ROUTES } from './routes';

export const EVENTS_ROUTE = 'GET /events';
const PUBLIC_ROUTES = ['GET /health', 'POST /auth/login'];
const ROUTES_BEFORE_PASSWORD_CHANGE = ['GET /me', 'POST /auth/logout', 'POST /auth/password'];

/** Returns `{ route, params, query, body, token, idempotencyKey }` for a Node request. */
export async function parseRequest(message) {
  const url = new URL(message.url, 'http://localhost');
  const [, resource, id, ...actions] = url.pathname.split('/');
  const hasId = id !== undefined && resource !== 'auth';
  const routePath = hasId ? ['', resource, '{id}', ...actions].join('/') : url.pathname;
  const bodyText = await readText(message);
  return {
    route: `${message.method} ${routePath}`,
    params: hasId ? { id } : {},
    query: Object.fromEntries(url.searchParams),
    body: bodyText ? JSON.parse(bodyText) : undefined,
    token: message.headers.authorization?.replace('Bearer ', ''),
    idempotencyKey: message.headers['idempotency-key'],
  };
}

export function authenticate(store, { route, token }) {
  if (PUBLIC_ROUTES.includes(route)) return undefined;
  const agent = store.find('agents', store.agentIdByToken.get(token));
  if (!agent) throw new ApiError('unauthenticated');
  if (agent.mustChangePassword && !ROUTES_BEFORE_PASSWORD_CHANGE.includes(route)) {
    throw new ApiError('password_change_required');
  }
  return agent;
}

/** Returns a function that runs a request's handler once for each idempotency key. */
export function createDispatcher(store) {
  const writesByKey = new Map();

  return function dispatch(request) {
    const { route, params, body, idempotencyKey } = request;
    const handler = ROUTES[route];
    if (!handler) throw new Error(`The fake server has no route ${route}`);
    const agent = authenticate(store, request);

    const signature = JSON.stringify([agent?.id, route, params, body]);
    const earlierWrite = writesByKey.get(idempotencyKey);
    if (earlierWrite) {
      if (earlierWrite.signature !== signature) throw new ApiError('idempotency_key_reused');
      return earlierWrite.replay();
    }

    const { status = 200, replay, ...result } = handler({ ...request, store, agent });
    // A copy, because later writes change the stored records in place.
    const response = { status, body: result.body && JSON.parse(JSON.stringify(result.body)) };
    if (idempotencyKey) {
      writesByKey.set(idempotencyKey, { signature, replay: replay ?? (() => response) });
    }
    return response;
  };
}
