import { cipher } from '../../device/cipher';

// Follows expo-crypto's Android module, which is stricter than the iOS one.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');
  const toBytes = (input) => Buffer.from(input, 'base64');
  const createKey = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

  return {
    AESEncryptionKey: {
      generate: async () => createKey(randomBytes(32)),
      import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
    },
    AESSealedData: {
      fromParts(ivInput, ciphertextInput, tagSize) {
        const [iv, ciphertext] = [toBytes(ivInput), toBytes(ciphertextInput)];
        const combinedSize = iv.length + ciphertext.length;
        return { iv, ciphertext, combinedSize, ivSize: iv.length, tagSize };
      },
    },
    async aesEncryptAsync(plaintext, key) {
      const iv = randomBytes(12);
      const aes = createCipheriv('aes-256-gcm', key.bytes, iv);
      const parts = [iv, aes.update(toBytes(plaintext)), aes.final(), aes.getAuthTag()];
      return { combined: async (encoding) => Buffer.concat(parts).toString(encoding) };
    },
    async aesDecryptAsync({ iv, ciphertext, tagSize }, key) {
      const aes = createDecipheriv('aes-256-gcm', key.bytes, iv);
      aes.setAuthTag(ciphertext.subarray(-tagSize));
      const plaintext = aes.update(ciphertext.subarray(0, -tagSize));
      const unusedBufferBytes = Buffer.alloc(tagSize);
      return new Uint8Array(Buffer.concat([plaintext, aes.final(), unusedBufferBytes]));
    },
  };
});

test.each(['', 'Kavya', '{"fullName":"मीरा जोशी","deposit":"₹500 🙂"}'])(
  'decrypts %j to the same text',
  async (text) => {
    const key = await cipher.generateKey();

    expect(await cipher.decrypt(key, await cipher.encrypt(key, text))).toBe(text);
  },
);

test('rejects altered text', async () => {
  const key = await cipher.generateKey();
  const sealedBytes = Buffer.from(await cipher.encrypt(key, 'Meera Joshi'), 'base64');
  sealedBytes[14] ^= 1;

  await expect(cipher.decrypt(key, sealedBytes.toString('base64'))).rejects.toThrow('authenticate');
});

test('rejects another key', async () => {
  const sealedText = await cipher.encrypt(await cipher.generateKey(), 'Meera Joshi');

  await expect(cipher.decrypt(await cipher.generateKey(), sealedText)).rejects.toThrow(
    'authenticate',
  );
});
