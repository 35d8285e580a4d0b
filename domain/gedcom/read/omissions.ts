import { PERSON_ID_TAG } from "../conventions";
import type { ReadContext } from "./context";
import type { GedcomNode } from "./node";

/** Identifiers, change dates and other bookkeeping of the exporting program, which users do not miss. */
const BOOKKEEPING_TAGS = new Set(
  `AFN ANCI CHAN CREA DESI EXID FSID REFN RESN RFN RIN SUBM UID
  _APID _COLOR _FSFTID _FSID _PHOTO _UID _UPD _MSTAT _STAT ${PERSON_ID_TAG}`.split(/\s+/),
);

/** Counts a structure that is not imported. A pointer to a source or media record is counted with that record. */
export function countOmission(node: GedcomNode, kind: "omittedFact" | "omittedFamilyFact", context: ReadContext): void {
  if (node.tag === "SOUR" || node.tag === "OBJE") {
    if (!node.value.startsWith("@")) {
      context.addWarning(node.tag === "SOUR" ? "omittedSource" : "omittedMedia");
    }
  } else if (!BOOKKEEPING_TAGS.has(node.tag)) {
    context.addWarning(kind);
  }
}
