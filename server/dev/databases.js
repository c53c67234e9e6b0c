import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../src/database/pool.js';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/swagat_dev';
const UNDEFINED_DATABASE_SQL_STATE = '3D000';

export function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function runStatement(databaseUrl, statement) {
  const pool = createPool({ databaseUrl, logger: console });
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

function runOnMaintenanceDatabase(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** The encoding is explicit, because a cluster initialized without a locale defaults to SQL_ASCII. */
function createDatabase(serverUrl, name) {
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
  return runOnMaintenanceDatabase(serverUrl, statement);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_SQL_STATE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await createDatabase(databaseUrl, name);
  }
}

/** Creates an empty database on the server of `serverUrl`. Returns `{ databaseUrl, drop }`. */
export async function createTemporaryDatabase(serverUrl = DATABASE_URL) {
  const name = `swagat_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name);
  return {
    databaseUrl: replaceDatabaseName(serverUrl, name),
    drop: () => runOnMaintenanceDatabase(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
