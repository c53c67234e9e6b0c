import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

export function sendJson(response, body, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendVerified({ attemptId }, response) {
  sendJson(response, { attemptId, result: 'verified', reference: 'REF-1' });
}

/**
 * Starts a local verification service, which stops after the test `t`. It records `requests`, and
 * answers with its replaceable `respond(body, response)`.
 * @param options.tls `{ cert, key }`. Without it the stub serves plain HTTP.
 */
export async function startKycServiceStub(t, { tls, respond = sendVerified } = {}) {
  const stub = { requests: [], respond };
  async function handleRequest(request, response) {
    const body = await json(request);
    stub.requests.push({ path: request.url, headers: request.headers, body });
    stub.respond(body, response);
  }
  const server = tls ? https.createServer(tls, handleRequest) : http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  stub.url = `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}/verifications`;
  return stub;
}
