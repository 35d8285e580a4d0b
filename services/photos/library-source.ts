import { isValidPosition } from "@/domain/geo";
import type { LibraryAsset, PhotoLibrary } from "@/services/device/photo-library";
import type { PhotoSource } from "./store-photo";

/** Unreadable metadata yields a source without a position instead of a failure. */
export async function readLibrarySource(library: PhotoLibrary, asset: LibraryAsset): Promise<Required<PhotoSource>> {
  const position = await library.getPosition(asset.id).catch(() => null);
  return {
    assetId: asset.id,
    uri: asset.uri,
    takenAtMs: asset.takenAtMs,
    position: position && isValidPosition(position) ? position : null,
  };
}
