import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles } from "../photo-files";
import { resizeImage } from "./resize-image";

/** Under the document directory, because the system may purge the cache. */
function ensurePhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(name: string): File {
  return new File(ensurePhotoDirectory(), name);
}

/** `File.delete` throws for a missing file. */
function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const phonePhotoFiles: PhotoFiles = {
  createTemporaryJpeg: resizeImage,
  removeTemporaryFile: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  save: async (name, temporaryUri) => new File(temporaryUri).move(getFile(name), { overwrite: true }),
  async writeBytes(name, bytes) {
    const temporaryFile = new File(Paths.cache, name);
    temporaryFile.write(bytes);
    await temporaryFile.move(getFile(name), { overwrite: true });
  },
  async getUri(name) {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },
  listNames: async () =>
    ensurePhotoDirectory()
      .list()
      .map((entry) => entry.name),
  remove: async (name) => deleteIfPresent(getFile(name)),
  upload: async (name, { url, headers, signal }) =>
    // A background session waits for connectivity instead of failing, which would stall the upload queue.
    getFile(name).upload(url, { httpMethod: "PUT", headers, signal, sessionType: "foreground" }),
};
