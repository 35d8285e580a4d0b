import type { FamilyMember } from "../../family";
import { sanitizeText } from "../../records";
import type { ReadContext } from "./context";
import type { GedcomNode } from "./node";

/** A person whose pointers are not resolved yet, because they may refer to records later in the file. */
export interface IndividualDraft {
  /** The position among the people of the file. */
  readonly index: number;
  readonly person: FamilyMember;
  /** Facts that have no field, such as "Birth date: BET 1900 AND 1910". They go into the notes. */
  readonly factLines: string[];
  readonly noteNodes: GedcomNode[];
  /** `FAMC`, `FAMS` and `ADOP` structures. */
  readonly familyLinks: GedcomNode[];
  /** The number of `FAMC` pointers that resolve to a family. */
  parentFamilyCount: number;
  /** The `PLAC` value and `MAP` structure of the first burial. */
  burialLocation: { place: string; mapNode: GedcomNode | undefined } | undefined;
}

export function addFactLine(draft: IndividualDraft, label: string, text: string): void {
  if (text !== "") {
    draft.factLines.push(`${label}: ${text}`);
  }
}

export function truncateText(text: string, maxLength: number): string {
  return `${sanitizeText(text.slice(0, maxLength - 1))}…`;
}

/** Returns `text` within `maxLength`. When it is longer, the full text is kept in the notes under `label`. */
export function fitField(
  text: string,
  maxLength: number,
  label: string,
  draft: IndividualDraft,
  context: ReadContext,
): string {
  if (text.length <= maxLength) {
    return text;
  }
  addFactLine(draft, label, text);
  context.addWarning("longValueInNotes");
  return truncateText(text, maxLength);
}
