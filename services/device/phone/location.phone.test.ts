import * as Location from "expo-location";
import { createPhoneLocation } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const EXPIRED_ONE_TIME_GRANT = { granted: false, status: "denied", canAskAgain: true };

test.each([
  [{ granted: true, status: "granted", ios: { accuracy: "full" } }, "precise"],
  [{ granted: true, status: "granted", ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, status: "granted", android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, status: "denied", canAskAgain: false }, "denied"],
  [EXPIRED_ONE_TIME_GRANT, "undetermined"],
  [{ granted: false, status: "undetermined" }, "undetermined"],
])("maps the permission response %j to %s", async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await createPhoneLocation().getPermission()).toBe(expected);
});

test("reports a declined permission as denied when the app resumes before the request resolves", async () => {
  const location = createPhoneLocation();
  Location.getForegroundPermissionsAsync.mockResolvedValue(EXPIRED_ONE_TIME_GRANT);
  Location.requestForegroundPermissionsAsync.mockReturnValue(new Promise(() => {}));
  void location.requestPermission();
  expect(await location.getPermission()).toBe("denied");
});

test("offers Android's location settings dialog on the first watch only", async () => {
  const location = createPhoneLocation();
  await location.watchPosition(jest.fn());
  await location.watchPosition(jest.fn());
  const dialogFlags = Location.watchPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog);
  expect(dialogFlags).toEqual([true, false]);
});

test("watches with navigation accuracy and no movement threshold", async () => {
  await createPhoneLocation().watchPosition(jest.fn());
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
  await createPhoneLocation().watchPosition(onFix);
  Location.watchPositionAsync.mock.calls[0][1]({
    coords: { latitude: 48.86, longitude: 2.39, accuracy },
    timestamp: 7,
  });
  expect(onFix).toHaveBeenCalledWith({ lat: 48.86, lng: 2.39, accuracyM: expectedAccuracyM, timestampMs: 7 });
});
