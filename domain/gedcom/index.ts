export { readGedcom } from "./read/read-gedcom";
export type { Burial, GedcomContents, GedcomWarning, GedcomWarningKind } from "./types";
export { writeGedcom } from "./write/write-gedcom";
