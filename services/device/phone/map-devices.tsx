import type { Devices } from "../devices";
import type { Basemap } from "@/store/map-preferences";
import { MapboxView } from "./map-view";
import { initializeMapbox, isStyleReachable, MAPBOX_STYLE_URLS } from "./mapbox-setup";
import { createPhoneOfflineMaps } from "./offline-maps";

/** Without `accessToken`, Mapbox is never initialized or mounted. */
export function createPhoneMapDevices(accessToken: string | undefined): Pick<Devices, "MapView" | "offlineMaps"> {
  if (!accessToken) {
    return { MapView: null, offlineMaps: null };
  }
  const mapboxReady = initializeMapbox(accessToken);
  const offlineMaps = createPhoneOfflineMaps(mapboxReady);

  const isBasemapAvailable = async (basemap: Basemap): Promise<boolean> => {
    const packs = basemap === "street" ? await offlineMaps.listPacks().catch(() => []) : [];
    return packs.some((pack) => pack.isComplete) || isStyleReachable(MAPBOX_STYLE_URLS[basemap], accessToken);
  };

  return {
    MapView: (props) => <MapboxView {...props} mapboxReady={mapboxReady} isBasemapAvailable={isBasemapAvailable} />,
    offlineMaps,
  };
}
