import { Mutex } from "es-toolkit";
import { getLongitudeSpan, METERS_PER_DEGREE } from "@/domain/geo";
import type { Cemetery } from "@/domain/records";
import { runExclusively } from "@/utils/mutex";
import type { OfflineMaps, OfflinePackRegion } from "./device/offline-maps";

/** Covers the approach, and the graves of a cemetery that is larger than its recorded radius. */
const REGION_MARGIN_M = 1000;
const GRID_CELLS_PER_DEGREE = 100;

/** The device has one tile store, and a download continues after its caller is aborted. */
const tileStoreMutex = new Mutex();

/** The bounds snap outward to a grid and form the name, so a small edit to a cemetery keeps its pack. */
export function getPackRegion({ lat, lng, radiusM }: Pick<Cemetery, "lat" | "lng" | "radiusM">): OfflinePackRegion {
  const latSpan = (radiusM + REGION_MARGIN_M) / METERS_PER_DEGREE;
  const lngSpan = getLongitudeSpan(radiusM + REGION_MARGIN_M, lat);
  const snapDown = (degrees: number): number => Math.floor(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  const snapUp = (degrees: number): number => Math.ceil(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  const southWest = { lat: Math.max(snapDown(lat - latSpan), -90), lng: Math.max(snapDown(lng - lngSpan), -180) };
  const northEast = { lat: Math.min(snapUp(lat + latSpan), 90), lng: Math.min(snapUp(lng + lngSpan), 180) };
  return { name: [southWest.lat, southWest.lng, northEast.lat, northEast.lng].join("_"), southWest, northEast };
}

interface PackSyncOptions {
  signal: AbortSignal;
  onPackComplete: () => void;
}

/** Downloads the missing packs one at a time, then deletes the packs that are not in `regions`. */
export async function syncOfflinePacks(
  offlineMaps: OfflineMaps,
  regions: readonly OfflinePackRegion[],
  { signal, onPackComplete }: PackSyncOptions,
): Promise<void> {
  await runExclusively(tileStoreMutex, async () => {
    const packs = await offlineMaps.listPacks();
    const errors: unknown[] = [];
    for (const region of regions) {
      if (!signal.aborted && !packs.some((pack) => pack.name === region.name && pack.isComplete)) {
        await offlineMaps.downloadPack(region).then(onPackComplete, (error) => errors.push(error));
      }
    }
    // An outdated pack is kept until its replacement is complete.
    if (errors.length > 0) {
      throw new Error(`downloadPack() failed for ${errors.length} of ${regions.length} regions`, { cause: errors[0] });
    }
    for (const { name } of packs) {
      if (!signal.aborted && !regions.some((region) => region.name === name)) {
        await offlineMaps.deletePack(name);
      }
    }
  });
}
