import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { OperatorError } from '../operator-error.js';

const SERVER_OPTIONS = {
  // Longer than the 60 s for which proxies commonly reuse an idle connection.
  keepAliveTimeout: 65_000,
  headersTimeout: 30_000,
  // Allows a photo upload over a slow mobile network.
  requestTimeout: 120_000,
};
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Serves `app` over HTTPS, or without `tls` over HTTP for a trusted proxy.
 * @returns `{ port, close }`. `close()` stops listening and resolves after the last response.
 */
export async function startListener(app, { host, port, tls }) {
  const server = tls
    ? https.createServer({ ...SERVER_OPTIONS, ...tls, minVersion: 'TLSv1.2' }, app)
    : http.createServer(SERVER_OPTIONS, app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on HOST and PORT: ${error.message}`);
  }

  async function close() {
    // server.close() ends only the keep-alive connections that are idle when it is called.
    const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(timer);
  }

  return { port: server.address().port, close };
}
