// The production entry: `npm start`.
import { createPool, forceGenericPlans, isDatabaseUnavailableError } from './database/pool.js';
import { createKycServiceClient } from './kyc/service-client.js';
import { createLogger } from './logging.js';
import { exitWithError } from './operator-error.js';
import { assertDatabaseReady } from './production/database-checks.js';
import { startListener } from './production/listener.js';
import { readServerSettings } from './production/settings.js';
import { startRuntime } from './runtime.js';

/** Longer than the longest request, which waits for the verification service. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

function handleUncaughtErrors(logger) {
  // graphile-worker does not await its record of a job's end, which fails while PostgreSQL is down.
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailableError(error)) throw error;
    logger.warn({ err: error }, 'background query failed');
  });
  // Node's own report would print every property of the error, which can hold row values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
}

async function startServer() {
  const settings = readServerSettings(process.env);
  const { databaseUrl, poolSize, config } = settings;
  const logger = createLogger({ level: settings.logLevel });
  handleUncaughtErrors(logger);

  const pool = createPool({ databaseUrl, logger, max: poolSize, onConnect: forceGenericPlans });
  await assertDatabaseReady(pool, config);
  const kycVerifier = createKycServiceClient(settings.kycService);
  const runtime = await startRuntime({ pool, logger, config, kycVerifier });
  const listener = await startListener(runtime.app, settings);

  let isStopping = false;
  async function stopServer(signal) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'stopping');
    setTimeout(() => {
      logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all([listener.close(), runtime.stop()]);
    await pool.end();
    logger.info('stopped');
  }
  process.on('SIGTERM', stopServer).on('SIGINT', stopServer);
  logger.info({ port: listener.port, isTls: Boolean(settings.tls) }, 'listening');
}

await startServer().catch(exitWithError);
