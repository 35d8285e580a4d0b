import { MAX_NOTES_LENGTH, sanitizeText } from "../../records";
import { assertWithinLimit, MAX_TOTAL_NOTES_LENGTH } from "../limits";
import type { ReadContext } from "./context";
import { convertHtmlToText, isHtml } from "./html";
import { type IndividualDraft, truncateText } from "./individual-draft";
import { type GedcomNode, getChildValue, VOID_POINTER } from "./node";

const POINTER = /^@[^@\s]+@$/;

/** Returns the text of an inline note or of a shared note's record. */
export function readNoteText(node: GedcomNode, context: ReadContext): string {
  const text = context.readText(node);
  const hasMarkup = !context.isOwnExport && (getChildValue(node, "MIME") === "text/html" || isHtml(text));
  return hasMarkup ? sanitizeText(convertHtmlToText(text)) : text;
}

function resolveNote(node: GedcomNode, sharedNotes: ReadonlyMap<string, string>, context: ReadContext): string {
  const pointer = node.value.trim();
  if (!POINTER.test(pointer)) {
    return readNoteText(node, context);
  }
  if (!sharedNotes.has(pointer) && pointer !== VOID_POINTER) {
    context.addWarning("invalidLink");
  }
  return sharedNotes.get(pointer) ?? "";
}

/** Sets each person's `notes`. The fact lines come first, so that truncation does not remove them. */
export function assignNotes(
  drafts: readonly IndividualDraft[],
  sharedNotes: ReadonlyMap<string, string>,
  context: ReadContext,
): void {
  let totalLength = 0;
  for (const { person, factLines, noteNodes } of drafts) {
    let notes = factLines.join("\n");
    if (noteNodes.length > 0) {
      const paragraphs = new Set([notes, ...noteNodes.map((node) => resolveNote(node, sharedNotes, context))]);
      notes = Array.from(paragraphs).filter(Boolean).join("\n\n");
      totalLength += notes.length;
      assertWithinLimit(totalLength, MAX_TOTAL_NOTES_LENGTH, "characters of notes");
    }
    if (notes.length > MAX_NOTES_LENGTH) {
      context.addWarning("truncatedNotes");
      person.notes = truncateText(notes, MAX_NOTES_LENGTH);
    } else if (notes !== "") {
      person.notes = notes;
    }
  }
}
