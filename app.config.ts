import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, type ConfigPlugin, withEntitlementsPlist, withGradleProperties } from "expo/config-plugins";

const APP_ID = "app.candlewalk";
const ICON_BACKGROUND_COLOR = "#0e0d0c";
const ASYNC_STORAGE_SIZE_MB = 512;
const FIREBASE_FILES = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };

const { API_URL, MAPBOX_TOKEN, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = process.env;
const apiUrl = new URL(API_URL ?? "http://localhost:3000");
const hasCrashlytics = Object.values(FIREBASE_FILES).every(existsSync);
const googleClientIds =
  GOOGLE_WEB_CLIENT_ID && GOOGLE_IOS_CLIENT_ID
    ? { webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID }
    : undefined;

/** Android's default total of 6 MB holds only a few thousand people. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return mod;
  });

/** Notifications are local, but the expo-notifications plugin always adds the remote push entitlement. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig["ios"]>["privacyManifests"]>;
type CollectedDataType = NonNullable<PrivacyManifest["NSPrivacyCollectedDataTypes"]>[number];

function declareCollectedData(dataType: string, isLinkedToUser: boolean): CollectedDataType {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  };
}

const LINKED_DATA_TYPES = [
  "PreciseLocation",
  "EmailAddress",
  "Name",
  "PhotosorVideos",
  "OtherUserContent",
  "UserID",
  "DeviceID",
];

const plugins: NonNullable<ExpoConfig["plugins"]> = [
  "expo-router",
  "expo-background-task",
  "expo-font",
  "expo-image",
  "expo-notifications",
  "expo-status-bar",
  "@rnmapbox/maps",
  ["expo-secure-store", { faceIDPermission: false }],
  ["expo-sensors", { motionPermission: false }],
  [
    "expo-splash-screen",
    { image: "./assets/icon-foreground.png", imageWidth: 240, backgroundColor: ICON_BACKGROUND_COLOR },
  ],
  [
    "expo-camera",
    {
      cameraPermission: "Candlewalk uses the camera to photograph headstones and candles.",
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission: "Candlewalk uses your location to pin graves and guide you to them.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    "expo-media-library",
    {
      photosPermission:
        "Candlewalk reads the photos you choose, with where and when they were taken, to record graves.",
      savePhotosPermission: false,
      isAccessMediaLocationEnabled: true,
      preventAutomaticLimitedAccessAlert: true,
      granularPermissions: ["photo"],
    },
  ],
];
if (googleClientIds) {
  const iosUrlScheme = googleClientIds.iosClientId.split(".").reverse().join(".");
  plugins.push(["@react-native-google-signin/google-signin", { iosUrlScheme }]);
}
if (hasCrashlytics) {
  plugins.push("@react-native-firebase/app", "@react-native-firebase/crashlytics", [
    "expo-build-properties",
    { ios: { useFrameworks: "dynamic" } },
  ]);
}

const config: ExpoConfig = {
  name: "Candlewalk",
  slug: "candlewalk",
  version: "1.0.0",
  scheme: "candlewalk",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: [`applinks:${apiUrl.hostname}`],
    googleServicesFile: hasCrashlytics ? FIREBASE_FILES.ios : undefined,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // Records that are not synced yet exist only on the phone, so they belong in its backup.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...LINKED_DATA_TYPES.map((dataType) => declareCollectedData(dataType, true)),
        declareCollectedData("CrashData", false),
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: ICON_BACKGROUND_COLOR },
    googleServicesFile: hasCrashlytics ? FIREBASE_FILES.android : undefined,
    blockedPermissions: ["ACTIVITY_RECOGNITION", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "WRITE_EXTERNAL_STORAGE"].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: apiUrl.hostname, pathPrefix: "/g/" }],
      },
    ],
  },
  plugins,
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: apiUrl.origin, mapboxToken: MAPBOX_TOKEN, googleClientIds, hasCrashlytics },
};

export default withoutPushEntitlement(withAsyncStorageSize(config));
