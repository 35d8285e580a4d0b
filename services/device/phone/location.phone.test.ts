import * as Location from "expo-location";
import { phoneLocation } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test.each([
  [{ granted: true, status: "granted", ios: { accuracy: "full" } }, "precise"],
  [{ granted: true, status: "granted", ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, status: "granted", android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, status: "denied" }, "denied"],
  [{ granted: false, status: "undetermined" }, "undetermined"],
])("maps the permission response %j to %s", async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await phoneLocation.getPermission()).toBe(expected);
});

test("watches with navigation accuracy and no movement threshold", async () => {
  await phoneLocation.watchPosition(jest.fn());
  expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
  });
});

test.each([
  [4, 4],
  [null, 100],
  [0, 100],
  [-1, 100],
])("reports the native accuracy %s as %d m", async (accuracy, expectedAccuracyM) => {
  const onFix = jest.fn();
  await phoneLocation.watchPosition(onFix);
  Location.watchPositionAsync.mock.calls[0][1]({
    coords: { latitude: 48.86, longitude: 2.39, accuracy },
    timestamp: 7,
  });
  expect(onFix).toHaveBeenCalledWith({ lat: 48.86, lng: 2.39, accuracyM: expectedAccuracyM, timestampMs: 7 });
});
