import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { startRuntime } from '../src/runtime.js';
import { createFakeKycVerifier } from './fake-kyc-verifier.js';

/** Public knowledge: it protects only sample data and test data. */
export const DEVELOPMENT_ENCRYPTION_KEYS = [{ id: 'development', key: Buffer.alloc(32, 'swagat') }];

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/**
 * Serves the API over plain HTTP, with CORS for the browser preview, the development key and, by
 * default, the fake verifier.
 * @param options `port`, an optional `host`, and the dependencies of `startRuntime`.
 * @returns `{ port, context, stop }`
 */
export async function startHttpServer({ port, host, config, ...dependencies }) {
  const runtime = await startRuntime({
    kycVerifier: createFakeKycVerifier(),
    config: { encryptionKeys: DEVELOPMENT_ENCRYPTION_KEYS, ...config },
    ...dependencies,
  });
  const allowPreview = cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: 'Retry-After' });
  const server = express()
    .disable('x-powered-by')
    .use(allowPreview, runtime.app)
    .listen(port, host);
  await once(server, 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await runtime.stop();
  }

  return { port: server.address().port, context: runtime.context, stop };
}
