import { upperFirst } from "es-toolkit";
import { createLifeDateFields, type LifeDate, type LifeDateFields, parseLifeDate, parseMonthName } from "./life-date";
import type { PersonName } from "./person-name";
import type { Person } from "./records";

type TypedPerson = PersonName & LifeDateFields & Pick<Person, "birthName">;

const NAME_PARTICLES = new Set("van von de del della der den di da dos du la le ter ten zu bin ibn".split(" "));
const BIRTH_NAME_MARKER = / (?:née|nee|born|geb\.|z d\.|z domu) /i;
const RANGE_SEPARATOR = /[–—]| - | to | (?:died|d\.) /i;
/** The hyphen or space after a first year, as in "1931-2004" and "1931 2004", but not in "1931-03-14". */
const UNMARKED_RANGE = /(\d{4})(?:-(?=\d{3}|\d+[./ ]|\D|$)| (?=\d))/;

function parseDate(text: string): LifeDate | undefined {
  const result = parseLifeDate(text);
  if (result.status === "ambiguous") {
    return { ...result.options[0], date: result.options[0].date.slice(0, 4) };
  }
  return result.status === "valid" ? result.value : undefined;
}

/** Parses "1931", "1931–2004", "born 1931" or "died 2004". Returns `null` when any part of `text` is not a date. */
function parseLifespan(text: string): LifeDateFields | null {
  const parts = ` ${text}`
    .replace(/^ (born|b\.)/i, "")
    .replace(UNMARKED_RANGE, "$1–")
    .split(RANGE_SEPARATOR);
  const dates = parts.map(parseDate);
  const [birth, death] = dates;
  if (parts.length > 2 || parts.some((part, index) => part.trim() !== "" && !dates[index])) {
    return null;
  }
  return createLifeDateFields(birth, death);
}

/** Search fields do not capitalize, so a name in lower case gets its capitals here. */
function capitalizeName(name: string): string {
  if (name !== name.toLowerCase()) {
    return name;
  }
  return name.replace(/[^\s'’-]+/g, (word, offset: number) =>
    NAME_PARTICLES.has(word) && offset + word.length < name.length ? word : upperFirst(word),
  );
}

function splitName(text: string): [givenName: string, familyName: string] {
  const [beforeComma, ...afterComma] = text.split(/ ?, ?/).filter(Boolean);
  if (afterComma.length > 0) {
    return [afterComma.join(" "), beforeComma];
  }
  const words = (beforeComma ?? "").split(" ");
  const particleIndex = words.findIndex((word, index) => index > 0 && NAME_PARTICLES.has(word.toLowerCase()));
  const familyIndex = particleIndex === -1 ? Math.max(words.length - 1, 1) : particleIndex;
  return [words.slice(0, familyIndex).join(" "), words.slice(familyIndex).join(" ")];
}

function parseNames(text: string): TypedPerson {
  const [currentName, birthName] = text.split(BIRTH_NAME_MARKER);
  const [givenName, familyName] = splitName(currentName).map(capitalizeName);
  return { givenName, familyName, birthName: birthName && capitalizeName(birthName.replace(/,$/, "")) };
}

/** Turns text such as "Ana Reyes née Ortega 1931–2004" into the initial values of a person form. */
export function parsePersonText(text: string): TypedPerson {
  const words = text.split(/[\s()]+/).filter(Boolean);
  for (let dateIndex = 0; dateIndex < words.length; dateIndex++) {
    // In "Jan 1925" and "Theresa May 1956" the word before the year is a name, not a month.
    const isName = dateIndex < 2 && parseMonthName(words[dateIndex]) !== null;
    const lifespan = isName ? null : parseLifespan(words.slice(dateIndex).join(" "));
    if (lifespan) {
      return { ...parseNames(words.slice(0, dateIndex).join(" ")), ...lifespan };
    }
  }
  return parseNames(words.join(" "));
}
