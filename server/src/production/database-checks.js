import { listPendingMigrations } from '../database/migrate.js';
import { createKeyring } from '../encryption/keyring.js';
import { listSampleCiphertexts } from '../encryption/queries.js';
import { OperatorError } from '../operator-error.js';

/** @throws An OperatorError unless the database is reachable and can store names in any script. */
export async function assertDatabaseUsable(pool) {
  const { rows } = await pool.query('SHOW server_encoding').catch((error) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  const encoding = rows[0].server_encoding;
  if (encoding !== 'UTF8') {
    throw new OperatorError(
      `The database's encoding is ${encoding}. Create it with --encoding=UTF8 --template=template0.`,
    );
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

/** @throws An OperatorError unless the database is usable, migrated and decryptable. */
export async function assertDatabaseReady(pool, { encryptionKeys }) {
  await assertDatabaseUsable(pool);
  await assertDatabaseMigrated(pool);
  await assertKeysMatchDatabase(pool, encryptionKeys);
}
