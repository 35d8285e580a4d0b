import Mapbox from "@rnmapbox/maps";
import type { Basemap } from "@/store/map-preferences";

/** One street style serves both themes, so one offline pack covers both. */
export const MAPBOX_STYLE_URLS: Record<Basemap, string> = {
  street: "mapbox://styles/mapbox/outdoors-v12",
  satellite: "mapbox://styles/mapbox/satellite-streets-v12",
};

/** Must resolve before any other Mapbox call: Android crashes when a map is created without a token. */
export async function initializeMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
  // Android creates a map inside this call, so it follows the token.
  Mapbox.setTelemetryEnabled(false);
}

/** A connected phone can still be behind a captive portal or out of data, where Mapbox's style would stay blank. */
export async function isStyleReachable(styleUrl: string, accessToken: string): Promise<boolean> {
  const url = styleUrl.replace("mapbox://styles/", "https://api.mapbox.com/styles/v1/");
  const response = await fetch(`${url}?access_token=${accessToken}`).catch(() => null);
  return response?.ok ?? false;
}
