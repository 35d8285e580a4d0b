import { difference, isEqual, Mutex } from "es-toolkit";
import { z } from "zod";
import type { OpenAccount } from "@/services/accounts/account-manager";
import type { PhotoFiles } from "@/services/device/photo-files";
import { removePhotoFiles } from "@/services/photos/store-photo";
import { runExclusively } from "@/utils/mutex";

const DRAFTS_DOCUMENT = "proof-drafts";

const proofDraftSchema = z.object({
  favorId: z.string(),
  deadline: z.string(),
  photoIds: z.array(z.string()),
  note: z.string(),
});

/** Proof that is not sent yet. It survives a failed upload and a restart. */
export type ProofDraft = z.output<typeof proofDraftSchema>;

const documentMutex = new Mutex();

async function readDrafts({ database }: OpenAccount): Promise<ProofDraft[]> {
  return (await database.documents.read(DRAFTS_DOCUMENT, z.array(proofDraftSchema))) ?? [];
}

function listPhotoIds(drafts: readonly ProofDraft[]): string[] {
  return drafts.flatMap(({ photoIds }) => photoIds);
}

export interface ProofDrafts {
  findDraft(favorId: string): Promise<ProofDraft | null>;
  saveDraft(draft: ProofDraft): Promise<void>;
  removeDraft(favorId: string): Promise<void>;
  removeExpiredDrafts(now: string): Promise<void>;
}

export function createProofDrafts(account: OpenAccount, photoFiles: PhotoFiles): ProofDrafts {
  /** Also removes the files of the photos that no draft holds any more. */
  async function updateDrafts(transform: (drafts: ProofDraft[]) => ProofDraft[]): Promise<void> {
    await runExclusively(documentMutex, async () => {
      const drafts = await readDrafts(account);
      const nextDrafts = transform(drafts);
      if (!isEqual(drafts, nextDrafts)) {
        await account.database.documents.write(DRAFTS_DOCUMENT, nextDrafts);
        await removePhotoFiles(photoFiles, account.key, difference(listPhotoIds(drafts), listPhotoIds(nextDrafts)));
      }
    });
  }

  return {
    findDraft: async (favorId) => (await readDrafts(account)).find((draft) => draft.favorId === favorId) ?? null,
    saveDraft: (draft) =>
      updateDrafts((drafts) => [...drafts.filter(({ favorId }) => favorId !== draft.favorId), draft]),
    removeDraft: (favorId) => updateDrafts((drafts) => drafts.filter((draft) => draft.favorId !== favorId)),
    removeExpiredDrafts: (now) => updateDrafts((drafts) => drafts.filter(({ deadline }) => deadline > now)),
  };
}
