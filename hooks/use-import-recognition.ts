import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { isUnread } from "@/domain/import";
import { recognizePhotos } from "@/services/import/recognize-photos";
import type { TaskProgress } from "@/services/import/task-options";
import type { ImportStore } from "@/store/import-store";
import { useDevices } from "./use-app-services";

interface ImportRecognition {
  /** `null` when every photo is read. */
  progress: TaskProgress | null;
  isStopped: boolean;
  setIsStopped(isStopped: boolean): void;
}

/** Reads the headstones of `store` in the background, except while `isSuspended`. */
export function useImportRecognition(store: ImportStore, isSuspended: boolean): ImportRecognition {
  const devices = useDevices();
  const [isStopped, setIsStopped] = useState(false);
  const { groups } = useStore(store);
  const photos = groups.flatMap((group) => (group.decision === "discarded" ? [] : group.photos));
  const unreadCount = photos.filter(isUnread).length;
  const isRunning = unreadCount > 0 && !isStopped && !isSuspended;

  useEffect(() => {
    const controller = new AbortController();
    if (isRunning) {
      void recognizePhotos(devices, store, controller.signal);
    }
    return () => controller.abort();
  }, [devices, isRunning, store]);

  return {
    progress: unreadCount > 0 ? { completedCount: photos.length - unreadCount, totalCount: photos.length } : null,
    isStopped,
    setIsStopped,
  };
}
