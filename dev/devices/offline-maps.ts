import { delay } from "es-toolkit";
import { createStore, del, keys, set } from "idb-keyval";
import type { OfflineMaps } from "@/services/device/offline-maps";

const DOWNLOAD_DURATION_MS = 1000;
const objectStore = createStore("candlewalk-offline-maps", "regions");

/** Records the requested regions. The browser build has no tiles to download. */
export const browserOfflineMaps: OfflineMaps = {
  listPacks: async () => (await keys<string>(objectStore)).map((name) => ({ name, isComplete: true })),
  async downloadPack(region) {
    await delay(DOWNLOAD_DURATION_MS);
    await set(region.name, region, objectStore);
  },
  deletePack: (name) => del(name, objectStore),
};
