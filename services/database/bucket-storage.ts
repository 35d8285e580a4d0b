import { type RecordTypes, TABLE_NAMES, type TableName } from "@/domain/records";
import type { KeyValueStorage, StorageEntry } from "@/services/device/key-value-storage";
import { type BucketEntry, parseBucket, salvageEntries, serializeBuckets } from "./bucket-format";
import { createJournal } from "./journal";

export type EntriesByTable = { [Name in TableName]?: BucketEntry[] };

interface Bucket {
  key: string;
  entries: BucketEntry[];
}

interface TableBuckets {
  entriesByKey: Map<string, BucketEntry[]>;
  keysByRecordId: Map<string, string>;
  /** New records are appended to the bucket with this number. */
  lastBucketNumber: number;
}

export interface BucketStorage {
  getEntry<Name extends TableName>(tableName: Name, id: string): BucketEntry<RecordTypes[Name]> | undefined;
  listEntries<Name extends TableName>(tableName: Name): BucketEntry<RecordTypes[Name]>[];
  /** Atomic, and leaves memory unchanged on failure. Calls must not overlap. */
  writeEntries(entriesByTable: EntriesByTable): Promise<void>;
}

/**
 * Stores each table as a sequence of buckets, so that a write costs one bucket regardless of the table's size.
 * `onCorruption` is awaited before a corrupt bucket is replaced by its salvaged entries.
 */
export async function openBucketStorage(
  storage: KeyValueStorage,
  keyPrefix: string,
  onCorruption: () => Promise<void>,
): Promise<BucketStorage> {
  const journal = createJournal(storage, keyPrefix);
  const tables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, { entriesByKey: new Map(), keysByRecordId: new Map(), lastBucketNumber: 0 }]),
  ) as Record<TableName, TableBuckets>;

  function getTablePrefix(tableName: TableName): string {
    return `${keyPrefix}records/${tableName}/`;
  }

  function indexBucket(tableName: TableName, { key, entries }: Bucket): void {
    const table = tables[tableName];
    table.entriesByKey.set(key, entries);
    entries.forEach((entry) => table.keysByRecordId.set(entry[0].id, key));
    table.lastBucketNumber = Math.max(table.lastBucketNumber, Number(key.slice(getTablePrefix(tableName).length)));
  }

  async function repairBucket(tableName: TableName, key: string, corruptValue: string): Promise<void> {
    await onCorruption();
    await storage.multiSet([[`${keyPrefix}corrupt/${Date.now()}/${key}`, corruptValue]]);
    const entries = salvageEntries(tableName, corruptValue);
    indexBucket(tableName, { key, entries });
    await (entries.length > 0 ? writeEntries({ [tableName]: entries }) : storage.multiRemove([key]));
  }

  async function loadTable(tableName: TableName, allKeys: readonly string[]): Promise<void> {
    const keys = allKeys.filter((key) => key.startsWith(getTablePrefix(tableName)));
    const corruptBuckets: StorageEntry[] = [];
    for (const [key, value] of keys.length > 0 ? await storage.multiGet(keys) : []) {
      const entries = parseBucket(value ?? "");
      if (entries) {
        indexBucket(tableName, { key, entries });
      } else {
        corruptBuckets.push([key, value ?? ""]);
        indexBucket(tableName, { key, entries: [] });
      }
    }
    // A repair can allocate a bucket number, so it runs after every existing number is indexed.
    for (const [key, value] of corruptBuckets) {
      await repairBucket(tableName, key, value);
    }
  }

  function planBuckets(tableName: TableName, entries: BucketEntry[]): (Bucket & { value: string })[] {
    const table = tables[tableName];
    const tablePrefix = getTablePrefix(tableName);
    const lastKey = tablePrefix + table.lastBucketNumber;
    const changedBuckets = new Map<string, Map<string, BucketEntry>>();
    for (const entry of entries) {
      const [{ id }] = entry;
      const key = table.keysByRecordId.get(id) ?? lastKey;
      const entriesById =
        changedBuckets.get(key) ?? new Map(table.entriesByKey.get(key)?.map((stored) => [stored[0].id, stored]));
      changedBuckets.set(key, entriesById.set(id, entry));
    }
    let nextBucketNumber = table.lastBucketNumber + 1;
    return Array.from(changedBuckets).flatMap(([key, entriesById]) =>
      serializeBuckets(Array.from(entriesById.values())).map((bucket, index) => ({
        ...bucket,
        key: index === 0 ? key : tablePrefix + nextBucketNumber++,
      })),
    );
  }

  async function writeEntries(entriesByTable: EntriesByTable): Promise<void> {
    const buckets = TABLE_NAMES.flatMap((tableName) =>
      planBuckets(tableName, entriesByTable[tableName] ?? []).map((bucket) => ({ ...bucket, tableName })),
    );
    if (buckets.length > 0) {
      await journal.writeAtomically(buckets.map(({ key, value }) => [key, value]));
      buckets.forEach((bucket) => indexBucket(bucket.tableName, bucket));
    }
  }

  function getEntry(tableName: TableName, id: string): BucketEntry | undefined {
    const { entriesByKey, keysByRecordId } = tables[tableName];
    const key = keysByRecordId.get(id);
    return key ? entriesByKey.get(key)?.find((entry) => entry[0].id === id) : undefined;
  }

  function listEntries(tableName: TableName): BucketEntry[] {
    return Array.from(tables[tableName].entriesByKey.values()).flat();
  }

  await journal.recover();
  const allKeys = await storage.getAllKeys();
  for (const tableName of TABLE_NAMES) {
    await loadTable(tableName, allKeys);
  }
  return { getEntry, listEntries, writeEntries } as BucketStorage;
}
