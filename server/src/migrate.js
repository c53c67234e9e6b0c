// The migration command: `npm run migrate`.
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logging.js';
import { exitWithError } from './operator-error.js';
import { assertDatabaseUsable } from './production/database-checks.js';
import { readMigrationSettings } from './production/settings.js';

async function runMigrations() {
  const { databaseUrl, logLevel } = readMigrationSettings(process.env);
  const logger = createLogger({ level: logLevel });
  const pool = createPool({ databaseUrl, logger });
  await assertDatabaseUsable(pool);
  const names = await migrateDatabase({ pool, logger });
  await pool.end();
  for (const name of names) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
}

await runMigrations().catch(exitWithError);
