import { createStore, type StoreApi } from "zustand/vanilla";
import type { Photo } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import { ConnectionError } from "@/services/api/api-error";
import { createDefectReporter } from "@/services/defect-reporter";
import type { RecordTables } from "@/store/record-store";
import { listPhotoFiles, removeDeletedPhotoFiles } from "./photo-cleanup";
import { createPhotoDownloads, type PhotoDownloads } from "./photo-downloads";
import { createPhotoUploads } from "./photo-uploads";
import { createRecordSync } from "./record-sync";
import { createRetryingTask } from "./retrying-task";
import type { SyncContext } from "./sync-context";

/** Batches a burst of edits, and keeps sync out of the screen transition that follows a save or a start. */
const CHANGE_DELAY_MS = 500;
const FOREGROUND_TIMEOUT_MS = 30_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** True until the first successful sync, when this device had received no record from the server. */
  isFirstSyncPending: boolean;
  /** When the records last synced since the account was opened. */
  syncedAtMs: number | null;
  /** Why the last record sync failed, or `null`. */
  error: unknown;
  refusalMessages: string[];
}

export interface AccountSync {
  readonly status: StoreApi<SyncStatus>;
  readonly downloads: PhotoDownloads;
  /** Starts a sync in the background at once, even during a backoff. */
  requestSync(): void;
  /** Starts a sync in the background, unless one is scheduled or a backoff is running. */
  pollServer(): void;
  /** Syncs the records, then uploads every waiting photo, failed ones included. */
  syncNow(): Promise<void>;
  /** Resolves when the server holds the grave, its people and its photos. Rejects with a `UserFacingError`. */
  ensureGraveOnServer(graveId: string): Promise<void>;
  isEverythingOnServer(): Promise<boolean>;
  stop(): Promise<void>;
}

/** Returns the photos of existing graves whose file this device still has to upload. */
export function listWaitingPhotos({ photos, graves }: Pick<RecordTables, "photos" | "graves">): Photo[] {
  return photos
    .list()
    .filter(({ graveId, uploadState }) => uploadState && uploadState !== "uploaded" && graves.get(graveId));
}

/** Stops waiting sooner than a transfer times out, because the user is watching. `run` continues. */
function waitWithTimeout(run: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new ConnectionError("timeout")), FOREGROUND_TIMEOUT_MS);
    void run.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

/** Records, uploads, downloads and file cleanup are separate tasks, so a slow photo never delays a record. */
export function startAccountSync(context: SyncContext): AccountSync {
  const { database, crashReporter, getNowMs } = context;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isFirstSyncPending: database.getSyncState().cursor === 0,
    syncedAtMs: null,
    error: null,
    refusalMessages: [],
  }));
  const reportDefect = createDefectReporter(crashReporter);
  const uploads = createPhotoUploads(context);
  const downloads = createPhotoDownloads(context);
  const recordSync = createRecordSync(context, uploads.requeuePhotos);
  const getWaitingPhotos = (): Photo[] => listWaitingPhotos(database.records.getState());
  /** Listing the photo directory is slow on a phone, so it is skipped while no relevant record has changed. */
  let mayLackFiles = true;
  let shouldRetryFailedPhotos = true;

  async function uploadFiles(): Promise<void> {
    if (shouldRetryFailedPhotos) {
      shouldRetryFailedPhotos = false;
      await uploads.requeuePhotos(getWaitingPhotos().map(({ id }) => id));
    }
    await uploads.uploadPending();
  }

  async function downloadFiles(): Promise<void> {
    mayLackFiles = false;
    if (!(await downloads.downloadOfflineFiles())) {
      throw new UserFacingError("Some photos have not been uploaded from your other device yet.");
    }
  }

  async function syncRecords(): Promise<void> {
    status.setState({ isSyncing: true });
    try {
      await recordSync.syncRecords();
    } catch (error) {
      status.setState({ isSyncing: false, error });
      throw error;
    }
    status.setState({
      isSyncing: false,
      isFirstSyncPending: false,
      error: null,
      syncedAtMs: getNowMs(),
      refusalMessages: recordSync.listRefusalMessages(),
    });
    void uploadTask.run();
    if (mayLackFiles) {
      void downloadTask.run();
    }
  }

  const recordTask = createRetryingTask(syncRecords, reportDefect);
  const uploadTask = createRetryingTask(uploadFiles, reportDefect);
  const downloadTask = createRetryingTask(downloadFiles, reportDefect);
  const cleanupTask = createRetryingTask(() => removeDeletedPhotoFiles(context), reportDefect);

  const unsubscribe = database.records.subscribeToBatches(({ graves = [], photos = [], trips = [] }) => {
    mayLackFiles ||= graves.length + photos.length + trips.length > 0;
    if ([...graves, ...photos].some(({ deletedAt }) => deletedAt)) {
      cleanupTask.schedule(CHANGE_DELAY_MS);
    }
    // A sync in progress looks for new edits before it ends.
    const { isSyncing } = status.getState();
    if (!isSyncing && database.countUnsynced() > 0) {
      recordTask.schedule(CHANGE_DELAY_MS);
    }
  });
  recordTask.schedule(CHANGE_DELAY_MS);
  cleanupTask.schedule(CHANGE_DELAY_MS);

  return {
    status,
    downloads,
    requestSync() {
      mayLackFiles = true;
      void recordTask.run();
    },
    pollServer: () => recordTask.schedule(0),
    async syncNow() {
      mayLackFiles = true;
      shouldRetryFailedPhotos = true;
      await recordTask.run();
      await uploadTask.run();
    },
    async ensureGraveOnServer(graveId) {
      await waitWithTimeout(recordTask.run());
      const photos = getWaitingPhotos().filter((photo) => photo.graveId === graveId);
      for (const { id } of photos) {
        await uploads.uploadPhoto(id);
      }
    },
    async isEverythingOnServer() {
      // A repair loses upload states, and only a sync finds out again which files the server lacks.
      if (status.getState().syncedAtMs === null) {
        return false;
      }
      const files = await listPhotoFiles(context);
      const { photos } = database.records.getState();
      const hasDraftPhoto = files.some(({ photoId }) => !photos.get(photoId) && !database.isDeleted("photos", photoId));
      return database.countUnsynced() === 0 && getWaitingPhotos().length === 0 && !hasDraftPhoto;
    },
    async stop() {
      unsubscribe();
      await Promise.all([recordTask, uploadTask, downloadTask, cleanupTask].map((task) => task.stop()));
    },
  };
}
