import type { Camera } from "./camera";
import type { Compass } from "./compass";
import type { CrashReporter } from "./crash-reporter";
import type { DatePickerComponent } from "./date-picker";
import type { GoogleSignIn } from "./google-sign-in";
import type { KeyValueStorage, SecureStorage } from "./key-value-storage";
import type { LocationProvider } from "./location";
import type { MapViewComponent } from "./map";
import type { Network } from "./network";
import type { OfflineMaps } from "./offline-maps";
import type { PhotoFiles } from "./photo-files";
import type { PhotoLibrary } from "./photo-library";
import type { PushChannel } from "./push-channel";
import type { Sharing } from "./sharing";
import type { TextRecognizer } from "./text-recognizer";

/** What an entry point passes to `mount`. A member is `null` when the build has no configuration for it. */
export interface Devices {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: Network;
  push: PushChannel;
  location: LocationProvider;
  compass: Compass;
  MapView: MapViewComponent | null;
  offlineMaps: OfflineMaps | null;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoFiles: PhotoFiles;
  textRecognizer: TextRecognizer;
  DatePicker: DatePickerComponent;
  sharing: Sharing;
  googleSignIn: GoogleSignIn | null;
  crashReporter: CrashReporter | null;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
