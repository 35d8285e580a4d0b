import { Asset } from "expo-media-library";
import * as MediaLibrary from "expo-media-library/legacy";
import { Platform } from "react-native";
import { phonePhotoLibrary } from "./photo-library";

jest.mock("expo-media-library", () => ({ Asset: jest.fn() }));
jest.mock("expo-media-library/legacy", () => ({
  addListener: jest.fn(),
  getAssetInfoAsync: jest.fn(),
  getAssetsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function mockLocation(location) {
  Asset.mockImplementation(() => ({ getLocation: async () => location }));
  MediaLibrary.getAssetInfoAsync.mockResolvedValue({ location });
}

test.each([
  [{ granted: true, accessPrivileges: "all" }, "all"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
  [{ granted: false, accessPrivileges: "none" }, "denied"],
])("maps the response %j to a request for photos to %s", async (response, expected) => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue(response);
  expect(await phonePhotoLibrary.requestPermission()).toBe(expected);
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ["photo"]);
});

test("requests the page after the cursor, newest first", async () => {
  MediaLibrary.getAssetsAsync.mockResolvedValue({ assets: [], hasNextPage: true, endCursor: "180" });
  expect((await phonePhotoLibrary.listAssets(90, "90")).nextCursor).toBe("180");
  expect(MediaLibrary.getAssetsAsync).toHaveBeenCalledWith({
    first: 90,
    after: "90",
    mediaType: "photo",
    sortBy: [["creationTime", false]],
  });
});

test("treats Android's creation time 0 as unknown", async () => {
  MediaLibrary.getAssetsAsync.mockResolvedValue({ assets: [{ id: "7", uri: "file:///a.jpg", creationTime: 0 }] });
  expect((await phonePhotoLibrary.listAssets(90)).assets).toEqual([{ id: "7", uri: "file:///a.jpg", takenAtMs: null }]);
});

test.each([
  [
    { latitude: 48.86, longitude: -2.39 },
    { lat: 48.86, lng: -2.39 },
  ],
  [null, null],
])("maps the location %j to %j", async (location, expected) => {
  mockLocation(location);
  expect(await phonePhotoLibrary.getPosition("7")).toEqual(expected);
});

test("reads a location through the class API on iOS and the legacy API on Android", async () => {
  mockLocation(null);
  await phonePhotoLibrary.getPosition("7");
  expect({ classApi: Asset.mock.calls, legacyApi: MediaLibrary.getAssetInfoAsync.mock.calls }).toEqual(
    Platform.OS === "ios" ? { classApi: [["ph://7"]], legacyApi: [] } : { classApi: [], legacyApi: [["7"]] },
  );
});

test("removes its change listener", () => {
  const subscription = { remove: jest.fn() };
  MediaLibrary.addListener.mockReturnValue(subscription);
  const unsubscribe = phonePhotoLibrary.watchAssets(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalled();
});
