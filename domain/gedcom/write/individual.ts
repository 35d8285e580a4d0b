import { MONTH_NAMES } from "../../life-date";
import type { DateQualifier } from "../../records";
import { PERSON_ID_TAG } from "../conventions";
import type { Burial, ExportedPerson, WithNullableFields } from "../types";
import { formatTextLines } from "./lines";

const DATE_KEYWORDS: Record<DateQualifier, string> = { about: "ABT", before: "BEF", after: "AFT" };
/** `String` switches to exponent notation below this magnitude, which GEDCOM does not allow. */
const MIN_DEGREES = 1e-6;

function formatName(given: string, surname: string, type?: "birth" | "married"): string[] {
  // A slash delimits the surname, so only `GIVN` and `SURN` can hold a name that contains one.
  return [
    ...formatTextLines(1, "NAME", `${given.replaceAll("/", " ")} /${surname.replaceAll("/", " ")}/`),
    ...(type ? [`2 TYPE ${type}`] : []),
    ...(given ? formatTextLines(2, "GIVN", given) : []),
    ...(surname ? formatTextLines(2, "SURN", surname) : []),
  ];
}

/** Genealogy programs expect the birth name first. */
function formatNames({ givenName, familyName, birthName }: ExportedPerson): string[] {
  return birthName
    ? [...formatName(givenName, birthName, "birth"), ...formatName(givenName, familyName, "married")]
    : formatName(givenName, familyName);
}

function formatDate(date: string, qualifier?: DateQualifier | null): string {
  const [year, month, day] = date.split("-").map(Number);
  const monthKeyword = MONTH_NAMES[month - 1]?.slice(0, 3).toUpperCase();
  return [qualifier && DATE_KEYWORDS[qualifier], day, monthKeyword, year].filter(Boolean).join(" ");
}

function formatLifeEvent(
  tag: string,
  date?: string | null,
  qualifier?: DateQualifier | null,
  place?: string | null,
): string[] {
  const details = [
    ...(date ? [`2 DATE ${formatDate(date, qualifier)}`] : []),
    ...(place ? formatTextLines(2, "PLAC", place) : []),
  ];
  return details.length > 0 ? [`1 ${tag}`, ...details] : [];
}

function formatDegrees(degrees: number, positivePrefix: string, negativePrefix: string): string {
  const magnitude = Math.abs(degrees);
  return `${degrees < 0 ? negativePrefix : positivePrefix}${magnitude < MIN_DEGREES ? 0 : magnitude}`;
}

function formatBurial({ place, lat, lng }: WithNullableFields<Omit<Burial, "personId">>): string[] {
  const mapLines =
    typeof lat === "number" && typeof lng === "number"
      ? ["3 MAP", `4 LATI ${formatDegrees(lat, "N", "S")}`, `4 LONG ${formatDegrees(lng, "E", "W")}`]
      : [];
  return place || mapLines.length > 0 ? ["1 BURI", ...formatTextLines(2, "PLAC", place ?? ""), ...mapLines] : [];
}

/** Returns the lines of an `INDI` record, without its first line and its pointers to families. */
export function formatIndividual(person: ExportedPerson, burial: WithNullableFields<Burial> | undefined): string[] {
  return [
    ...formatNames(person),
    ...(person.sex ? [`1 SEX ${person.sex === "female" ? "F" : "M"}`] : []),
    ...formatLifeEvent("BIRT", person.birthDate, person.birthQualifier, person.birthPlace),
    ...formatLifeEvent("DEAT", person.deathDate, person.deathQualifier, person.deathPlace),
    ...formatBurial(burial ?? { place: person.burialPlace, lat: person.burialLat, lng: person.burialLng }),
    ...(person.notes ? formatTextLines(1, "NOTE", person.notes) : []),
    ...formatTextLines(1, PERSON_ID_TAG, person.id),
  ];
}
