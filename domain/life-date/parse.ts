import type { DateQualifier } from "../records";
import { getDaysInMonth, MONTH_NAMES, parseMonthName } from "./calendar";
import type { LifeDate } from "./life-date";

export type LifeDateResult =
  | { status: "empty" }
  | { status: "valid"; value: LifeDate }
  | { status: "ambiguous"; options: [dayFirst: LifeDate, monthFirst: LifeDate] }
  | { status: "invalid"; message: string };

const MAX_INPUT_LENGTH = 80;
const UNRECOGNIZED: LifeDateResult = {
  status: "invalid",
  message: "Write a date such as 1931, March 1931 or 14 March 1931.",
};
const QUALIFIER_WORDS: Record<DateQualifier, string> = {
  about: "about abt around approx approximately circa ca c est estimated cal ~ ?",
  before: "before bef <",
  after: "after aft >",
};
const QUALIFIERS_BY_WORD = new Map(
  Object.entries(QUALIFIER_WORDS).flatMap(([qualifier, words]) =>
    words.split(" ").map((word) => [word, qualifier as DateQualifier] as const),
  ),
);
const FILLER_WORDS = new Set(["st", "nd", "rd", "th", "of", "the", "on", "in"]);
const TOKEN_PATTERN = /\d+|[~?<>]|[^\d\s~?<>.,/\-–—\u200b-\u200f]+/g;

function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}

function createResult(
  qualifier: DateQualifier | undefined,
  year: number,
  month?: number | null,
  day?: number,
): LifeDateResult {
  if (month === null || year < 100) {
    return UNRECOGNIZED;
  }
  let date = String(year).padStart(4, "0");
  if (month !== undefined) {
    if (month < 1 || month > 12) {
      return { status: "invalid", message: `There is no month ${month}.` };
    }
    date += `-${String(month).padStart(2, "0")}`;
    if (day !== undefined) {
      if (day < 1 || day > getDaysInMonth(year, month)) {
        return { status: "invalid", message: `${MONTH_NAMES[month - 1]} ${year} has no day ${day}.` };
      }
      date += `-${String(day).padStart(2, "0")}`;
    }
  }
  return { status: "valid", value: { date, qualifier } };
}

function resolveNumericDate(
  qualifier: DateQualifier | undefined,
  year: number,
  first: number,
  second: number,
): LifeDateResult {
  const dayFirst = createResult(qualifier, year, second, first);
  const monthFirst = createResult(qualifier, year, first, second);
  if (dayFirst.status === "valid" && monthFirst.status === "valid" && first !== second) {
    return { status: "ambiguous", options: [dayFirst.value, monthFirst.value] };
  }
  return second > 12 ? monthFirst : dayFirst;
}

function parseDateTokens(tokens: readonly string[], qualifier: DateQualifier | undefined): LifeDateResult {
  const yearIndex = tokens.findIndex((token) => /^\d{3,4}$/.test(token));
  if (yearIndex === -1) {
    return tokens.some(isNumeric)
      ? { status: "invalid", message: "Write the year with four digits, such as 1931." }
      : UNRECOGNIZED;
  }
  const year = Number(tokens[yearIndex]);
  const fields = tokens.filter((_token, index) => index !== yearIndex);
  const [first, second] = fields;
  if (fields.length > 2 || fields.some((field) => /^\d{3}/.test(field))) {
    return UNRECOGNIZED;
  }
  if (fields.length === 0) {
    return createResult(qualifier, year);
  }
  if (fields.length === 1) {
    return createResult(qualifier, year, isNumeric(first) ? Number(first) : parseMonthName(first));
  }
  if (isNumeric(first) && isNumeric(second)) {
    return yearIndex === 0
      ? createResult(qualifier, year, Number(first), Number(second))
      : resolveNumericDate(qualifier, year, Number(first), Number(second));
  }
  const [day, monthName] = isNumeric(first) ? [first, second] : [second, first];
  return isNumeric(day) ? createResult(qualifier, year, parseMonthName(monthName), Number(day)) : UNRECOGNIZED;
}

/** Parses a date as people write it: "1931", "March 1931", "14.3.1931", "abt 1931", "before 1900". */
export function parseLifeDate(text: string): LifeDateResult {
  if (text.trim() === "") {
    return { status: "empty" };
  }
  // "1710/11" is a dual year or a range, not November 1710.
  if (text.length > MAX_INPUT_LENGTH || /\d{3}\s*[/–]\s*\d{1,2}\s*$/.test(text)) {
    return UNRECOGNIZED;
  }
  const dateTokens: string[] = [];
  let qualifier: DateQualifier | undefined;
  for (const token of text.normalize("NFKC").toLowerCase().match(TOKEN_PATTERN) ?? []) {
    if (!qualifier && QUALIFIERS_BY_WORD.has(token)) {
      qualifier = QUALIFIERS_BY_WORD.get(token);
    } else if (!FILLER_WORDS.has(token)) {
      dateTokens.push(token);
    }
  }
  return parseDateTokens(dateTokens, qualifier);
}
