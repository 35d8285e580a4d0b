export type StorageEntry = [key: string, value: string];

/** The subset of AsyncStorage that the app uses. A write of one key is atomic; a write of several is not. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiSet(entries: StorageEntry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain. `getItem` rejects while the phone is locked, which means "retry later", never "signed out". */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
