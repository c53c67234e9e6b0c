import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

/** AES-256-GCM in the format of device/cipher.js. */
export const cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),

  async encrypt(key, text) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const aes = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    return Buffer.concat([iv, aes.update(text), aes.final(), aes.getAuthTag()]).toString('base64');
  },

  async decrypt(key, sealedText) {
    const sealed = Buffer.from(sealedText, 'base64');
    const iv = sealed.subarray(0, IV_BYTE_COUNT);
    const aes = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    aes.setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealed.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([aes.update(ciphertext), aes.final()]).toString();
  },
};

/**
 * Returns the three storage services over `storage`, which holds a Map for each.
 *
 * @param runOperation Runs each operation as `runOperation(operation, { isWrite })`.
 */
export function createStorageServices(storage, runOperation) {
  const read = (operation) => runOperation(operation, { isWrite: false });
  const write = (operation) => runOperation(() => void operation(), { isWrite: true });

  function createStore(map) {
    return {
      getItem: (key) => read(() => map.get(key) ?? null),
      setItem: (key, text) => write(() => map.set(key, text)),
      removeItem: (key) => write(() => map.delete(key)),
      getAllKeys: () => read(() => [...map.keys()]),
    };
  }

  const secrets = createStore(storage.secureStore);
  const files = createStore(storage.files);
  return {
    secureStore: {
      getItem: secrets.getItem,
      removeItem: secrets.removeItem,
      async setItem(key, text) {
        if (!SECURE_STORE_KEY_PATTERN.test(key)) throw new Error(`Invalid key "${key}"`);
        await secrets.setItem(key, text);
      },
    },
    keyValueStore: createStore(storage.keyValueStore),
    files: {
      readText: files.getItem,
      writeText: files.setItem,
      remove: files.removeItem,
      listNames: files.getAllKeys,
    },
  };
}
