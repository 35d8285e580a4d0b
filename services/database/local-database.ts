import { chunk, Mutex, omit, sumBy } from "es-toolkit";
import { z } from "zod";
import {
  createEditTimestamp,
  isNewerVersion,
  type Photo,
  type RecordBatch,
  recordSchemas,
  type SyncedRecord,
  TABLE_NAMES,
  type TableName,
  type Transaction,
  type UploadState,
} from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import type { KeyValueStorage } from "@/services/device/key-value-storage";
import { createRecordStore, type RecordStore } from "@/store/record-store";
import { throwIfAborted } from "@/utils/abort";
import { yieldToEventLoop } from "@/utils/event-loop";
import { runExclusively } from "@/utils/mutex";
import type { BucketEntry } from "./bucket-format";
import { type EntriesByTable, openBucketStorage } from "./bucket-storage";
import { createDocumentStore, type DocumentStore } from "./document-store";
import { throwStorageError } from "./storage-error";

const SYNC_STATE_DOCUMENT = "sync-state";
const VALIDATION_CHUNK_SIZE = 2000;

const syncStateSchema = z.object({
  cursor: z.number(),
  /** The server's clock minus this device's clock. */
  clockOffsetMs: z.number(),
});
type SyncState = z.output<typeof syncStateSchema>;

interface CommitOptions {
  /** An abort before the write starts rejects the commit and saves nothing. A later abort has no effect. */
  signal?: AbortSignal;
  /** Receives the share of the saved drafts that are validated, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Stamps new records with the epoch, so they lose to any edit that another device made under the same id. */
  isBaseline?: boolean;
}

/** One account's records on this device. Each write resolves after it is persisted and visible in `records`. */
export interface LocalDatabase {
  readonly records: RecordStore;
  readonly documents: DocumentStore;
  /** True when opening found a corrupt bucket. The sync cursor was reset, so the server resends what it holds. */
  readonly wasRepaired: boolean;
  /** Validates and stamps a user edit. Saving a deleted record restores it. */
  commit(transaction: Transaction, options?: CommitOptions): Promise<void>;
  /** True when a tombstone is stored for `id`. */
  isDeleted(tableName: TableName, id: string): boolean;
  /** Does not restamp the photo. */
  setUploadState(photoId: string, uploadState: UploadState): Promise<void>;
  countUnsynced(): number;
  /** Queues every record and tombstone to be sent again, without restamping it. */
  markAllUnsynced(): Promise<void>;
  /** Yields each record that the server has not acknowledged, tombstones included, in its wire format. */
  iterateUnsynced(): Iterable<[TableName, SyncedRecord]>;
  /**
   * Applies versions that the server holds: records it sent, and records it acknowledged. A newer version replaces the
   * local one, an equal version marks it as synced, and an older version is ignored.
   */
  applyServerVersions(batch: RecordBatch): Promise<void>;
  getSyncState(): SyncState;
  setSyncState(syncState: SyncState): Promise<void>;
  /** Waits for the queued writes of records, and rejects later ones. */
  close(): Promise<void>;
}

interface LocalDatabaseOptions {
  storage: KeyValueStorage;
  keyPrefix: string;
  getNowMs?: () => number;
}

function mapTables<T>(getValue: (tableName: TableName) => T): Record<TableName, T> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getValue(name)])) as Record<TableName, T>;
}

