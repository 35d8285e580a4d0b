import type { Family, FamilyMember, FamilyRelation, Relatives } from "../../family";
import { mergePersonFields } from "../../person-merge";
import { forEachInChunks, type ProgressHandler, scaleProgress } from "../progress";
import type { GedcomContents } from "../types";
import { selectFocusPersonId } from "./focus-person";
import type { MatchResult } from "./match-people";

const GROUPS_BY_KIND: Record<FamilyRelation["kind"], keyof Relatives> = {
  parent: "children",
  spouse: "spouses",
  sibling: "explicitSiblings",
};

interface ExistingRecords {
  readonly family: Family;
  isRelationDeleted(id: string): boolean;
}

interface ImportPlan {
  /** The new people, and the existing ones that gain a value from the file. */
  people: FamilyMember[];
  relations: FamilyRelation[];
  /** The person on whom the tree opens after the import. */
  focusPersonId: string;
}

/**
 * Returns the records to save. `accepted` holds only the matches that the user accepted. A known person is left
 * unchanged, so importing a file again does not undo later edits.
 */
export async function planImport(
  contents: GedcomContents,
  accepted: MatchResult,
  { family, isRelationDeleted }: ExistingRecords,
  onProgress?: ProgressHandler,
): Promise<ImportPlan> {
  const existingIds = new Map(accepted.knownIds);
  accepted.matches.forEach(({ imported, existing }) => existingIds.set(imported.id, existing.id));
  const people = contents.people.filter(({ id }) => !existingIds.has(id));
  await forEachInChunks(accepted.matches, scaleProgress(onProgress, 0, 0.5), ({ imported, existing }) => {
    // Sync may have changed the person since the match was found.
    const survivor = family.getPerson(existing.id);
    const merged = mergePersonFields({ survivor: survivor ?? existing, duplicate: imported });
    if (JSON.stringify(merged) !== JSON.stringify(survivor)) {
      people.push(merged);
    }
  });

  const relations: FamilyRelation[] = [];
  await forEachInChunks(contents.relations, scaleProgress(onProgress, 0.5, 1), (relation) => {
    const fromId = existingIds.get(relation.fromPersonId);
    const toId = existingIds.get(relation.toPersonId);
    const existingLinks = fromId && toId ? family.getRelatives(fromId)[GROUPS_BY_KIND[relation.kind]] : [];
    const isSelfLink = fromId !== undefined && fromId === toId;
    // A deleted person is imported again with their relations, so this applies only when both people remain.
    const wasRemoved = fromId !== undefined && toId !== undefined && isRelationDeleted(relation.id);
    if (!isSelfLink && !wasRemoved && !existingLinks.some((link) => link.personId === toId)) {
      relations.push({
        ...relation,
        fromPersonId: fromId ?? relation.fromPersonId,
        toPersonId: toId ?? relation.toPersonId,
      });
    }
  });
  const focusId = selectFocusPersonId(contents);
  return { people, relations, focusPersonId: existingIds.get(focusId) ?? focusId };
}
