import * as Location from "expo-location";
import type { LocationPermission, LocationProvider } from "../location";

const UNKNOWN_ACCURACY_M = 100;

function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.status === "undetermined" ? "undetermined" : "denied";
  }
  return response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced" ? "approximate" : "precise";
}

export const phoneLocation: LocationProvider = {
  getPermission: async () => toLocationPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toLocationPermission(await Location.requestForegroundPermissionsAsync()),
  watchPosition: (onFix) =>
    Location.watchPositionAsync(
      // Lower accuracies report only after 25 to 100 m of movement on Android.
      { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 },
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy && coords.accuracy > 0 ? coords.accuracy : UNKNOWN_ACCURACY_M,
          timestampMs: timestamp,
        }),
    ),
};
