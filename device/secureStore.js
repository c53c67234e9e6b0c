import * as SecureStore from 'expo-secure-store';

// "This device only" keeps keys out of backups. "After first unlock" lets a draft be saved while
// the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain or the Android keystore. Keys match [A-Za-z0-9._-]. */
export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
