import type { KeyValueStorage } from "@/services/device/key-value-storage";

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** At 0 every mutation rejects, which simulates a killed process or full storage. */
  remainingWriteCount: number;
}

/** For tests and benchmarks. Like AsyncStorage on iOS, it writes key by key and does not roll back. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const storage: MemoryStorage = {
    values,
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) {
        consumeWrite();
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        consumeWrite();
        values.delete(key);
      }
    },
  };

  function consumeWrite(): void {
    if (storage.remainingWriteCount <= 0) {
      throw new Error("remainingWriteCount is 0");
    }
    storage.remainingWriteCount -= 1;
  }

  return storage;
}
