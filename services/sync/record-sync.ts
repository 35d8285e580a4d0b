import { type SyncResponse, syncResponseSchema, takePage } from "@/domain/api/sync";
import { type RecordBatch, type SyncedRecord, TABLE_NAMES, type TableName } from "@/domain/records";
import { type ApiClient, TRANSFER_TIMEOUT_MS } from "@/services/api/api-client";
import type { LocalDatabase } from "@/services/database/local-database";

/** A smaller change of the measured offset is network latency, and is not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

type RecordsByTable = Partial<Record<TableName, SyncedRecord[]>>;

interface RecordSyncContext {
  database: LocalDatabase;
  api: Pick<ApiClient, "request">;
  getNowMs(): number;
}

export interface RecordSync {
  /** Exchanges pages until neither side has more. Calls must not overlap. */
  syncRecords(): Promise<void>;
  /** Returns the server's message for each unsynced record that it refused. */
  listRefusalMessages(): string[];
}

/** Marks every record as unsynced, for a guest whose token or server account was lost. */
export async function requeueAllRecords(database: LocalDatabase): Promise<void> {
  if (database.getSyncState().cursor === 0) {
    return;
  }
  await database.markAllUnsynced();
  await database.setSyncState({ ...database.getSyncState(), cursor: 0 });
}

export function createRecordSync(
  { database, api, getNowMs }: RecordSyncContext,
  onPhotosMissing: (photoIds: string[]) => Promise<void>,
): RecordSync {
  /** A refused version stays unsynced, and is sent again only after an edit or a restart. */
  const refusalMessages = new Map<string, string>();

  function getVersionKey(tableName: TableName, { id, updatedAt }: SyncedRecord): string {
    return `${tableName}/${id}/${updatedAt}`;
  }

  function* iterateSendable(): Iterable<[TableName, SyncedRecord]> {
    for (const entry of database.iterateUnsynced()) {
      if (refusalMessages.size === 0 || !refusalMessages.has(getVersionKey(...entry))) {
        yield entry;
      }
    }
  }

  function collectPage(): RecordsByTable {
    const page: RecordsByTable = {};
    for (const [tableName, record] of takePage(iterateSendable(), (entry) => JSON.stringify(entry[1]).length)) {
      (page[tableName] ??= []).push(record);
    }
    return page;
  }

  /** Most polls carry nothing, and an empty write would still notify every subscriber. */
  async function applyVersions(batch: RecordBatch): Promise<void> {
    if (TABLE_NAMES.some((name) => batch[name]?.length)) {
      await database.applyServerVersions(batch);
    }
  }

  async function acknowledgePage(page: RecordsByTable, refusals: SyncResponse["refusals"]): Promise<void> {
    const refusedRecords = new Set<SyncedRecord>();
    for (const { tableName, index, message } of refusals) {
      const record = page[tableName]?.[index];
      if (record) {
        refusedRecords.add(record);
        refusalMessages.set(getVersionKey(tableName, record), message);
      }
    }
    const accepted = TABLE_NAMES.map((name) => [name, page[name]?.filter((record) => !refusedRecords.has(record))]);
    await applyVersions(Object.fromEntries(accepted) as RecordBatch);
  }

  /** The cursor is written last, so a kill at any point only repeats the page. Resolves to `hasMore`. */
  async function exchangePage(page: RecordsByTable): Promise<boolean> {
    const previous = database.getSyncState();
    const response = await api.request("POST", "/sync", syncResponseSchema, {
      body: { cursor: previous.cursor, records: page },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    const clockOffsetMs = Date.parse(response.serverTime) - getNowMs();
    if (response.wasCursorAhead) {
      await database.markAllUnsynced();
    }
    await applyVersions(response.records);
    await onPhotosMissing(response.missingPhotoIds);
    await acknowledgePage(page, response.refusals);
    if (response.cursor !== previous.cursor || Math.abs(clockOffsetMs - previous.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      await database.setSyncState({ cursor: response.cursor, clockOffsetMs });
    }
    return response.hasMore;
  }

  return {
    async syncRecords() {
      let page = collectPage();
      let hasMore = true;
      while (hasMore || Object.keys(page).length > 0) {
        hasMore = await exchangePage(page);
        page = collectPage();
      }
    },
    listRefusalMessages: () =>
      Array.from(database.iterateUnsynced()).flatMap((entry) => refusalMessages.get(getVersionKey(...entry)) ?? []),
  };
}
