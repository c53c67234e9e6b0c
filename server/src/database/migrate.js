import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { createWorkerLogger } from '../logging.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies the pending migrations, and those of the job queue. Concurrent calls wait for each other.
 * @returns {Promise<string[]>} The names of the applied migrations.
 */
export async function migrateDatabase({ pool, logger }) {
  // Imported here, because a server only lists migrations, and need not hold this in memory.
  const { runner: runSqlMigrations } = await import('node-pg-migrate');
  const client = await pool.connect();
  try {
    const migrations = await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
    await runWorkerMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    return migrations.map(({ name }) => name);
  } finally {
    client.release();
  }
}

/** Returns the names of the migrations that the database lacks. */
export async function listPendingMigrations(pool) {
  const { rows: tables } = await pool.query("SELECT to_regclass('migrations') AS name");
  const { rows } = tables[0].name ? await pool.query('SELECT name FROM migrations') : { rows: [] };
  const appliedNames = new Set(rows.map(({ name }) => name));
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.has(name));
}
