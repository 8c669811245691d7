/** The keychain or keystore. Values must stay under 2 KB. */
export interface SecureStorage {
  /** Resolves with null only when `key` has no value. A failed read rejects. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}
