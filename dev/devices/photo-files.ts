import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFiles } from "@/services/device/photo-files";
import { browserNetwork } from "./network";
import { assertStorageHasSpace } from "./storage";

const objectStore = createStore("candlewalk-photo-files", "blobs");
const objectUrlsByName = new Map<string, string>();

async function writeBlob(name: string, blob: Blob): Promise<void> {
  assertStorageHasSpace();
  await set(name, blob, objectStore);
}

export const browserPhotoFiles: PhotoFiles = {
  async save(name, temporaryUri) {
    await writeBlob(name, await (await fetch(temporaryUri)).blob());
    URL.revokeObjectURL(temporaryUri);
  },
  writeBytes: (name, bytes) => writeBlob(name, new Blob([bytes], { type: "image/jpeg" })),
  async getUri(name) {
    const blob = await get<Blob>(name, objectStore);
    if (blob && !objectUrlsByName.has(name)) {
      objectUrlsByName.set(name, URL.createObjectURL(blob));
    }
    return objectUrlsByName.get(name) ?? null;
  },
  listNames: () => keys<string>(objectStore),
  async remove(name) {
    await del(name, objectStore);
    URL.revokeObjectURL(objectUrlsByName.get(name) ?? "");
    objectUrlsByName.delete(name);
  },
  async upload(name, { url, headers, signal }) {
    const body = await get<Blob>(name, objectStore);
    const response = await browserNetwork.fetch(url, { method: "PUT", headers, body, signal });
    return { status: response.status, body: await response.text() };
  },
};
