import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { getLocalDate } from "@/domain/trip";

/** Returns the local date as YYYY-MM-DD. It is read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(focusManager.subscribe, () => getLocalDate(Date.now()));
}
