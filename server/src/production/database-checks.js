import { listPendingMigrations } from '../database/migrate.js';
import { createKeyring } from '../encryption/keyring.js';
import { listSampleCiphertexts } from '../encryption/queries.js';
import { OperatorError } from '../operator-error.js';

export async function assertDatabaseReachable(pool) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  }
}

async function assertDatabaseMigrated(pool) {
  const names = await listPendingMigrations(pool);
  if (names.length > 0) {
    throw new OperatorError('Run "npm run migrate" first. Pending migrations:', names);
  }
}

/** This also refuses a development database, whose sample data has the development key. */
async function assertKeysMatchDatabase(pool, encryptionKeys) {
  const keyring = createKeyring(encryptionKeys);
  for (const { keyId, id, ciphertext } of await listSampleCiphertexts(pool)) {
    try {
      keyring.decrypt(ciphertext, id);
    } catch {
      throw new OperatorError(
        `ENCRYPTION_KEYS lacks the key "${keyId}" that the database's values were encrypted with`,
      );
    }
  }
}

/** @throws An OperatorError unless the database is reachable, migrated and decryptable. */
export async function assertDatabaseReady(pool, { encryptionKeys }) {
  await assertDatabaseReachable(pool);
  await assertDatabaseMigrated(pool);
  await assertKeysMatchDatabase(pool, encryptionKeys);
}
