import { Asset } from "expo-media-library";
import * as MediaLibrary from "expo-media-library/legacy";
import { Platform } from "react-native";
import type { LibraryPermission, PhotoLibrary } from "../photo-library";

function toLibraryPermission({ granted, accessPrivileges }: MediaLibrary.PermissionResponse): LibraryPermission {
  if (accessPrivileges === "limited") {
    return "limited";
  }
  return granted ? "all" : "denied";
}

/**
 * On Android, only the legacy API requests the unredacted original, which is the copy that contains GPS data. On iOS, the
 * legacy API exports the video of every Live Photo to a temporary file.
 */
async function readLocation(assetId: string): Promise<MediaLibrary.Location | null | undefined> {
  return Platform.OS === "ios"
    ? new Asset(`ph://${assetId}`).getLocation()
    : (await MediaLibrary.getAssetInfoAsync(assetId)).location;
}

export const phonePhotoLibrary: PhotoLibrary = {
  getPermission: async () => toLibraryPermission(await MediaLibrary.getPermissionsAsync(false, ["photo"])),
  requestPermission: async () => toLibraryPermission(await MediaLibrary.requestPermissionsAsync(false, ["photo"])),
  editLimitedSelection: () => MediaLibrary.presentPermissionsPickerAsync(["photo"]),
  watchAssets(onChange) {
    const subscription = MediaLibrary.addListener(onChange);
    return () => subscription.remove();
  },
  async listAssets(pageSize, cursor) {
    const page = await MediaLibrary.getAssetsAsync({
      first: pageSize,
      after: cursor,
      mediaType: "photo",
      sortBy: [["creationTime", false]],
    });
    return {
      assets: page.assets.map(({ id, uri, creationTime }) => ({ id, uri, takenAtMs: creationTime || null })),
      nextCursor: page.hasNextPage ? page.endCursor : undefined,
    };
  },
  async getPosition(assetId) {
    const location = await readLocation(assetId);
    return location ? { lat: location.latitude, lng: location.longitude } : null;
  },
};
