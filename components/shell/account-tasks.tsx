import { useOfflinePackDownloads } from "@/hooks/use-offline-packs";
import { useInterruptedGraveReminder } from "@/hooks/use-unsaved-grave";

/** Runs the effects that last as long as an account is open, without re-rendering the navigator. */
export function AccountTasks(): null {
  useOfflinePackDownloads();
  useInterruptedGraveReminder();
  return null;
}
