import { watchHeadingAsync } from "expo-location";
import { Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { phoneCompass } from "./compass";

jest.mock("expo-location", () => ({ watchHeadingAsync: jest.fn() }));
jest.mock("expo-sensors", () => ({ Magnetometer: { isAvailableAsync: jest.fn() } }));

beforeEach(() => {
  Magnetometer.isAvailableAsync.mockResolvedValue(true);
});

test.each([
  [{ trueHeading: 92, magHeading: 90 }, 92],
  [{ trueHeading: -1, magHeading: 90 }, 90],
  [{ trueHeading: -8, magHeading: 3 }, 352],
])("reports the native heading %j as %d°", async (nativeHeading, expectedDegrees) => {
  const onHeading = jest.fn();
  await phoneCompass.watchHeading(onHeading, jest.fn());
  watchHeadingAsync.mock.calls[0][0](nativeHeading);
  expect(onHeading).toHaveBeenCalledWith(expectedDegrees);
});

test("reports a native error as an unavailable compass", async () => {
  const onUnavailable = jest.fn();
  await phoneCompass.watchHeading(jest.fn(), onUnavailable);
  watchHeadingAsync.mock.calls[0][1]("Heading updates not available");
  expect(onUnavailable).toHaveBeenCalled();
});

test("rejects without a magnetometer on Android only, because the iOS check tests another sensor", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(false);
  const [{ status }] = await Promise.allSettled([phoneCompass.watchHeading(jest.fn(), jest.fn())]);
  expect(status).toBe(Platform.select({ android: "rejected", ios: "fulfilled" }));
});
