// Only the legacy API requests the unredacted original on Android, which is the copy that contains GPS data.
import * as MediaLibrary from "expo-media-library/legacy";
import type { LibraryPermission, PhotoLibrary } from "../photo-library";

function toLibraryPermission({ granted, accessPrivileges }: MediaLibrary.PermissionResponse): LibraryPermission {
  if (accessPrivileges === "limited") {
    return "limited";
  }
  return granted ? "all" : "denied";
}

export const phonePhotoLibrary: PhotoLibrary = {
  getPermission: async () => toLibraryPermission(await MediaLibrary.getPermissionsAsync(false, ["photo"])),
  requestPermission: async () => toLibraryPermission(await MediaLibrary.requestPermissionsAsync(false, ["photo"])),
  editLimitedSelection: () => MediaLibrary.presentPermissionsPickerAsync(["photo"]),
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
    const { location } = await MediaLibrary.getAssetInfoAsync(assetId, { shouldDownloadFromNetwork: false });
    return location ? { lat: Number(location.latitude), lng: Number(location.longitude) } : null;
  },
};
