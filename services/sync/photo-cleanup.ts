import type { SyncContext } from "./sync-context";

/** Returns this account's files, each with the photo id that `getPhotoFileName` put in its name. */
export async function listPhotoFiles({
  accountKey,
  photoFiles,
}: SyncContext): Promise<{ name: string; photoId: string }[]> {
  const names = await photoFiles.listNames();
  return names.filter((name) => name.startsWith(accountKey)).map((name) => ({ name, photoId: name.split(".")[1] }));
}

/** Goes by tombstones, so a file that only a form draft or a favor's proof references is never removed. */
export async function removeDeletedPhotoFiles(context: SyncContext): Promise<void> {
  const { database, photoFiles } = context;
  for (const { name, photoId } of await listPhotoFiles(context)) {
    const photo = database.records.getState().photos.get(photoId);
    if (photo ? database.isDeleted("graves", photo.graveId) : database.isDeleted("photos", photoId)) {
      await photoFiles.remove(name);
    }
  }
}
