import type { SyncedRecord } from "@/domain/records";

/**
 * A read-only view of the records that are not deleted. The view's identity changes on every write, so it is a valid
 * memoization key, while the underlying maps are updated in place to keep a write independent of the table's size.
 */
export interface RecordTable<T> {
  readonly size: number;
  get(id: string | undefined): T | undefined;
  list(): readonly T[];
  /** Returns the records that have a foreign key equal to `id`. */
  listReferencing(id: string): readonly T[];
  /** Builds the foreign key index now instead of on first use. */
  buildIndex(): void;
}

export interface WritableRecordTable<T> {
  /** Inserts or replaces `record`, or removes it when it has `deletedAt`. */
  apply(record: T): void;
  createView(): RecordTable<T>;
}

export function createRecordTable<T extends SyncedRecord>(
  getForeignKeys: (record: T) => readonly (string | undefined)[] = () => [],
): WritableRecordTable<T> {
  const recordsById = new Map<string, T>();
  const recordsByForeignKey = new Map<string | undefined, Set<T>>();
  // The index is built on first use, which keeps it out of start-up.
  let isIndexed = false;

  function indexRecord(record: T): void {
    for (const key of getForeignKeys(record)) {
      if (key) {
        recordsByForeignKey.set(key, (recordsByForeignKey.get(key) ?? new Set<T>()).add(record));
      }
    }
  }

  function buildIndex(): void {
    if (!isIndexed) {
      recordsById.forEach(indexRecord);
      isIndexed = true;
    }
  }

  function listReferencing(id: string): readonly T[] {
    buildIndex();
    return Array.from(recordsByForeignKey.get(id) ?? []);
  }

  function apply(record: T): void {
    const previous = isIndexed ? recordsById.get(record.id) : undefined;
    if (previous) {
      getForeignKeys(previous).forEach((key) => recordsByForeignKey.get(key)?.delete(previous));
    }
    if (record.deletedAt) {
      recordsById.delete(record.id);
      return;
    }
    recordsById.set(record.id, record);
    if (isIndexed) {
      indexRecord(record);
    }
  }

  function createView(): RecordTable<T> {
    let cachedList: readonly T[] | undefined;
    return {
      size: recordsById.size,
      get: (id) => (id === undefined ? undefined : recordsById.get(id)),
      list: () => (cachedList ??= Array.from(recordsById.values())),
      listReferencing: (id) => listReferencing(id),
      buildIndex,
    };
  }

  return { apply, createView };
}
