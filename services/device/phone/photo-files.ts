import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles } from "../photo-files";

/** Under the document directory, because the system may purge the cache. */
function ensurePhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true });
  return directory;
}

function getFile(name: string): File {
  return new File(ensurePhotoDirectory(), name);
}

export const phonePhotoFiles: PhotoFiles = {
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
  async remove(name) {
    const file = getFile(name);
    if (file.exists) {
      file.delete();
    }
  },
  upload: async (name, { url, headers, signal }) =>
    // A background session waits for connectivity instead of failing, which would stall the upload queue.
    getFile(name).upload(url, { httpMethod: "PUT", headers, signal, sessionType: "foreground" }),
};
