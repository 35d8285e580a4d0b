import Constants from "expo-constants";
import { readBuildSettings } from "./build-settings";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

afterEach(() => jest.restoreAllMocks());

function simulateBuild({ isDebug, apiUrl }) {
  jest.replaceProperty(globalThis, "__DEV__", isDebug);
  Constants.expoConfig.extra = { apiUrl, hasCrashlytics: false };
}

test.each([
  { isDebug: true, apiUrl: "http://localhost:3000" },
  { isDebug: false, apiUrl: "https://candlewalk.example" },
])("reads $apiUrl when isDebug is $isDebug", (build) => {
  simulateBuild(build);
  expect(readBuildSettings().apiUrl).toBe(build.apiUrl);
});

test("a release build refuses the development server", () => {
  simulateBuild({ isDebug: false, apiUrl: "http://localhost:3000" });
  expect(readBuildSettings).toThrow("API_URL");
});
