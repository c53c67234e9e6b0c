// The development entry: sample data, the fake verifier and plain HTTP.
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logging.js';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.js';
import { DEVELOPMENT_ENCRYPTION_KEYS, startHttpServer } from './http-server.js';
import { hasForeignAgents, insertSampleDataOnce } from './sample-data/index.js';
import { LOGINS } from './sample-data/staff.js';

const port = Number(process.env.PORT || 4000);
const logger = createLogger({ level: process.env.LOG_LEVEL ?? 'warn' });

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

await createDatabaseIfMissing(DATABASE_URL).catch((error) =>
  exitWithMessage(
    `Cannot open the PostgreSQL database (${error.message || error.code}). Start PostgreSQL, or ` +
      'set DATABASE_URL, such as postgres://user:password@localhost:5432/swagat_dev.',
  ),
);

const pool = createPool({ databaseUrl: DATABASE_URL, logger });
if (await hasForeignAgents(pool)) {
  exitWithMessage(
    'The database holds agents that are not sample data. Set DATABASE_URL to another database.',
  );
}
await migrateDatabase({ pool, logger });
const config = { encryptionKeys: DEVELOPMENT_ENCRYPTION_KEYS };
await insertSampleDataOnce(createContext({ pool, logger, config }));

const server = await startHttpServer({ port, pool, logger }).catch((error) => {
  if (error.code !== 'EADDRINUSE') throw error;
  exitWithMessage(`Port ${port} is in use. Set PORT to a free one.`);
});

console.log(`Swagat API: http://localhost:${server.port}\nLogins:`);
for (const [role, { email, password }] of Object.entries(LOGINS)) {
  console.log(`  ${role.padEnd(18)}${email.padEnd(28)}${password}`);
}
