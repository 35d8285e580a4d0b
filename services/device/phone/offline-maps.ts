import Mapbox from "@rnmapbox/maps";
import { debounce } from "es-toolkit";
import { toLngLat } from "@/domain/map/shapes";
import type { OfflineMaps, OfflinePackRegion } from "../offline-maps";
import { MAPBOX_STYLE_URLS } from "./mapbox-setup";

const MIN_PACK_ZOOM = 11;
/** The map scales vector tiles for the zoom levels above this one. */
const MAX_PACK_ZOOM = 16;
/** offlineManager drops the events that arrive before `createPack` resolves, so a download can end without one. */
const PROGRESS_TIMEOUT_MS = 120_000;

async function createPackAndWait({ name, northEast, southWest }: OfflinePackRegion): Promise<void> {
  const timeoutController = new AbortController();
  try {
    await new Promise<void>((resolve, reject) => {
      const restartTimeout = debounce(
        () => reject(new Error(`Pack "${name}" reported no progress for ${PROGRESS_TIMEOUT_MS} ms`)),
        PROGRESS_TIMEOUT_MS,
        { signal: timeoutController.signal },
      );
      restartTimeout();
      Mapbox.offlineManager
        .createPack(
          {
            name,
            styleURL: MAPBOX_STYLE_URLS.street,
            minZoom: MIN_PACK_ZOOM,
            maxZoom: MAX_PACK_ZOOM,
            bounds: [toLngLat(northEast), toLngLat(southWest)],
          },
          (_pack, status) => (status.percentage === 100 ? resolve() : restartTimeout()),
          (_pack, error) => reject(new Error(error.message)),
        )
        .catch(reject);
    });
  } finally {
    timeoutController.abort();
    Mapbox.offlineManager.unsubscribe(name);
  }
}

export function createPhoneOfflineMaps(mapboxReady: Promise<void>): OfflineMaps {
  async function deletePack(name: string): Promise<void> {
    await mapboxReady;
    await Mapbox.offlineManager.deletePack(name);
  }

  return {
    async listPacks() {
      await mapboxReady;
      const packs = await Mapbox.offlineManager.getPacks();
      return Promise.all(
        packs.map(async (pack) => {
          // offlineManager also lists a failed pack that has no tile region, for which `status` rejects.
          const status = await pack.status().catch(() => null);
          return { name: pack.name, isComplete: status?.percentage === 100 };
        }),
      );
    },
    async downloadPack(region) {
      // `createPack` throws for an existing name, which an interrupted download leaves behind.
      await deletePack(region.name);
      await createPackAndWait(region);
    },
    deletePack,
  };
}
