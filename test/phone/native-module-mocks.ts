import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-google-signin/google-signin", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({ __esModule: true, default: () => null }));
jest.mock("@rnmapbox/maps", () => require("./mapbox-mock").createMapboxMock());
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("@shopify/react-native-skia", () => new Proxy({}, { get: () => () => null }));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
// Metro compiles the theme, so it does not exist under Jest.
jest.mock("uniwind", () => ({ useCSSVariable: () => "#000000" }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-sensors", () => ({ Magnetometer: { isAvailableAsync: async () => false } }));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  async watchPositionAsync(_options, onLocation) {
    const { lat, lng } = require("../support/record-builders").getPositionAt(0, 0);
    onLocation({ coords: { latitude: lat, longitude: lng, accuracy: 5 }, timestamp: Date.now() });
    return { remove() {} };
  },
  async watchHeadingAsync(_onHeading, onError) {
    onError("Heading updates not available");
    return { remove() {} };
  },
}));
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {}, unregisterTaskAsync: async () => {} }));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-media-library", () => ({}));
jest.mock("@/services/device/phone/build-settings", () => ({
  readBuildSettings: () => ({ apiUrl: "http://localhost:3000", mapboxToken: "pk.token", hasCrashlytics: false }),
}));

global.fetch = () => Promise.reject(new TypeError("Network request failed"));
