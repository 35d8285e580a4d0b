import { z } from "zod";
import { graveDraftSchema } from "@/domain/grave";
import type { DocumentStore } from "./database/document-store";

const LATEST_TARGET_DOCUMENT = "unsaved-grave-latest";

/** What a grave form was opened for: an existing grave, a new grave for a person, or neither. */
const formTargetSchema = z.object({ graveId: z.string().optional(), personId: z.string().optional() });
// A form can hold text that is over its limit, which must be restored too.
const unvalidatedDraftSchema = graveDraftSchema.extend({ plotNote: z.string(), notes: z.string() });
const unsavedGraveSchema = z.object({ draft: unvalidatedDraftSchema, original: graveDraftSchema });

export type GraveFormTarget = z.output<typeof formTargetSchema>;
export type UnsavedGrave = z.output<typeof unsavedGraveSchema>;

function getDocumentName({ graveId, personId }: GraveFormTarget): string {
  return `unsaved-grave/${graveId ?? personId ?? "new"}`;
}

export function readUnsavedGrave(documents: DocumentStore, target: GraveFormTarget): Promise<UnsavedGrave | null> {
  return documents.read(getDocumentName(target), unsavedGraveSchema);
}

export async function writeUnsavedGrave(
  documents: DocumentStore,
  target: GraveFormTarget,
  value: UnsavedGrave,
): Promise<void> {
  await Promise.all([documents.write(getDocumentName(target), value), documents.write(LATEST_TARGET_DOCUMENT, target)]);
}

export function removeUnsavedGrave(documents: DocumentStore, target: GraveFormTarget): Promise<void> {
  return documents.remove(getDocumentName(target));
}

/** Returns the form that had unsaved changes when the app was killed. */
export async function findInterruptedGraveForm(documents: DocumentStore): Promise<GraveFormTarget | null> {
  const target = await documents.read(LATEST_TARGET_DOCUMENT, formTargetSchema);
  return target && (await readUnsavedGrave(documents, target)) ? target : null;
}
