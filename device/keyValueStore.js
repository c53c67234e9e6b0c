import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted storage for small values. Android holds 6 MB in all and about 2 MB in one value. */
export const keyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
