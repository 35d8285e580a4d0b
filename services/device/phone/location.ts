import * as Location from "expo-location";
import type { PositionFix } from "@/domain/geo";
import type { LocationPermission, LocationProvider } from "../location";

const UNKNOWN_ACCURACY_M = 100;
// Lower accuracies report only after 25 to 100 m of movement on Android.
const WATCH_OPTIONS = { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 };

function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
    timestampMs: timestamp,
  };
}

/**
 * Android's prompts send the app to the background, and its return restarts the watch. Each prompt is therefore shown at
 * most once per launch, or declining it would reopen it.
 */
export function createPhoneLocation(): LocationProvider {
  let hasRequestedPermission = false;
  let hasStartedWatch = false;

  function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
    if (response.granted) {
      return response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced"
        ? "approximate"
        : "precise";
    }
    // Android reports "Ask every time" and an expired "Only this time" as denied, with `canAskAgain`.
    const canPrompt = response.status === "undetermined" || (response.canAskAgain && !hasRequestedPermission);
    return canPrompt ? "undetermined" : "denied";
  }

  return {
    getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
    async requestPermission() {
      hasRequestedPermission = true;
      return toLocationPermission(await Location.requestForegroundPermissionsAsync());
    },
    watchPosition(onFix) {
      const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog: !hasStartedWatch };
      hasStartedWatch = true;
      return Location.watchPositionAsync(options, (location) => onFix(toPositionFix(location)));
    },
  };
}
