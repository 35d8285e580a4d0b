import { orderBy } from "es-toolkit";
import exifr from "exifr";
import { createStore, get, set, values } from "idb-keyval";
import type { Coordinates } from "@/domain/geo";
import type { LibraryAsset, PhotoLibrary } from "@/services/device/photo-library";
import { useSimulator } from "../simulator";

export interface LibraryPhoto {
  id: string;
  blob: Blob;
  takenAtMs: number | null;
  position: Coordinates | null;
}

const objectStore = createStore("candlewalk-library", "photos");
const objectUrlsById = new Map<string, string>();
let lastAddedPhoto: LibraryPhoto | undefined;

export function addLibraryPhoto(photo: LibraryPhoto): Promise<void> {
  lastAddedPhoto = photo;
  return set(photo.id, photo, objectStore);
}

/** Adds image files to the simulated library, with the position and time in their EXIF data. */
export async function addLibraryFiles(files: Iterable<File>): Promise<void> {
  for (const file of files) {
    const exif = await exifr.parse(file).catch(() => undefined);
    await addLibraryPhoto({
      id: `${file.name}:${file.size}`,
      blob: file,
      takenAtMs: exif?.DateTimeOriginal instanceof Date ? exif.DateTimeOriginal.getTime() : null,
      position: typeof exif?.latitude === "number" ? { lat: exif.latitude, lng: exif.longitude } : null,
    });
  }
}

function toLibraryAsset({ id, blob, takenAtMs }: LibraryPhoto): LibraryAsset {
  const uri = objectUrlsById.get(id) ?? URL.createObjectURL(blob);
  objectUrlsById.set(id, uri);
  return { id, uri, takenAtMs };
}

export function getLastAddedPhotoUri(): string | undefined {
  return lastAddedPhoto && toLibraryAsset(lastAddedPhoto).uri;
}

export const browserPhotoLibrary: PhotoLibrary = {
  getPermission: async () => useSimulator.getState().libraryPermission,
  requestPermission: async () => useSimulator.getState().libraryPermission,
  async editLimitedSelection() {
    useSimulator.setState({ libraryPermission: "all" });
  },
  watchAssets: (onChange) =>
    useSimulator.subscribe((state, previous) => state.libraryPermission !== previous.libraryPermission && onChange()),
  async listAssets(pageSize, cursor) {
    const allPhotos = orderBy(await values<LibraryPhoto>(objectStore), [(photo) => photo.takenAtMs ?? 0], ["desc"]);
    const isLimited = useSimulator.getState().libraryPermission === "limited";
    const photos = isLimited ? allPhotos.slice(0, Math.ceil(allPhotos.length / 2)) : allPhotos;
    const start = Number(cursor ?? 0);
    const end = start + pageSize;
    return {
      assets: photos.slice(start, end).map(toLibraryAsset),
      nextCursor: end < photos.length ? String(end) : undefined,
    };
  },
  getPosition: async (assetId) => (await get<LibraryPhoto>(assetId, objectStore))?.position ?? null,
};
