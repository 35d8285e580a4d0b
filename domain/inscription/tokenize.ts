import { parseLifeDate, parseMonthName } from "../life-date";
import { isInitials } from "./name-words";
import { getWordRole, isAmbiguousWord, isFamilyNameParticle, type WordRole } from "./vocabulary";

const MIN_YEAR = 1700;

interface NameToken {
  kind: "name";
  /** Consecutive capitalized words that are not in the vocabulary. */
  words: string[];
}

export interface DateToken {
  kind: "date";
  /** YYYY, YYYY-MM or YYYY-MM-DD. Absent when the year is out of range or has two digits. */
  date?: string;
  /** True when a dash follows, as in "1931 –". */
  startsRange: boolean;
}

export type Token = NameToken | DateToken | { kind: WordRole | "lineBreak" | "punctuation" | "number" | "prose" };

/** Nicknames, quotations and remarks. A bracketed birth name or date is not matched. */
const ASIDE_PATTERN = /\((?!n[eé]e|geb|z d)[^()\d]*\)|["“„][^"“”„\d]*["”]/giu;
/** The period after these does not end a name. */
const NAME_ABBREVIATION_PATTERN = /\b(Chas|Geo|Jas|Jno|Robt|Thos|Wm)\./gi;
/** Text recognition confuses 1 with l or I, and 0 with O. */
const MISREAD_YEAR_PATTERN = /\b([1lI][789]|2[0O])[\dlIO]{2}\b/g;
const LEXEME_PATTERN = new RegExp(
  [
    String.raw`\d{4}-\d\d-\d\d(?!\d)`,
    String.raw`\d{1,2}[./-] ?\d{1,2}[./-] ?(?:\d{4}|\d\d)(?!\d)`,
    String.raw`\d+(?:st|nd|rd|th|ST|ND|RD|TH)?`,
    String.raw`(?:\p{L}\.)+(?:\p{Lu}(?!\p{L}))?`,
    String.raw`\p{L}+(?:['’-]\p{L}+)*`,
    "[-–—~,.;:&*†✝+]",
  ].join("|"),
  "gu",
);
const DATE_END_PATTERN = /^\d{4}$|^\d+[./-].+[./-]/;
const DAY_PATTERN = /^\d{1,2}(st|nd|rd|th)?$/i;
const DATE_FILLER_PATTERN = /^([,.-]|of|del?|roku|a\.d\.)$/i;
const DASH_PATTERN = /^[-–—~]$/;

/** Returns the index of the day or month that begins the date whose year is at `yearIndex`. */
function findDateStart(lexemes: readonly string[], yearIndex: number): number {
  let dayIndex: number | undefined;
  let monthIndex: number | undefined;
  for (let index = yearIndex - 1; index >= 0; index--) {
    if (dayIndex === undefined && DAY_PATTERN.test(lexemes[index])) {
      dayIndex = index;
    } else if (monthIndex === undefined && parseMonthName(lexemes[index])) {
      monthIndex = index;
    } else if (!DATE_FILLER_PATTERN.test(lexemes[index])) {
      break;
    }
  }
  // In "Vera May 1911 – 1976", May is a name.
  const isYearRange = DASH_PATTERN.test(lexemes[yearIndex + 1] ?? "") && /^\d{4}$/.test(lexemes[yearIndex + 2] ?? "");
  if (monthIndex === undefined || (dayIndex === undefined && isYearRange)) {
    return yearIndex;
  }
  return Math.min(monthIndex, dayIndex ?? monthIndex);
}

/** An ambiguous or impossible day and month yield the year alone. */
function parseDate(text: string, currentYear: number): string | undefined {
  const year = Number(text.match(/\d{4}/)?.[0] ?? 0);
  if (year < MIN_YEAR || year > currentYear) {
    return undefined;
  }
  const result = parseLifeDate(text);
  return result.status === "valid" ? result.value.date : String(year);
}

/** Replaces the lexemes of each date with one token. */
function extractDates(lexemes: readonly string[], currentYear: number): (string | DateToken)[] {
  const items: (string | DateToken)[] = [];
  for (const [index, lexeme] of lexemes.entries()) {
    if (DATE_END_PATTERN.test(lexeme)) {
      const dateLexemes = lexemes.slice(lexeme.length === 4 ? findDateStart(lexemes, index) : index, index + 1);
      const text = dateLexemes.filter((part) => !DATE_FILLER_PATTERN.test(part)).join(" ");
      items.length -= dateLexemes.length - 1;
      items.push({
        kind: "date",
        date: parseDate(text, currentYear),
        startsRange: DASH_PATTERN.test(lexemes[index + 1] ?? ""),
      });
    } else {
      items.push(lexeme);
    }
  }
  return items;
}

function classifyWord(
  word: string,
  isInsideName: boolean,
  next: string | DateToken | undefined,
): Exclude<Token["kind"], "date"> {
  const isBeforeDate = typeof next === "object";
  if (isBeforeDate && (isInsideName ? /^[bd]\.?$/ : /^[bd]\.?$/i).test(word)) {
    return /^b/i.test(word) ? "birth" : "death";
  }
  // Initials can spell a vocabulary word: "W", "A.T.".
  if (isInitials(word) && !/^(R\.I\.P|[SŚ]\.P)/.test(word)) {
    return "name";
  }
  const isBeforeName = typeof next === "string" && (isFamilyNameParticle(next) || /^\p{Lu}/u.test(next));
  const continuesName = typeof next === "string" ? isBeforeName && isFamilyNameParticle(word) : isAmbiguousWord(word);
  if (isInsideName && continuesName) {
    return "name";
  }
  const role = getWordRole(word);
  if (role) {
    return role;
  }
  if (/^\p{L}/u.test(word)) {
    return /^(d['’])?\p{Lu}/u.test(word) ? "name" : "prose";
  }
  return /^\d/.test(word) ? "number" : "punctuation";
}

function normalizeLine(line: string): string {
  return line
    .normalize("NFKC")
    .replace(ASIDE_PATTERN, " ")
    .replace(/\bz d(omu|\.)/gi, "née ")
    .replace(NAME_ABBREVIATION_PATTERN, "$1 ")
    .replace(MISREAD_YEAR_PATTERN, (year) => year.replace(/[lI]/g, "1").replaceAll("O", "0"));
}

function tokenizeLine(line: string, currentYear: number): Token[] {
  const items = extractDates(normalizeLine(line).match(LEXEME_PATTERN) ?? [], currentYear);
  const tokens: Token[] = [];
  for (const [index, item] of items.entries()) {
    if (typeof item !== "string") {
      tokens.push(item);
      continue;
    }
    const previous = tokens.at(-1);
    const kind = classifyWord(item, previous?.kind === "name", items[index + 1]);
    if (kind !== "name") {
      tokens.push({ kind });
    } else if (previous?.kind === "name") {
      previous.words.push(item);
    } else {
      tokens.push({ kind, words: [item] });
    }
  }
  // Some stones put a name between its years: "1850 JOHN 1920".
  const isNameBetweenDates = tokens.map(({ kind }) => kind).join() === "date,name,date";
  return isNameBetweenDates ? [tokens[1], tokens[0], tokens[2]] : tokens;
}

/** Every line, including the last, is followed by a `lineBreak` token. */
export function tokenizeInscription(lines: readonly string[], currentYear: number): Token[] {
  return lines.flatMap((line): Token[] => [...tokenizeLine(line, currentYear), { kind: "lineBreak" }]);
}
