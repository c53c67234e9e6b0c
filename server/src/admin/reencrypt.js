import { runTransaction } from '../database/sql.js';
import {
  ENCRYPTED_COLUMNS,
  lockCiphertextsOfOtherKeys,
  replaceCiphertexts,
} from '../encryption/queries.js';
import { acquireOperatorLock, auditCommand } from './operator-write.js';

const BATCH_SIZE = 100;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** Returns the ids of the rewritten rows, in order. */
function reencryptBatch({ pool, keyring }, encryptedColumn, { keyId, startId }) {
  return runTransaction(pool, async (client) => {
    await acquireOperatorLock(client);
    const selection = { keyId, startId, limit: BATCH_SIZE };
    const rows = await lockCiphertextsOfOtherKeys(client, encryptedColumn, selection);
    const ids = rows.map(({ id }) => id);
    const ciphertexts = rows.map(({ id, ciphertext }) =>
      keyring.encrypt(keyring.decrypt(ciphertext, id), id),
    );
    await replaceCiphertexts(client, encryptedColumn, ids, ciphertexts);
    return ids;
  });
}

/**
 * Rewrites every value that an older key encrypted. Short transactions let the servers keep
 * running, and an interrupted run can be repeated.
 * @returns `{ keyId, valueCount }`
 */
export async function reencryptValues(context) {
  const keyId = context.config.encryptionKeys[0].id;
  await auditCommand(context, { action: 'keys.reencrypt', resource: 'keys', details: { keyId } });

  let valueCount = 0;
  for (const encryptedColumn of ENCRYPTED_COLUMNS) {
    let startId = LOWEST_ID;
    while (startId) {
      const ids = await reencryptBatch(context, encryptedColumn, { keyId, startId });
      startId = ids.at(-1);
      valueCount += ids.length;
      context.reportProgress('Re-encrypting values', valueCount);
    }
  }
  return { keyId, valueCount };
}
