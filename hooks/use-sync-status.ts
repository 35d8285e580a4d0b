import { useStore } from "zustand";
import { listWaitingPhotos, type SyncStatus } from "@/services/sync/account-sync";
import { useOpenAccount } from "./use-account";
import { useTable } from "./use-records";

interface SyncBacklog {
  changeCount: number;
  /** Includes the failed photos. */
  photoCount: number;
  failedPhotoCount: number;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useOpenAccount().sync.status);
}

/** Counts what exists only on this device. */
export function useSyncBacklog(): SyncBacklog {
  const { database } = useOpenAccount();
  const changeCount = useStore(database.records, database.countUnsynced);
  const photos = useTable("photos");
  const graves = useTable("graves");
  const waitingPhotos = listWaitingPhotos({ photos, graves });
  return {
    changeCount,
    photoCount: waitingPhotos.length,
    failedPhotoCount: waitingPhotos.filter(({ uploadState }) => uploadState === "failed").length,
  };
}
