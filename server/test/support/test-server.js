import { createTemporaryDatabase } from '../../dev/databases.js';
import { createFactories } from '../../dev/factories/index.js';
import { startHttpServer } from '../../dev/http-server.js';
import { SAMPLE_PRODUCTS } from '../../dev/products.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logging.js';
import { createApiClient } from './api-client.js';

export { createApplicationValues } from '../../dev/factories/index.js';

const HOST = '127.0.0.1';

/**
 * Starts the real server on a free port and a new temporary database, which is migrated and holds
 * SAMPLE_PRODUCTS. It allows cross-origin requests, and by default uses the fake verifier.
 *
 *   const server = await startTestServer({ config: { kycTimeoutMs: 500 } });
 *   const agent = await server.factories.createAgent(); // has email, password and token
 *   const { status, body } = await server.createClient(agent).get('/leads');
 *   await server.stop(); // also drops the database
 *
 * @param options Overrides: `port`, `config`, `clock`, `kycVerifier`, `logger`.
 * @returns `{ url, databaseUrl, pool, context, factories, createClient, restart, stop }`.
 *   `restart()` drops every connection and starts again on the same port and database.
 */
export async function startTestServer({ port = 0, ...options } = {}) {
  const { databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
  const logger = options.logger ?? createLogger({ level: process.env.LOG_LEVEL ?? 'error' });
  const pool = createPool({ databaseUrl, logger });
  await migrateDatabase({ pool, logger });

  const serverOptions = { ...options, host: HOST, pool, logger };
  let httpServer = await startHttpServer({ ...serverOptions, port });
  const url = `http://${HOST}:${httpServer.port}`;

  const factories = createFactories({ ...httpServer.context, database: pool });
  for (const product of SAMPLE_PRODUCTS) await factories.createProduct(product);

  return {
    url,
    databaseUrl,
    pool,
    factories,
    get context() {
      return httpServer.context;
    },
    /** @param agent Anything with a `token`. Without it the client is anonymous. */
    createClient: (agent) => createApiClient(url, agent?.token),
    async restart() {
      await httpServer.stop();
      httpServer = await startHttpServer({ ...serverOptions, port: httpServer.port });
    },
    async stop() {
      await httpServer.stop();
      await pool.end();
      await dropDatabase();
    },
  };
}
