import { type ApiClient, createApiClient } from "@/services/api/api-client";
import { hasErrorCode } from "@/services/api/api-error";
import { type LocalDatabase, openLocalDatabase } from "@/services/database/local-database";
import { requeueAllRecords } from "@/services/sync/record-sync";
import { type AccountSync, startAccountSync, type SyncStatus } from "@/services/sync/account-sync";
import { showSnackbar } from "@/store/snackbar-store";
import { createAccountStorage } from "./account-storage";
import type { AccountDependencies } from "./dependencies";
import { openSession, type Session } from "./session";

export interface OpenAccount {
  /** Generated on this device and never changed. It prefixes the account's storage keys and photo files. */
  readonly key: string;
  readonly database: LocalDatabase;
  readonly session: Session;
  /** Sends requests as this account. A guest is registered on its first request. */
  readonly api: ApiClient;
  readonly sync: AccountSync;
  /** Aborts the account's requests, waits for its background work to stop, and closes its database. */
  close(): Promise<void>;
}

/** Otherwise the user could go on recording without knowing that nothing syncs. */
function announceEndedSession(status: SyncStatus, previousStatus: SyncStatus): void {
  if (hasErrorCode(status.error, "session_ended") && !hasErrorCode(previousStatus.error, "session_ended")) {
    showSnackbar("This phone was signed out. Sign in again in Settings to keep syncing.");
  }
}

/** Needs no network. */
export async function openAccount(dependencies: AccountDependencies, key: string): Promise<OpenAccount> {
  const { storage, createId, getNowMs } = dependencies;
  const accountStorage = createAccountStorage(dependencies, key);
  const database = await openLocalDatabase({ storage, keyPrefix: accountStorage.keyPrefix, getNowMs });
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const session = await openSession({
    accountStorage,
    publicApi: createApiClient(dependencies, { closeSignal }),
    createId,
    onNewGuest: () => requeueAllRecords(database),
  });
  const api = createApiClient(dependencies, { authorize: session.authorize, closeSignal });
  const sync = startAccountSync({ ...dependencies, accountKey: key, database, api });
  sync.status.subscribe(announceEndedSession);
  return {
    key,
    database,
    session,
    api,
    sync,
    async close() {
      closeController.abort();
      await sync.stop();
      await database.close();
    },
  };
}
