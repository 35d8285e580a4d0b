import type { Coordinates } from "@/domain/geo";
import { type Draft, FULL_MAX_EDGE, type Photo, THUMBNAIL_MAX_EDGE } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import { createId } from "@/services/create-id";
import { throwStorageError } from "@/services/database/storage-error";
import type { PhotoFiles, TemporaryJpeg } from "@/services/device/photo-files";
import { getPhotoFileName, PHOTO_SIZES } from "./photo-file-name";

export interface PhotoSource {
  uri: string;
  takenAtMs: number | null;
  position?: Coordinates | null;
  assetId?: string;
}

/** A photo whose files exist but that is not attached to a grave or a favor yet. */
export type StoredPhoto = Omit<Draft<Photo>, "graveId" | "sortIndex" | "uploadState">;

export class UnreadablePhotoError extends UserFacingError {}

function throwUnreadablePhoto(cause: unknown): never {
  throw new UnreadablePhotoError("This photo could not be read. Try another one.", { cause });
}

async function savePhotoFiles(files: PhotoFiles, accountKey: string, id: string, full: TemporaryJpeg): Promise<void> {
  const temporaryUris = [full.uri];
  try {
    const thumbnail = await files.createTemporaryJpeg(full.uri, THUMBNAIL_MAX_EDGE);
    temporaryUris.push(thumbnail.uri);
    await files.save(getPhotoFileName(accountKey, id, "thumbnail"), thumbnail.uri);
    await files.save(getPhotoFileName(accountKey, id, "full"), full.uri);
  } catch (error) {
    await Promise.allSettled([
      ...temporaryUris.map((uri) => files.removeTemporaryFile(uri)),
      removePhotoFiles(files, accountKey, [id]),
    ]);
    throwStorageError(error);
  }
}

/** Writes the full-size and thumbnail files for `source`. A failure leaves no file. */
export async function storePhoto(files: PhotoFiles, accountKey: string, source: PhotoSource): Promise<StoredPhoto> {
  const id = createId();
  const full = await files.createTemporaryJpeg(source.uri, FULL_MAX_EDGE).catch(throwUnreadablePhoto);
  await savePhotoFiles(files, accountKey, id, full);
  return {
    id,
    width: full.width,
    height: full.height,
    takenAt: source.takenAtMs === null ? undefined : new Date(source.takenAtMs).toISOString(),
    lat: source.position?.lat,
    lng: source.position?.lng,
    sourceAssetId: source.assetId,
  };
}

export async function removePhotoFiles(
  files: PhotoFiles,
  accountKey: string,
  photoIds: readonly string[],
): Promise<void> {
  const names = photoIds.flatMap((id) => PHOTO_SIZES.map((size) => getPhotoFileName(accountKey, id, size)));
  await Promise.all(names.map((name) => files.remove(name)));
}
