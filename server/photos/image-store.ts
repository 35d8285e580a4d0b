import { randomUUID } from "node:crypto";
import { access, constants, mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { HttpError } from "../http/http-error";

/** The full size is written last, so its presence means that the image is complete. */
export const IMAGE_SIZES = ["thumbnail", "full"] as const;
const TEMPORARY_FILE_LIFETIME_MS = 3_600_000;

type ImageSize = (typeof IMAGE_SIZES)[number];
export type EncodedImage = Record<ImageSize, Buffer>;

/** JPEG files in a directory per owner. Owner and image ids must be validated UUIDs, because they form the path. */
export interface ImageStore {
  /** Atomic: a reader never sees a partial file, even after the process is killed. */
  save(ownerId: string, imageId: string, image: EncodedImage): Promise<void>;
  read(ownerId: string, imageId: string, size: ImageSize): Promise<Buffer | undefined>;
  listMissing(ownerId: string, imageIds: readonly string[]): Promise<string[]>;
  remove(ownerId: string, imageIds: readonly string[]): Promise<void>;
  removeByOwner(ownerId: string): Promise<void>;
  /** Removes what killed processes left behind. */
  removeStaleTemporaryFiles(now: Date): Promise<void>;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") {
    throw error;
  }
}

/** A full or unmounted disk is an outage, which a phone does not count against the photo. */
function throwUnavailable(cause: unknown): never {
  throw new HttpError(503, "unavailable", "The server cannot store photos for the moment. Please try again later.", {
    cause,
  });
}

export async function openImageStore(directory: string): Promise<ImageStore> {
  // On the same file system as the images, so that renaming is atomic.
  const temporaryDirectory = path.join(directory, "tmp");
  try {
    await mkdir(temporaryDirectory, { recursive: true });
    await access(temporaryDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`PHOTO_DIR is not a writable directory: ${directory}`, { cause });
  }

  function getPath(ownerId: string, imageId: string, size: ImageSize): string {
    return path.join(directory, ownerId, `${imageId}.${size}.jpg`);
  }

  async function writeImage(ownerId: string, imageId: string, image: EncodedImage): Promise<void> {
    await mkdir(path.join(directory, ownerId), { recursive: true });
    for (const size of IMAGE_SIZES) {
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      await writeFile(temporaryPath, image[size], { flush: true });
      await rename(temporaryPath, getPath(ownerId, imageId, size));
    }
  }

  return {
    save: (ownerId, imageId, image) => writeImage(ownerId, imageId, image).catch(throwUnavailable),
    read: (ownerId, imageId, size) => readFile(getPath(ownerId, imageId, size)).catch(ignoreMissingFile),
    async listMissing(ownerId, imageIds) {
      const stats = await Promise.all(
        imageIds.map((id) => stat(getPath(ownerId, id, "full")).catch(ignoreMissingFile)),
      );
      return imageIds.filter((_id, index) => !stats[index]);
    },
    async remove(ownerId, imageIds) {
      const paths = imageIds.flatMap((id) => IMAGE_SIZES.map((size) => getPath(ownerId, id, size)));
      await Promise.all(paths.map((filePath) => rm(filePath, { force: true })));
    },
    removeByOwner: (ownerId) => rm(path.join(directory, ownerId), { recursive: true, force: true }),
    async removeStaleTemporaryFiles(now) {
      for (const name of await readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, name);
        const stats = await stat(filePath).catch(ignoreMissingFile);
        if (stats && now.getTime() - stats.mtimeMs > TEMPORARY_FILE_LIFETIME_MS) {
          await rm(filePath, { force: true });
        }
      }
    },
  };
}
