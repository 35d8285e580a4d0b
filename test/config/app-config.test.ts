import { existsSync } from "node:fs";
import { difference, pickBy, uniq } from "es-toolkit";
import { AndroidConfig } from "expo/config-plugins";
import { beforeAll, describe, expect, test } from "vitest";
import { dependencies } from "@/package.json";
import { APP_ID, APP_SCHEME } from "@/server/share/app-links";
import { introspectConfig, listLinkedPackages } from "./expo-project";

const RELEASE = { NODE_ENV: "production", API_URL: "https://graves.example/" };
const FIREBASE_FILES = {
  "google-services.json": "{}",
  "GoogleService-Info.plist": '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
};

function listNames(elements = []) {
  return elements.map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

/** Gradle merges these into the app's manifest. */
async function listLibraryPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return manifests.flatMap(({ manifest }) => listNames(manifest["uses-permission"]));
}

describe("a release build with only API_URL", () => {
  let config, ios, android;
  beforeAll(async () => {
    ({ config, ios, android } = await introspectConfig({ environment: RELEASE }));
  });

  test("embeds the server's origin and no optional service", () => {
    const { router, ...settings } = config.extra;
    expect(settings).toEqual({ apiUrl: "https://graves.example", hasCrashlytics: false });
  });

  test("has only the expected iOS permissions, each with its reason", () => {
    expect(pickBy(ios.infoPlist, (_value, key) => key.endsWith("UsageDescription"))).toEqual({
      NSCameraUsageDescription: expect.stringContaining("photograph headstones"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("pin graves"),
      NSMotionUsageDescription: expect.stringContaining("compass"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("record graves"),
    });
  });

  test("has only the expected Android permissions, the libraries' included", async () => {
    const declared = android.manifest.manifest["uses-permission"];
    const removed = declared.filter(({ $ }) => $["tools:node"] === "remove");
    const merged = uniq([...listNames(declared), ...(await listLibraryPermissions())]);
    expect(difference(merged, listNames(removed)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_MEDIA_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("raises Android's storage limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "512",
    });
  });

  test("has the server's domain as its only iOS entitlement", () => {
    expect(ios.entitlements).toEqual({ "com.apple.developer.associated-domains": ["applinks:graves.example"] });
  });

  test("claims the server's share links on Android", () => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest)["intent-filter"];
    expect(filters.find(({ $ }) => $?.["android:autoVerify"] === "true").data).toEqual([
      { $: { "android:scheme": "https", "android:host": "graves.example", "android:pathPrefix": "/g/" } },
    ]);
  });

  test("has the id and the scheme that the server publishes", () => {
    expect([config.ios.bundleIdentifier, config.android.package, config.scheme]).toEqual([APP_ID, APP_ID, APP_SCHEME]);
  });

  test("declares location, contact info, user content and identifiers as linked to the user", () => {
    const linkedTypes = config.ios.privacyManifests.NSPrivacyCollectedDataTypes.filter(
      (entry) => entry.NSPrivacyCollectedDataTypeLinked,
    ).map((entry) => entry.NSPrivacyCollectedDataType.replace("NSPrivacyCollectedDataType", ""));
    expect(linkedTypes).toEqual([
      "PreciseLocation",
      "EmailAddress",
      "Name",
      "PhotosorVideos",
      "OtherUserContent",
      "UserID",
      "DeviceID",
    ]);
  });

  test("declares no tracking", () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(NSPrivacyCollectedDataTypes.filter((entry) => entry.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
  });
});

describe("a build with every optional service", () => {
  let config, ios, android;
  beforeAll(async () => {
    const environment = {
      ...RELEASE,
      MAPBOX_TOKEN: " pk.test\n",
      GOOGLE_WEB_CLIENT_ID: "web.apps.googleusercontent.com",
      GOOGLE_IOS_CLIENT_ID: "ios.apps.googleusercontent.com",
    };
    ({ config, ios, android } = await introspectConfig({ environment, files: FIREBASE_FILES }));
  });

  test("embeds their settings", () => {
    expect(config.extra).toMatchObject({
      mapboxToken: "pk.test",
      googleClientIds: { webClientId: "web.apps.googleusercontent.com" },
      hasCrashlytics: true,
    });
  });

  test("registers Google's redirect scheme", () => {
    expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ["com.googleusercontent.apps.ios"] });
  });

  test("links iOS frameworks statically", () => {
    expect(ios.podfileProperties["ios.useFrameworks"]).toBe("static");
  });

  test("does not register with Firebase Messaging", () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(android.manifest, "firebase_messaging_auto_init_enabled"),
    ).toBe("false");
  });
});

describe.each(["ios", "android"])("autolinking on %s", (platform) => {
  test.each([
    ["no Firebase module without the config files", {}, []],
    [
      "Crashlytics and no Analytics with the config files",
      FIREBASE_FILES,
      ["@react-native-firebase/app", "@react-native-firebase/crashlytics"],
    ],
  ])("links %s", async (_title, files, expectedPackages) => {
    const packages = await listLinkedPackages(platform, { files });
    expect(packages).toContain("@rnmapbox/maps");
    expect(packages.filter((name) => name.includes("firebase")).sort()).toEqual(expectedPackages);
  });
});

test.each([
  ["a release without API_URL", { environment: { NODE_ENV: "production" } }, "A release build needs API_URL"],
  ["a release over HTTP", { environment: { ...RELEASE, API_URL: "http://graves.example" } }, "public https:// URL"],
  ["a release on localhost", { environment: { ...RELEASE, API_URL: "https://localhost" } }, "public https:// URL"],
  ["API_URL with a path", { environment: { API_URL: "https://graves.example/api" } }, "without a path"],
  ["a secret Mapbox token", { environment: { MAPBOX_TOKEN: "sk.test" } }, "must be a public token"],
  ["one Google client id", { environment: { GOOGLE_WEB_CLIENT_ID: "web" } }, "Set both"],
  ["one Firebase file", { files: { "google-services.json": "{}" } }, "Supply both"],
])("refuses %s", async (_title, options, expectedMessage) => {
  await expect(introspectConfig(options)).rejects.toThrow(expectedMessage);
});
