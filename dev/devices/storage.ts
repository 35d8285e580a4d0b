import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { KeyValueStorage, SecureStorage } from "@/services/device/key-value-storage";
import { useSimulator } from "../simulator";

// localStorage holds only 5 MB.
const objectStore = createStore("candlewalk-records", "values");

export function assertStorageHasSpace(): void {
  if (useSimulator.getState().isStorageFull) {
    throw new DOMException("Simulated full storage", "QuotaExceededError");
  }
}

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(objectStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], objectStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  async multiSet(entries) {
    assertStorageHasSpace();
    await setMany(entries, objectStore);
  },
  multiRemove: (removedKeys) => delMany([...removedKeys], objectStore),
};

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
