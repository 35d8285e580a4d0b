import type { DateQualifier } from "../records";
import { MONTH_NAMES } from "./calendar";
import { getBirthDate, getDeathDate, getYear, type LifeDate, type LifeDateFields, splitDate } from "./life-date";

const YEAR_PREFIXES: Record<DateQualifier, string> = { about: "c. ", before: "bef. ", after: "aft. " };

/** Returns "14 March 1931" or "about 1931". `parseLifeDate` reads the result back to the same value. */
export function formatLifeDate({ date, qualifier }: LifeDate): string {
  const [year, month, day] = splitDate(date);
  return [qualifier, day, month && MONTH_NAMES[month - 1], year].filter(Boolean).join(" ");
}

function formatYear({ date, qualifier }: LifeDate): string {
  return `${qualifier ? YEAR_PREFIXES[qualifier] : ""}${getYear(date)}`;
}

function formatDateRange(person: LifeDateFields, formatDate: (date: LifeDate) => string, separator: string): string {
  const birth = getBirthDate(person);
  const death = getDeathDate(person);
  if (birth) {
    return death ? formatDate(birth) + separator + formatDate(death) : `Born ${formatDate(birth)}`;
  }
  return death ? `Died ${formatDate(death)}` : "";
}

/** Returns "1931–2004", "Born 1958", "Died c. 1900" or an empty string. */
export function formatLifespan(person: LifeDateFields): string {
  return formatDateRange(person, formatYear, "–");
}

/** Returns "14 March 1931 – 2004", "Born 1850", "Died about 1900" or an empty string. */
export function formatFullLifespan(person: LifeDateFields): string {
  return formatDateRange(person, formatLifeDate, " – ");
}
