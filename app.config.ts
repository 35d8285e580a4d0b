import { existsSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} from "expo/config-plugins";

const APP_ID = "app.candlewalk";
const ICON_BACKGROUND_COLOR = "#0e0d0c";
const ACCENT_COLOR = "#944d00";
const ASYNC_STORAGE_SIZE_MB = 512;
const FIREBASE_FILES = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };
const DEVELOPMENT_API_URL = "http://localhost:3000";
const LOOPBACK_HOST = /^(localhost|127\.[\d.]+|\[::1\])$/;

function readSetting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

function readApiUrl(): URL {
  const value = readSetting("API_URL") ?? DEVELOPMENT_API_URL;
  const url = /^https?:\/\//i.test(value) && URL.canParse(value) ? new URL(value) : undefined;
  if (url?.pathname !== "/") {
    throw new Error(`API_URL must be an http:// or https:// URL without a path, but it is "${value}"`);
  }
  // Expo sets NODE_ENV to "production" when it bundles the JavaScript of a release build.
  if (process.env.NODE_ENV === "production" && (url.protocol !== "https:" || LOOPBACK_HOST.test(url.hostname))) {
    throw new Error(`A release build needs API_URL set to the server's public https:// URL, not "${value}"`);
  }
  return url;
}

function readMapboxToken(): string | undefined {
  const token = readSetting("MAPBOX_TOKEN");
  if (token && !token.startsWith("pk.")) {
    throw new Error('MAPBOX_TOKEN is embedded in the app, so it must be a public token, which starts with "pk."');
  }
  return token;
}

function readGoogleClientIds(): { webClientId: string; iosClientId: string } | undefined {
  const webClientId = readSetting("GOOGLE_WEB_CLIENT_ID");
  const iosClientId = readSetting("GOOGLE_IOS_CLIENT_ID");
  if (Boolean(webClientId) !== Boolean(iosClientId)) {
    throw new Error("Set both GOOGLE_WEB_CLIENT_ID and GOOGLE_IOS_CLIENT_ID, or neither");
  }
  return webClientId && iosClientId ? { webClientId, iosClientId } : undefined;
}

function hasFirebaseFiles(): boolean {
  const hasIosFile = existsSync(path.join(__dirname, FIREBASE_FILES.ios));
  const hasAndroidFile = existsSync(path.join(__dirname, FIREBASE_FILES.android));
  if (hasIosFile !== hasAndroidFile) {
    throw new Error(`Supply both ${FIREBASE_FILES.ios} and ${FIREBASE_FILES.android}, or neither`);
  }
  return hasIosFile;
}

const apiUrl = readApiUrl();
const googleClientIds = readGoogleClientIds();
const hasCrashlytics = hasFirebaseFiles();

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

/** expo-notifications bundles Firebase Messaging, which would register the phone once Firebase is configured. */
const withoutPushRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      "firebase_messaging_auto_init_enabled",
      "false",
    );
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

/** Expo's template and the libraries' manifests declare these. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "ACTIVITY_RECOGNITION",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

/** Never requested. expo-location links Core Motion, so App Store Connect rejects an upload without this text. */
const MOTION_USAGE_TEXT =
  "Candlewalk uses the compass to point you to a grave. It does not read your fitness activity.";

const plugins: NonNullable<ExpoConfig["plugins"]> = [
  "expo-router",
  "expo-background-task",
  "expo-font",
  "expo-image",
  "expo-status-bar",
  "@rnmapbox/maps",
  ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
  ["expo-secure-store", { faceIDPermission: false }],
  ["expo-sensors", { motionPermission: MOTION_USAGE_TEXT }],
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
      motionUsagePermission: MOTION_USAGE_TEXT,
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
  // ML Kit and Google Sign-In come from CocoaPods and share Google's utility libraries with Firebase. Taking Firebase
  // from Swift Package Manager, its default, would link those libraries twice.
  plugins.push(["@react-native-firebase/app", { ios: { disableSPM: true } }], "@react-native-firebase/crashlytics", [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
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
  primaryColor: ACCENT_COLOR,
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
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
  extra: { apiUrl: apiUrl.origin, mapboxToken: readMapboxToken(), googleClientIds, hasCrashlytics },
};

export default withoutPushRegistration(withoutPushEntitlement(withAsyncStorageSize(config)));
