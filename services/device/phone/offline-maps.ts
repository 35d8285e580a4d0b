import Mapbox from "@rnmapbox/maps";
import type { OfflineMaps } from "../offline-maps";
import { MAPBOX_STYLE_URLS } from "./mapbox-setup";

export function createPhoneOfflineMaps(mapboxReady: Promise<void>): OfflineMaps {
  return {
    async listPacks() {
      await mapboxReady;
      const packs = await Mapbox.offlineManager.getPacks();
      return Promise.all(
        packs.map(async (pack) => ({ name: pack.name, isComplete: (await pack.status()).percentage === 100 })),
      );
    },
    async downloadPack({ name, northEast, southWest }) {
      await mapboxReady;
      await new Promise<void>((resolve, reject) => {
        Mapbox.offlineManager
          .createPack(
            {
              name,
              styleURL: MAPBOX_STYLE_URLS.street,
              minZoom: 11,
              maxZoom: 16,
              bounds: [
                [northEast.lng, northEast.lat],
                [southWest.lng, southWest.lat],
              ],
            },
            (_pack, status) => status.percentage === 100 && resolve(),
            (_pack, error) => reject(new Error(error.message)),
          )
          .catch(reject);
      });
    },
    async deletePack(name) {
      await mapboxReady;
      await Mapbox.offlineManager.deletePack(name);
    },
  };
}
