import type { Devices } from "@/services/device/devices";
import { showSnackbar } from "@/store/snackbar-store";
import { browserCamera } from "./camera";
import { simulatedCompass } from "./compass";
import { BrowserDatePicker } from "./date-picker";
import { browserGoogleSignIn } from "./google-sign-in";
import { simulatedLocation } from "./location";
import { MapLibreView } from "./map-view";
import { browserNetwork } from "./network";
import { browserOfflineMaps } from "./offline-maps";
import { browserPhotoFiles } from "./photo-files";
import { browserPhotoLibrary } from "./photo-library";
import { browserPushChannel } from "./push-channel";
import { browserSharing } from "./sharing";
import { browserSecureStorage, browserStorage } from "./storage";
import { browserTextRecognizer } from "./text-recognizer";

export const browserDevices: Devices = {
  storage: browserStorage,
  secureStorage: browserSecureStorage,
  network: browserNetwork,
  push: browserPushChannel,
  location: simulatedLocation,
  compass: simulatedCompass,
  MapView: MapLibreView,
  offlineMaps: browserOfflineMaps,
  camera: browserCamera,
  photoLibrary: browserPhotoLibrary,
  photoFiles: browserPhotoFiles,
  textRecognizer: browserTextRecognizer,
  DatePicker: BrowserDatePicker,
  sharing: browserSharing,
  googleSignIn: browserGoogleSignIn,
  crashReporter: { reportError: console.error },
  openSettings: async () => showSnackbar("Change permissions in the simulated phone's panel."),
};
