import { type LifeDate, parseLifeDate } from "../../life-date";

const GREGORIAN_MARKER = /@#DGREGORIAN@|\bGREGORIAN\b/i;
const YEAR_WITH_SUFFIX = /\d\d(\d\d) ?- ?(\d\d?)$/;

/** "1900-05" can mean 1900 to 1905 as well as May 1900. */
function isAbbreviatedRange(text: string): boolean {
  const match = text.includes("-") ? YEAR_WITH_SUFFIX.exec(text) : null;
  return match !== null && Number(match[2]) > Number(match[1].slice(-match[2].length));
}

/** Returns `null` for a date that a `LifeDate` cannot hold: a range, another calendar, a phrase or an ambiguous one. */
export function parseGedcomDate(text: string): LifeDate | null {
  const result = parseLifeDate(text.replace(GREGORIAN_MARKER, ""));
  return result.status === "valid" && !isAbbreviatedRange(text) ? result.value : null;
}
