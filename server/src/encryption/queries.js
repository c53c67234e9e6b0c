import { queryRows, raw, sql } from '../database/sql.js';

/** Every column that holds the output of `keyring.encrypt`, with its row's id as `recordId`. */
export const ENCRYPTED_COLUMNS = [
  { table: 'drafts', column: 'id_number_encrypted' },
  { table: 'accounts', column: 'id_number_encrypted' },
  { table: 'kyc_attempts', column: 'photo_encrypted' },
];

// A key id has at most 32 characters, so the separator is within the first 33 bytes.
function selectKeyId(column) {
  return raw(`split_part(encode(substr(${column}, 1, 33), 'escape'), ':', 1)`);
}

/** Returns one `{ keyId, id, ciphertext }` for each key that each column uses. */
export async function listSampleCiphertexts(database) {
  const samples = [];
  for (const { table, column } of ENCRYPTED_COLUMNS) {
    const rows = await queryRows(
      database,
      sql`SELECT ${selectKeyId(column)} AS "keyId", id, ${raw(column)} AS ciphertext
          FROM ${raw(table)} WHERE id IN (
            SELECT min(id::text COLLATE "C")::uuid FROM ${raw(table)}
            WHERE ${raw(column)} IS NOT NULL GROUP BY ${selectKeyId(column)}
          )`,
    );
    samples.push(...rows);
  }
  return samples;
}

/** Locks and returns the next `{ id, ciphertext }` rows, by id, whose key is not `keyId`. */
export function lockCiphertextsOfOtherKeys(client, { table, column }, { keyId, startId, limit }) {
  return queryRows(
    client,
    sql`SELECT id, ${raw(column)} AS ciphertext FROM ${raw(table)}
        WHERE id >= ${startId} AND ${selectKeyId(column)} <> ${keyId}
        ORDER BY id LIMIT ${limit} FOR NO KEY UPDATE`,
  );
}

/** The plaintexts are unchanged, so the records keep their versions. */
export async function replaceCiphertexts(client, { table, column }, ids, ciphertexts) {
  await queryRows(
    client,
    sql`UPDATE ${raw(table)} SET ${raw(column)} = replacements.ciphertext
        FROM unnest(${ids}::uuid[], ${ciphertexts}::bytea[]) AS replacements (id, ciphertext)
        WHERE ${raw(table)}.id = replacements.id`,
  );
}
