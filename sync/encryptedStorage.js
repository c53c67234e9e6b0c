import { parseStoredData, serializeStoredData } from './storedFormat';
import { SyncError } from './SyncError';

async function loadEncryptionKey({ secureStore, cipher }, agentId) {
  const keyName = `swagat.key.${agentId}`;
  const storedKey = await secureStore.getItem(keyName);
  if (storedKey) return storedKey;
  const key = await cipher.generateKey();
  await secureStore.setItem(keyName, key);
  return key;
}

function createCollection({ backend, prefix, cipher, key }) {
  return {
    async listNames() {
      const names = await backend.listNames();
      return names
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length));
    },
    /** Resolves with null for a missing item, and rejects for an unreadable one. */
    async read(name) {
      const sealedText = await backend.readText(prefix + name);
      return sealedText === null ? null : parseStoredData(await cipher.decrypt(key, sealedText));
    },
    async write(name, data) {
      try {
        await backend.writeText(
          prefix + name,
          await cipher.encrypt(key, serializeStoredData(data)),
        );
      } catch (cause) {
        throw new SyncError('storage_failed', { cause });
      }
    },
    async remove(name) {
      try {
        await backend.remove(prefix + name);
      } catch (cause) {
        throw new SyncError('storage_failed', { cause });
      }
    },
  };
}

/**
 * Opens one agent's three collections, encrypted with that agent's own key. Only commands use the
 * size-limited key-value store, so that photos and the read cache cannot crowd them out.
 */
export async function openEncryptedStorage(services, agentId) {
  const { cipher, files, keyValueStore } = services;
  const key = await loadEncryptionKey(services, agentId);
  const keyValueBackend = {
    listNames: () => keyValueStore.getAllKeys(),
    readText: (name) => keyValueStore.getItem(name),
    writeText: (name, text) => keyValueStore.setItem(name, text),
    remove: (name) => keyValueStore.removeItem(name),
  };
  const openCollection = (backend, name) =>
    createCollection({ backend, prefix: `swagat.${agentId}.${name}.`, cipher, key });
  return {
    commands: openCollection(keyValueBackend, 'command'),
    photos: openCollection(files, 'photo'),
    cache: openCollection(files, 'cache'),
  };
}
