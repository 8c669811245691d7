import type { SecureStorage } from '@/platform/secureStorage';

const SECURE_KEY_PREFIX = 'secure.';

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(SECURE_KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(SECURE_KEY_PREFIX + key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(SECURE_KEY_PREFIX + key)),
};
