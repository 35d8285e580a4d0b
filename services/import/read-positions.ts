import { chunk } from "es-toolkit";
import type { ImportPhoto } from "@/domain/import";
import type { LibraryAsset, PhotoLibrary } from "@/services/device/photo-library";
import { readLibrarySource } from "@/services/photos/library-source";
import type { TaskOptions } from "./task-options";

const CONCURRENT_READ_COUNT = 25;

/** Reads metadata only, so no image is decoded. Resolves to `null` when `signal` aborts. */
export async function readPositions(
  library: PhotoLibrary,
  assets: readonly LibraryAsset[],
  { signal, onProgress }: TaskOptions,
): Promise<ImportPhoto[] | null> {
  const photos: ImportPhoto[] = [];
  for (const batch of chunk(assets, CONCURRENT_READ_COUNT)) {
    onProgress({ completedCount: photos.length, totalCount: assets.length });
    photos.push(...(await Promise.all(batch.map((asset) => readLibrarySource(library, asset)))));
    if (signal.aborted) {
      return null;
    }
  }
  return photos;
}
