import { useQuery } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { useEffect, useMemo } from "react";
import { createProofDrafts, type ProofDraft, type ProofDrafts } from "@/services/favors/proof-drafts";
import { useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";

export function useProofDrafts(): ProofDrafts {
  const account = useOpenAccount();
  const { photoFiles } = useDevices();
  return useMemo(() => createProofDrafts(account, photoFiles), [account, photoFiles]);
}

/** Returns `undefined` while reading, and `null` when there is nothing to restore. */
export function useStoredProofDraft(favorId: string): ProofDraft | null | undefined {
  const drafts = useProofDrafts();
  const { data, isError } = useQuery({
    queryKey: ["proof-draft", favorId],
    queryFn: () => drafts.findDraft(favorId),
    networkMode: "always",
    gcTime: 0,
  });
  return isError ? null : data;
}

export function useExpiredProofDraftCleanup(): void {
  const drafts = useProofDrafts();
  useEffect(() => {
    // A failure only postpones the cleanup to the next start.
    drafts.removeExpiredDrafts(new Date().toISOString()).catch(noop);
  }, [drafts]);
}
