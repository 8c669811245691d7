import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from '../secureStorage';

/** The iOS default denies access while the screen is locked, when a sync may still be running. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, OPTIONS),
};
