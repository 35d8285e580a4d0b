import type { Coordinates } from "@/domain/geo";
import type { LocationPermission } from "@/services/device/location";
import type { LibraryPermission } from "@/services/device/photo-library";

export const SIMULATOR_STORAGE_KEY = "candlewalk-simulator";

/** The state of the simulated phone. The control panel and the browser tests change it. */
export interface SimulatorState {
  position: Coordinates;
  accuracyM: number;
  positionSource: "simulated" | "browser" | "none";
  headingDegrees: number;
  hasCompass: boolean;
  locationPermission: LocationPermission;
  libraryPermission: LibraryPermission;
  cameraSource: "sample" | "library" | "webcam" | "denied";
  isOffline: boolean;
  isStorageFull: boolean;
  textScale: number;
  /** Overrides the server URL that the build embeds. */
  apiUrl?: string;
}

export const DEFAULT_SIMULATOR_STATE: SimulatorState = {
  position: { lat: 38.9125, lng: -77.058 },
  accuracyM: 5,
  positionSource: "simulated",
  headingDegrees: 0,
  hasCompass: true,
  locationPermission: "precise",
  libraryPermission: "all",
  cameraSource: "sample",
  isOffline: false,
  isStorageFull: false,
  textScale: 1,
};
