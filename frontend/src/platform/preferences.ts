/** Unencrypted storage for settings. Farm data and secrets do not belong here. */
export interface Preferences {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
