import { Linking, Platform } from "react-native";
import type { Coordinates } from "@/domain/geo";
import { UserFacingError } from "@/domain/user-facing-error";

/** Passes only the coordinates, so no name leaves the app. */
export async function openMapsApp({ lat, lng }: Coordinates): Promise<void> {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const url =
    Platform.OS === "android" ? `geo:${destination}?q=${destination}` : `https://maps.apple.com/?daddr=${destination}`;
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new UserFacingError("No maps app could be opened on this phone.", { cause });
  }
}