export async function openLocalDatabase({
  storage,
  keyPrefix,
  getNowMs = Date.now,
}: LocalDatabaseOptions): Promise<LocalDatabase> {
  const records = createRecordStore();
  const documents = createDocumentStore(storage, keyPrefix);
  const unsyncedRecords = mapTables(() => new Map<string, SyncedRecord>());
  const writeMutex = new Mutex();
  let syncState = (await documents.read(SYNC_STATE_DOCUMENT, syncStateSchema)) ?? { cursor: 0, clockOffsetMs: 0 };
  let wasRepaired = false;
  let isClosed = false;

  const buckets = await openBucketStorage(storage, keyPrefix, async () => {
    wasRepaired = true;
    await setSyncState({ ...syncState, cursor: 0 });
  });

  async function setSyncState(nextState: SyncState): Promise<void> {
    await documents.write(SYNC_STATE_DOCUMENT, nextState);
    syncState = nextState;
  }

  function publishEntries(entriesByTable: EntriesByTable): void {
    for (const name of TABLE_NAMES) {
      for (const [record, isSynced] of entriesByTable[name] ?? []) {
        if (isSynced) {
          unsyncedRecords[name].delete(record.id);
        } else {
          unsyncedRecords[name].set(record.id, record);
        }
      }
    }
    records.applyBatch(mapTables((name) => entriesByTable[name]?.map((entry) => entry[0])) as RecordBatch);
  }

  async function writeExclusively(getEntries: () => EntriesByTable | Promise<EntriesByTable>): Promise<void> {
    await runExclusively(writeMutex, async () => {
      // A write stores whole buckets, so after a sign-out it would put removed records back on the device.
      if (isClosed) {
        throw new UserFacingError("This account is no longer open on this phone.");
      }
      const entriesByTable = await getEntries();
      await buckets.writeEntries(entriesByTable).catch(throwStorageError);
      publishEntries(entriesByTable);
    });
  }

  function keepUploadState(tableName: TableName, record: SyncedRecord): SyncedRecord | Photo {
    const uploadState = tableName === "photos" && buckets.getEntry("photos", record.id)?.[0].uploadState;
    return uploadState ? { ...record, uploadState } : record;
  }

  async function createEditEntries(
    tableName: TableName,
    transaction: Transaction,
    isBaseline: boolean,
    onChunkValidated: (draftCount: number) => void,
  ): Promise<BucketEntry[]> {
    const nowMs = getNowMs() + syncState.clockOffsetMs;
    const creationTimestamp = createEditTimestamp(isBaseline ? 0 : nowMs, undefined);
    const entries: BucketEntry<SyncedRecord | Photo>[] = [];
    for (const drafts of chunk<{ id: string }>(transaction.save?.[tableName] ?? [], VALIDATION_CHUNK_SIZE)) {
      if (entries.length > 0) {
        await yieldToEventLoop();
      }
      for (const draft of drafts) {
        const stored = buckets.getEntry(tableName, draft.id)?.[0];
        const updatedAt = stored ? createEditTimestamp(nowMs, stored) : creationTimestamp;
        const record = recordSchemas[tableName].parse({ ...draft, updatedAt, deletedAt: undefined });
        const isNewPhoto = tableName === "photos" && !stored;
        entries.push([isNewPhoto ? { ...record, uploadState: "pending" } : keepUploadState(tableName, record), false]);
      }
      onChunkValidated(drafts.length);
    }
    for (const id of transaction.delete?.[tableName] ?? []) {
      const stored = buckets.getEntry(tableName, id)?.[0];
      if (stored && !stored.deletedAt) {
        const updatedAt = createEditTimestamp(nowMs, stored);
        entries.push([{ ...stored, updatedAt, deletedAt: updatedAt }, false]);
      }
    }
    return entries;
  }

  async function createCommitEntries(
    transaction: Transaction,
    { signal, onProgress, isBaseline = false }: CommitOptions,
  ): Promise<EntriesByTable> {
    const totalCount = sumBy(TABLE_NAMES, (name) => transaction.save?.[name]?.length ?? 0);
    const entriesByTable: EntriesByTable = {};
    let validatedCount = 0;
    for (const name of TABLE_NAMES) {
      entriesByTable[name] = await createEditEntries(name, transaction, isBaseline, (draftCount) => {
        validatedCount += draftCount;
        onProgress?.(validatedCount / totalCount);
        throwIfAborted(signal);
      });
    }
    throwIfAborted(signal);
    return entriesByTable;
  }

  function createServerEntries(tableName: TableName, serverRecords: readonly SyncedRecord[]): BucketEntry[] {
    return serverRecords
      .filter((record) => {
        const [stored, isSynced] = buckets.getEntry(tableName, record.id) ?? [];
        return stored && !isSynced ? !isNewerVersion(stored, record) : isNewerVersion(record, stored);
      })
      .map((record) => [keepUploadState(tableName, record), true]);
  }

  publishEntries(mapTables(buckets.listEntries));

  return {
    records,
    documents,
    wasRepaired,
    commit: (transaction, options = {}) => writeExclusively(() => createCommitEntries(transaction, options)),
    isDeleted: (tableName, id) => buckets.getEntry(tableName, id)?.[0].deletedAt !== undefined,
    setUploadState: (photoId, uploadState) =>
      writeExclusively(() => {
        const [photo, isSynced = false] = buckets.getEntry("photos", photoId) ?? [];
        const photos: BucketEntry<Photo>[] = photo ? [[{ ...photo, uploadState }, isSynced]] : [];
        return { photos };
      }),
    countUnsynced: () => sumBy(TABLE_NAMES, (name) => unsyncedRecords[name].size),
    markAllUnsynced: () =>
      writeExclusively(() =>
        mapTables((name) => buckets.listEntries(name).map(([record]): BucketEntry => [record, false])),
      ),
    *iterateUnsynced() {
      for (const name of TABLE_NAMES) {
        for (const record of unsyncedRecords[name].values()) {
          yield [name, name === "photos" ? omit(record as Photo, ["uploadState"]) : record];
        }
      }
    },
    applyServerVersions: (batch) =>
      writeExclusively(() => mapTables((name) => createServerEntries(name, batch[name] ?? []))),
    getSyncState: () => syncState,
    setSyncState,
    close: () =>
      runExclusively(writeMutex, async () => {
        isClosed = true;
      }),
  };
}
