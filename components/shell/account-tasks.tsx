import { useOfflinePackDownloads } from "@/hooks/use-offline-packs";
import { useExpiredProofDraftCleanup } from "@/hooks/use-proof-draft";
import { usePushMessages } from "@/hooks/use-push-messages";
import { useInterruptedGraveReminder } from "@/hooks/use-unsaved-grave";
import { useVisitResumption } from "@/hooks/use-visit-resumption";

/** Runs the effects that last as long as an account is open, without re-rendering the navigator. */
export function AccountTasks(): null {
  useOfflinePackDownloads();
  useInterruptedGraveReminder();
  useVisitResumption();
  usePushMessages();
  useExpiredProofDraftCleanup();
  return null;
}
