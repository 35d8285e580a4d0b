export { matchPeople, type MatchResult, type PersonMatch } from "./import/match-people";
export { planImport } from "./import/plan-import";
export { summarizePeople } from "./import/summarize-people";
export { assertGedcomSize, MAX_GEDCOM_MEGABYTES, MAX_GEDCOM_PEOPLE } from "./limits";
export { type ProgressHandler, scaleProgress } from "./progress";
export { readGedcom } from "./read/read-gedcom";
export type { GedcomContents, GedcomWarning, GedcomWarningKind } from "./types";
export { listGraveBurials } from "./write/grave-burials";
export { writeGedcom } from "./write/write-gedcom";
