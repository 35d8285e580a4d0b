import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFiles, TemporaryJpeg } from "@/services/device/photo-files";
import { browserNetwork } from "./network";
import { assertStorageHasSpace } from "./storage";

const objectStore = createStore("candlewalk-photo-files", "blobs");
const objectUrlsByName = new Map<string, string>();

async function writeBlob(name: string, blob: Blob): Promise<void> {
  assertStorageHasSpace();
  await set(name, blob, objectStore);
}

/** expo-image-manipulator is not used, because its web version retains a full-size PNG of every image that it renders. */
async function createTemporaryJpeg(sourceUri: string, maxEdge: number): Promise<TemporaryJpeg> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((edge) => Math.max(1, Math.round(edge * scale)));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.82 });
  return { uri: URL.createObjectURL(blob), width, height };
}

export const browserPhotoFiles: PhotoFiles = {
  createTemporaryJpeg,
  removeTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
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
