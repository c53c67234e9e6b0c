import { appState } from '../../device/appState';
import { cipher } from '../../device/cipher';
import { createId } from '../../device/createId';
import { keyValueStore } from '../../device/keyValueStore';
import { createNetwork } from '../../device/network';
import packageJson from '../../package.json';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { createCacheStore } from './storage';

/**
 * Returns the `services` prop of App for a browser: the phone's adapters where their library
 * supports the web (the cipher runs on WebCrypto there), and stand-ins for the rest.
 */
export function createPreviewServices({ apiUrl, crashReporter }) {
  const secrets = createCacheStore('secure-store');
  return {
    secureStore: {
      getItem: secrets.readText,
      setItem: secrets.writeText,
      removeItem: secrets.remove,
    },
    keyValueStore,
    files: createCacheStore('files'),
    cipher,
    createId,
    network: createNetwork({ apiUrl }),
    appState,
    fetchStream: (url, options) => fetch(url, options),
    camera,
    DateTimePicker,
    crashReporter,
    appVersion: packageJson.version,
  };
}
