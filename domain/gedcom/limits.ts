import { formatInteger } from "../text";
import { UserFacingError } from "../user-facing-error";

export const MAX_GEDCOM_MEGABYTES = 100;
export const MAX_GEDCOM_PEOPLE = 100_000;
export const MAX_GEDCOM_RELATIONS = 400_000;
export const MAX_RECORD_LINES = 100_000;
/** A shared note is copied to each person who refers to it, so the notes can be larger than the file. */
export const MAX_TOTAL_NOTES_LENGTH = 50_000_000;

/** `unit` completes the sentence "This file has more than 100 …". */
export function assertWithinLimit(value: number, limit: number, unit: string): void {
  if (value > limit) {
    throw new UserFacingError(
      `This file has more than ${formatInteger(limit)} ${unit}, which is the most that Candlewalk can import. ` +
        "Export one branch of the tree, and choose that file.",
    );
  }
}

export function assertGedcomSize(sizeBytes: number): void {
  assertWithinLimit(sizeBytes / 1_000_000, MAX_GEDCOM_MEGABYTES, "MB of data");
}
