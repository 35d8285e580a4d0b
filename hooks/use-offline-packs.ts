import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import type { Cemetery } from "@/domain/records";
import { getPackRegion, syncOfflinePacks } from "@/services/offline-packs";
import { useDevices } from "./use-app-services";
import { useIsOnline } from "./use-app-status";
import { useCemeteriesWithGraves } from "./use-cemeteries";

const PACK_LIST_KEY = ["offline-packs"];

/** Keeps an offline map of each cemetery with graves. The query waits for a connection and retries after a failure. */
export function useOfflinePackDownloads(): UseQueryResult<null> {
  const { offlineMaps } = useDevices();
  const regions = uniqBy(useCemeteriesWithGraves().map(getPackRegion), (region) => region.name);
  return useQuery({
    queryKey: ["offline-pack-downloads", regions.map((region) => region.name).sort()],
    queryFn: offlineMaps
      ? async ({ client, signal }) => {
          const reloadPackList = (): Promise<void> => client.invalidateQueries({ queryKey: PACK_LIST_KEY });
          const options = { signal, onPackComplete: reloadPackList };
          await syncOfflinePacks(offlineMaps, regions, options).finally(reloadPackList);
          return null;
        }
      : skipToken,
    networkMode: "online",
    retry: 3,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export type OfflinePackStatus = "ready" | "downloading" | "offline" | "failed";

interface OfflinePack {
  /** `null` while it is unknown, and in a build without maps. */
  status: OfflinePackStatus | null;
  retryDownload(): void;
}

export function useOfflinePack(cemetery: Cemetery): OfflinePack {
  const { offlineMaps } = useDevices();
  const isOnline = useIsOnline();
  const { fetchStatus, refetch } = useOfflinePackDownloads();
  const { data: packs } = useQuery({
    queryKey: PACK_LIST_KEY,
    queryFn: offlineMaps ? () => offlineMaps.listPacks() : skipToken,
    networkMode: "always",
  });

  function getStatus(): OfflinePackStatus | null {
    if (!packs) {
      return null;
    }
    const { name } = getPackRegion(cemetery);
    if (packs.some((pack) => pack.name === name && pack.isComplete)) {
      return "ready";
    }
    if (!isOnline) {
      return "offline";
    }
    return fetchStatus === "idle" ? "failed" : "downloading";
  }

  return { status: getStatus(), retryDownload: () => void refetch() };
}
