import { once } from 'node:events';
import http from 'node:http';
import { isRefusal } from '../../api/ApiError';
import { createHttpClient } from '../../api/httpClient';
import { registerCleanup } from '../support/cleanup';

/** Returns a client of a local server that answers every request with `handleResponse`. */
async function createClient(handleResponse) {
  const server = http.createServer((request, response) => handleResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return createHttpClient({ apiUrl: `http://127.0.0.1:${server.address().port}` });
}

async function getError(status, body) {
  const client = await createClient((response) => response.writeHead(status).end(body));
  return client.post('/leads', {}).catch((error) => error);
}

test("a refusal carries the server's code and details, and no message text", async () => {
  const details = { code: 'lead_already_linked', existing: { type: 'draft', id: '1' } };

  const error = await getError(409, JSON.stringify({ ...details, message: 'Meera Joshi' }));

  expect(error).toMatchObject({ ...details, status: 409, message: 'lead_already_linked' });
});

test.each([
  [400, 'validation_failed', true],
  [404, 'not_found', true],
  [409, 'version_conflict', true],
  [401, 'unauthenticated', false],
  [403, 'password_change_required', false],
  [429, 'rate_limited', false],
  [500, 'internal_error', false],
])('isRefusal of %i %s is %s', async (status, code, expected) => {
  expect(isRefusal(await getError(status, JSON.stringify({ code })))).toBe(expected);
});

test.each([404, 502])("a proxy's %i page is not a refusal", async (status) => {
  const error = await getError(status, '<h1>Error</h1>');

  expect([error.code, isRefusal(error)]).toEqual(['service_unavailable', false]);
});

test.each(['<h1>Welcome</h1>', '{"id":', ''])(
  'a 200 with the body %j is a failure',
  async (body) => {
    expect(await getError(200, body)).toMatchObject({ code: 'network_error' });
  },
);

test('a dropped connection is a network error without a status', async () => {
  const client = await createClient((response) => response.destroy());

  await expect(client.get('/')).rejects.toMatchObject({ code: 'network_error', status: undefined });
});

test('a request without an answer is a timeout', async () => {
  const client = await createClient(() => {});

  await expect(client.get('/', { timeout: 1 })).rejects.toMatchObject({ code: 'timeout' });
});
