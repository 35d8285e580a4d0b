import type { KeyValueStorage, StorageEntry } from "@/services/device/key-value-storage";

export interface Journal {
  /** Completes a committed write, or discards an uncommitted one. Call it before the first read. */
  recover(): Promise<void>;
  /** Persists all of `entries` or none, even if the process is killed. Calls must not overlap. */
  writeAtomically(entries: StorageEntry[]): Promise<void>;
}

/**
 * A write-ahead journal for the keys under `keyPrefix`. Each value is staged under its own key because Android cannot
 * read back a value over 2 MB. Writing the commit marker is the commit point.
 */
export function createJournal(storage: KeyValueStorage, keyPrefix: string): Journal {
  const commitKey = `${keyPrefix}journal-commit`;
  const stagingPrefix = `${keyPrefix}journal/`;
  let needsRecovery = true;

  async function applyCommitted(entries: StorageEntry[]): Promise<void> {
    await storage.multiSet(entries);
    await storage.multiRemove([commitKey]);
    await storage.multiRemove(entries.map(([key]) => stagingPrefix + key));
    needsRecovery = false;
  }

  async function recover(): Promise<void> {
    const keys = await storage.getAllKeys();
    const stagedKeys = keys.filter((key) => key.startsWith(stagingPrefix));
    if (keys.includes(commitKey)) {
      const staged = await storage.multiGet(stagedKeys);
      await applyCommitted(staged.map(([key, value]) => [key.slice(stagingPrefix.length), value ?? ""]));
    } else if (stagedKeys.length > 0) {
      await storage.multiRemove(stagedKeys);
    }
    needsRecovery = false;
  }

  async function writeAtomically(entries: StorageEntry[]): Promise<void> {
    if (needsRecovery) {
      await recover();
    }
    if (entries.length === 1) {
      await storage.multiSet(entries);
      return;
    }
    needsRecovery = true;
    await storage.multiSet(entries.map(([key, value]) => [stagingPrefix + key, value]));
    await storage.multiSet([[commitKey, "1"]]);
    try {
      await applyCommitted(entries);
    } catch {
      // The write is already durable. `needsRecovery` stays set, so the next write or start-up completes it.
    }
  }

  return { recover, writeAtomically };
}
