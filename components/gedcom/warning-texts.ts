import type { GedcomWarningKind } from "@/domain/gedcom";
import { MAX_NOTES_LENGTH } from "@/domain/records";
import { formatCount, formatInteger } from "@/domain/text";

export type WarningGroup = "problem" | "inNotes" | "omitted";

interface WarningText {
  group: WarningGroup;
  formatTitle: (count: number) => string;
  message?: string;
}

/** In display order. */
export const WARNING_TEXTS: Record<GedcomWarningKind, WarningText> = {
  missingTrailer: {
    group: "problem",
    formatTitle: () => "The file may be incomplete",
    message: "It has no end marker. If people are missing, export or download it again.",
  },
  undecodableCharacter: {
    group: "problem",
    formatTitle: (count) => `${formatCount(count, "entry has", "entries have")} unreadable letters`,
    message: "The file is not in the character set that it names. Export it again as UTF-8 to keep them.",
  },
  unknownPedigree: {
    group: "problem",
    formatTitle: (count) => `${formatCount(count, "parent link")} of an unknown kind`,
    message: "They are added as birth parents.",
  },
  dateInNotes: {
    group: "inNotes",
    formatTitle: (count) => formatCount(count, "date"),
    message: "Ranges, other calendars, unclear dates and burial dates, as written.",
  },
  nameInNotes: {
    group: "inNotes",
    formatTitle: (count) => formatCount(count, "other name"),
    message: "Nicknames, other spellings and endings such as Jr.",
  },
  longValueInNotes: {
    group: "inNotes",
    formatTitle: (count) => formatCount(count, "very long name or place", "very long names or places"),
  },
  omittedFamilyFact: {
    group: "omitted",
    formatTitle: (count) => formatCount(count, "family event"),
    message: "Such as weddings and divorces. Spouses stay linked.",
  },
  omittedFact: {
    group: "omitted",
    formatTitle: (count) => formatCount(count, "other fact"),
    message: "Such as occupations and residences.",
  },
  omittedSource: { group: "omitted", formatTitle: (count) => formatCount(count, "source") },
  omittedMedia: {
    group: "omitted",
    formatTitle: (count) => formatCount(count, "photo or document", "photos and documents"),
  },
  invalidLink: {
    group: "omitted",
    formatTitle: (count) => formatCount(count, "broken link"),
    message: "To a person, family or note that is missing or does not fit.",
  },
  malformedLine: { group: "omitted", formatTitle: (count) => formatCount(count, "damaged line") },
  truncatedNotes: {
    group: "omitted",
    formatTitle: (count) => `The end of ${formatCount(count, "very long note")}`,
    message: `A person's notes hold ${formatInteger(MAX_NOTES_LENGTH)} characters.`,
  },
};
