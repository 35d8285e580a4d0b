import { okResponseSchema } from "@/domain/api/common";
import { UserFacingError } from "@/domain/user-facing-error";
import { ApiError, ConnectionError } from "@/services/api/api-error";
import { getPhotoFileName } from "@/services/photos/photo-file-name";
import { createSingleFlight } from "./single-flight";
import type { SyncContext } from "./sync-context";

const MAX_ATTEMPT_COUNT = 5;
/** A refused token, a rate limit and an outage are not the photo's fault. */
const UNCOUNTED_STATUSES = [401, 429, 503];

export interface PhotoUploads {
  /** The photo's record must be on the server. */
  uploadPhoto(photoId: string): Promise<void>;
  /** Rejects when a photo is left pending. */
  uploadPending(): Promise<void>;
  /** Queues those of `photoIds` whose full-size file is on this device. */
  requeuePhotos(photoIds: readonly string[]): Promise<void>;
}

function isFailedAttempt(error: unknown): boolean {
  if (error instanceof ConnectionError) {
    return error.reason === "timeout";
  }
  return error instanceof ApiError && !UNCOUNTED_STATUSES.includes(error.status);
}

export function createPhotoUploads({ accountKey, database, api, photoFiles }: SyncContext): PhotoUploads {
  const attemptCounts = new Map<string, number>();
  const runSingleFlight = createSingleFlight<void>();
  const isPending = (photoId: string): boolean =>
    database.records.getState().photos.get(photoId)?.uploadState === "pending";

  async function sendFile(photoId: string): Promise<void> {
    const fileName = getPhotoFileName(accountKey, photoId, "full");
    if (!(await photoFiles.getUri(fileName))) {
      await database.setUploadState(photoId, "failed");
      throw new UserFacingError("A photo of this grave is missing from this phone. Remove it and add it again.");
    }
    try {
      await api.uploadImage(`/photos/${photoId}`, fileName, okResponseSchema);
    } catch (error) {
      const attemptCount = (attemptCounts.get(photoId) ?? 0) + (isFailedAttempt(error) ? 1 : 0);
      attemptCounts.set(photoId, attemptCount);
      if (attemptCount >= MAX_ATTEMPT_COUNT) {
        await database.setUploadState(photoId, "failed");
      }
      throw error;
    }
    await database.setUploadState(photoId, "uploaded");
  }

  function uploadPhoto(photoId: string): Promise<void> {
    return runSingleFlight(photoId, () => sendFile(photoId));
  }

  function listUploadableIds(): string[] {
    const { photos, graves } = database.records.getState();
    const unsyncedIds = new Set(Array.from(database.iterateUnsynced(), ([, record]) => record.id));
    return photos
      .list()
      .filter(
        ({ id, graveId, uploadState }) => uploadState === "pending" && graves.get(graveId) && !unsyncedIds.has(id),
      )
      .map(({ id }) => id);
  }

  return {
    uploadPhoto,
    async uploadPending() {
      const errors: unknown[] = [];
      for (const photoId of listUploadableIds()) {
        try {
          if (isPending(photoId)) {
            await uploadPhoto(photoId);
          }
        } catch (error) {
          errors.push(error);
          // One photo's failure holds up no other, but a lost connection would fail them all.
          if (isPending(photoId) && !isFailedAttempt(error)) {
            break;
          }
        }
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    },
    async requeuePhotos(photoIds) {
      for (const photoId of photoIds) {
        if (!isPending(photoId) && (await photoFiles.getUri(getPhotoFileName(accountKey, photoId, "full")))) {
          attemptCounts.delete(photoId);
          await database.setUploadState(photoId, "pending");
        }
      }
    },
  };
}
