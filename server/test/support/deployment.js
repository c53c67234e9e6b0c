// Runs the production entry points as child processes, configured only by their environment.
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createFactories } from '../../dev/factories/index.js';
import { SAMPLE_PRODUCTS } from '../../dev/products.js';
import { createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logging.js';
import { readAdminSettings } from '../../src/production/settings.js';
import { createApiClient } from './api-client.js';
import { createCertificate } from './certificate.js';
import { waitUntil } from './index.js';
import { startKycServiceStub } from './kyc-service-stub.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const certificate = await createCertificate();

export function generateKeySetting(id) {
  return `${id}:${randomBytes(32).toString('base64')}`;
}

async function startServerProcess(env, children, command = [process.execPath, 'src/index.js']) {
  const child = spawn(command[0], command.slice(1), { cwd: SERVER_DIRECTORY, env });
  children.push(child);
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const port = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${output}`);
    return /"port":(\d+).*"listening"/.exec(output)?.[1];
  });
  const url = `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
  return {
    url,
    port,
    getOutput: () => output,
    createClient: (agent, headers) =>
      createApiClient(url, agent?.token, { ca: certificate.cert, headers }),
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}

/**
 * Prepares the settings, a certificate and a verification stub for an empty database. Everything is
 * removed after the test `t`. `startServer` and `runScript` take overrides of the environment.
 * @param options.databaseUrl The default is a new temporary database.
 */
export async function createDeployment(t, options = {}) {
  const database = options.databaseUrl ? options : await createTemporaryDatabase();
  const kycService = await startKycServiceStub(t, { tls: certificate });
  const environment = {
    ...process.env,
    DATABASE_URL: database.databaseUrl,
    ENCRYPTION_KEYS: generateKeySetting('first'),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'trace',
    TLS_CERT_FILE: certificate.certPath,
    TLS_KEY_FILE: certificate.keyPath,
    KYC_SERVICE_URL: kycService.url,
    KYC_SERVICE_TOKEN: randomBytes(16).toString('hex'),
    NODE_EXTRA_CA_CERTS: certificate.certPath,
  };
  const logger = createLogger({ level: 'silent' });
  const pool = createPool({ databaseUrl: database.databaseUrl, logger });
  const context = createContext({ pool, logger, config: readAdminSettings(environment).config });
  const factories = createFactories({ ...context, database: pool });

  const children = [];
  t.after(async () => {
    for (const child of children) child.kill('SIGKILL');
    await pool.end();
    await database.drop?.();
  });

  return {
    environment,
    pool,
    factories,
    kycService,
    certificate,
    startServer: (overrides, command) =>
      startServerProcess({ ...environment, ...overrides }, children, command),
    /** Runs an npm script of the server, and resolves to `{ stdout, stderr }`. */
    runScript: ([name, ...scriptArguments], overrides) =>
      promisify(execFile)('npm', ['run', name, '--', ...scriptArguments], {
        cwd: SERVER_DIRECTORY,
        env: { ...environment, ...overrides },
      }),
    async migrateAndAddProducts() {
      await migrateDatabase({ pool, logger });
      for (const product of SAMPLE_PRODUCTS) await factories.createProduct(product);
    },
  };
}

/** As `createDeployment`, with a migrated database that has products and one `agent`. */
export async function createSeededDeployment(t, options) {
  const deployment = await createDeployment(t, options);
  await deployment.migrateAndAddProducts();
  return { ...deployment, agent: await deployment.factories.createAgent() };
}
