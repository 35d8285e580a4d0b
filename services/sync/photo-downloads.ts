import { chunk } from "es-toolkit";
import { hasErrorCode } from "@/services/api/api-error";
import { throwStorageError } from "@/services/database/storage-error";
import { getPhotoFileName, type PhotoSize } from "@/services/photos/photo-file-name";
import type { RecordTables } from "@/store/record-store";
import { createSingleFlight } from "./single-flight";
import type { SyncContext } from "./sync-context";

const CONCURRENT_DOWNLOAD_COUNT = 4;

export interface PhotoDownloads {
  /** Resolves to false when the server has no file yet, because the device that took the photo is still uploading. */
  downloadPhoto(photoId: string, size: PhotoSize): Promise<boolean>;
  /** Downloads the files that are kept for offline use. Resolves to false when the server lacks some of them. */
  downloadOfflineFiles(): Promise<boolean>;
  /** Calls `listener` with the id of each photo of which a file arrives. Returns the unsubscribe function. */
  subscribe(listener: (photoId: string) => void): () => void;
}

/** Every thumbnail, and the full-size photos of the graves on trips that are not done. */
function listOfflineFiles({ photos, graves, trips }: RecordTables): [photoId: string, size: PhotoSize][] {
  const openTrips = trips.list().filter(({ status }) => status !== "done");
  const tripGraveIds = new Set(openTrips.flatMap(({ stops }) => stops.map(({ graveId }) => graveId)));
  const visiblePhotos = photos.list().filter(({ graveId }) => graves.get(graveId));
  const tripPhotos = visiblePhotos.filter(({ graveId }) => tripGraveIds.has(graveId));
  return [
    ...visiblePhotos.map(({ id }): [string, PhotoSize] => [id, "thumbnail"]),
    ...tripPhotos.map(({ id }): [string, PhotoSize] => [id, "full"]),
  ];
}

export function createPhotoDownloads({ accountKey, database, api, photoFiles }: SyncContext): PhotoDownloads {
  const listeners = new Set<(photoId: string) => void>();
  const runSingleFlight = createSingleFlight<boolean>();

  function downloadPhoto(photoId: string, size: PhotoSize): Promise<boolean> {
    const fileName = getPhotoFileName(accountKey, photoId, size);
    return runSingleFlight(fileName, async () => {
      try {
        const bytes = await api.downloadImage(`/photos/${photoId}?size=${size}`);
        await photoFiles.writeBytes(fileName, bytes).catch(throwStorageError);
      } catch (error) {
        if (hasErrorCode(error, "not_found")) {
          return false;
        }
        throw error;
      }
      listeners.forEach((listener) => listener(photoId));
      return true;
    });
  }

  return {
    downloadPhoto,
    async downloadOfflineFiles() {
      const storedNames = new Set(await photoFiles.listNames());
      const absentFiles = listOfflineFiles(database.records.getState()).filter(
        (file) => !storedNames.has(getPhotoFileName(accountKey, ...file)),
      );
      let isComplete = true;
      for (const files of chunk(absentFiles, CONCURRENT_DOWNLOAD_COUNT)) {
        const results = await Promise.all(files.map((file) => downloadPhoto(...file)));
        isComplete &&= results.every(Boolean);
      }
      return isComplete;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
