import { uniq } from "es-toolkit";
import { MAX_NOTES_LENGTH, sanitizeText } from "../../records";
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

/** Sets the person's `notes`. The fact lines come first, so that truncation does not remove them. */
export function assignNotes(
  { person, factLines, noteNodes }: IndividualDraft,
  sharedNotes: ReadonlyMap<string, string>,
  context: ReadContext,
): void {
  if (factLines.length === 0 && noteNodes.length === 0) {
    return;
  }
  let notes = factLines.join("\n");
  const paragraphs = noteNodes.map((node) => resolveNote(node, sharedNotes, context));
  for (const paragraph of paragraphs.length > 1 ? uniq(paragraphs) : paragraphs) {
    if (paragraph !== "" && notes.length <= MAX_NOTES_LENGTH) {
      notes = notes === "" ? paragraph : `${notes}\n\n${paragraph}`;
    }
  }
  if (notes.length > MAX_NOTES_LENGTH) {
    context.addWarning("truncatedNotes");
    person.notes = truncateText(notes, MAX_NOTES_LENGTH);
  } else if (notes !== "") {
    person.notes = notes;
  }
}
