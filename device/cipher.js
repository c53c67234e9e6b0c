import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

const TAG_BYTE_COUNT = 16;
// The 12-byte IV is exactly 16 base64 characters, so the sealed text splits without decoding.
const IV_CHARACTER_COUNT = 16;

/** AES-256-GCM. Keys are base64; sealed text is the base64 of IV, ciphertext and tag. */
export const cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(encodedKey, text) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // A string argument would be read as base64.
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return sealedData.combined('base64');
  },

  /** Rejects when `sealedText` was altered or sealed with another key. */
  async decrypt(encodedKey, sealedText) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // On Android, `fromCombined` refuses a string, while `fromParts` accepts base64.
    const sealedData = AESSealedData.fromParts(
      sealedText.slice(0, IV_CHARACTER_COUNT),
      sealedText.slice(IV_CHARACTER_COUNT),
      TAG_BYTE_COUNT,
    );
    const bytes = await aesDecryptAsync(sealedData, key);
    // Android returns its whole output buffer, whose size is only an upper bound.
    const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, byteCount));
  },
};
