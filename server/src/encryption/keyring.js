import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;
const KEY_ID_SEPARATOR = ':';

export const KEY_BYTE_LENGTH = 32;
export const KEY_ID_PATTERN = /^[A-Za-z0-9_-]{1,32}$/;

function deriveKeys({ id, key }) {
  if (!KEY_ID_PATTERN.test(id) || key.length !== KEY_BYTE_LENGTH) {
    throw new Error(`A key needs an id matching ${KEY_ID_PATTERN} and ${KEY_BYTE_LENGTH} bytes`);
  }
  const deriveKey = (purpose) => Buffer.from(hkdfSync('sha256', key, '', purpose, KEY_BYTE_LENGTH));
  return { cipherKey: deriveKey('field-encryption'), digestKey: deriveKey('request-digest') };
}

/**
 * Every output starts with `<key id>:`, so older keys still read what they wrote.
 * @param {{ id: string, key: Buffer }[]} encryptionKeys The first one is used for new values.
 */
export function createKeyring(encryptionKeys) {
  const keysById = new Map(encryptionKeys.map((entry) => [entry.id, deriveKeys(entry)]));
  const activeKeyId = encryptionKeys[0].id;

  function getKeys(keyId) {
    if (!keysById.has(keyId)) throw new Error(`Encryption key "${keyId}" is not configured`);
    return keysById.get(keyId);
  }

  /**
   * Returns the bytes `<key id>:<iv><tag><ciphertext>`.
   * @param {string} recordId Authenticated data: the value cannot be moved to another record.
   */
  function encrypt(plaintext, recordId) {
    const iv = randomBytes(IV_BYTE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, getKeys(activeKeyId).cipherKey, iv);
    cipher.setAAD(Buffer.from(recordId));
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    const prefix = Buffer.from(activeKeyId + KEY_ID_SEPARATOR);
    return Buffer.concat([prefix, iv, cipher.getAuthTag(), ciphertext]);
  }

  /** Returns a Buffer. Throws if `encrypted` was altered or belongs to another `recordId`. */
  function decrypt(encrypted, recordId) {
    const ivStart = encrypted.indexOf(KEY_ID_SEPARATOR) + 1;
    const tagStart = ivStart + IV_BYTE_LENGTH;
    const ciphertextStart = tagStart + TAG_BYTE_LENGTH;
    const { cipherKey } = getKeys(encrypted.toString('utf8', 0, ivStart - 1));
    const decipher = createDecipheriv(ALGORITHM, cipherKey, encrypted.subarray(ivStart, tagStart), {
      authTagLength: TAG_BYTE_LENGTH,
    });
    decipher.setAAD(Buffer.from(recordId));
    decipher.setAuthTag(encrypted.subarray(tagStart, ciphertextStart));
    return Buffer.concat([decipher.update(encrypted.subarray(ciphertextStart)), decipher.final()]);
  }

  function createDigest(text, keyId = activeKeyId) {
    const hmac = createHmac('sha256', getKeys(keyId).digestKey).update(text);
    return keyId + KEY_ID_SEPARATOR + hmac.digest('base64url');
  }

  /** A digest of a retired key cannot be compared, and counts as a match. */
  function matchesDigest(text, digest) {
    const [keyId] = digest.split(KEY_ID_SEPARATOR);
    return !keysById.has(keyId) || createDigest(text, keyId) === digest;
  }

  return { encrypt, decrypt, createDigest, matchesDigest };
}
