import supertest from 'supertest';
import { assertMatchesOpenApi } from './openapi-contract.js';

/**
 * Returns a client whose methods resolve to `{ status, body, headers }`, whatever the status, after
 * checking the response against openapi.yaml. A write's options are `{ key }`: its Idempotency-Key.
 * @param options.ca The certificate to trust for an https `url`.
 * @param options.headers Sent with every request.
 */
export function createApiClient(url, token, { ca, headers = {} } = {}) {
  async function send(method, path, { query = {}, body, key } = {}) {
    const request = supertest(url)[method](path).query(query).set(headers).ca(ca);
    if (token) request.set('Authorization', `Bearer ${token}`);
    if (key) request.set('Idempotency-Key', key);
    const response = await request.send(body);
    assertMatchesOpenApi(method, path, response);
    return { status: response.status, body: response.body, headers: response.headers };
  }

  return {
    send,
    get: (path, query) => send('get', path, { query }),
    post: (path, body, options) => send('post', path, { body, ...options }),
    put: (path, body, options) => send('put', path, { body, ...options }),
    patch: (path, body, options) => send('patch', path, { body, ...options }),
    delete: (path, options) => send('delete', path, options),
  };
}
