import {
  canBeSameDay,
  getBirthDate,
  getDeathDate,
  getYear,
  isCertainlyBefore,
  type LifeDate,
  type LifeDateFields,
} from "./life-date";
import { splitWords } from "./people-search";
import type { PersonName } from "./person-name";
import type { Person } from "./records";

export type ComparedPerson = PersonName & LifeDateFields & Partial<Pick<Person, "id" | "birthName" | "sex">>;

/** Headstones and registers often differ by a year. */
const MAX_YEAR_DIFFERENCE = 1;
const MAX_LIFESPAN_YEARS = 110;
const MAX_CANDIDATES = 200;

function listFamilyNames({ familyName, birthName = "" }: ComparedPerson): string[] {
  return [familyName, birthName].map((name) => splitWords(name).join("")).filter(Boolean);
}

/** "Ana" matches "Ana Maria", but "Ana Sofia" does not. */
function haveMatchingGivenNames(left: ComparedPerson, right: ComparedPerson): boolean {
  const [shorter, longer] = [splitWords(left.givenName), splitWords(right.givenName)].sort(
    (first, second) => first.length - second.length,
  );
  return shorter.length > 0 && shorter.every((word) => longer.includes(word));
}

function areDatesCompatible(left: LifeDate | undefined, right: LifeDate | undefined): boolean {
  if (!left || !right) {
    return true;
  }
  return canBeSameDay(left, right) || Math.abs(getYear(left.date) - getYear(right.date)) <= MAX_YEAR_DIFFERENCE;
}

function canBeOneLife(birth: LifeDate | undefined, death: LifeDate | undefined): boolean {
  if (!birth || !death) {
    return true;
  }
  return !isCertainlyBefore(death, birth) && getYear(death.date) - getYear(birth.date) <= MAX_LIFESPAN_YEARS;
}

function isLikelyDuplicate(left: ComparedPerson, right: ComparedPerson): boolean {
  return (
    left.id !== right.id &&
    (!left.sex || !right.sex || left.sex === right.sex) &&
    areDatesCompatible(getBirthDate(left), getBirthDate(right)) &&
    areDatesCompatible(getDeathDate(left), getDeathDate(right)) &&
    canBeOneLife(getBirthDate(left), getDeathDate(right)) &&
    canBeOneLife(getBirthDate(right), getDeathDate(left)) &&
    haveMatchingGivenNames(left, right) &&
    listFamilyNames(left).some((name) => listFamilyNames(right).includes(name))
  );
}

/** Returns the people who have the name of `person` and no contradicting date or sex. */
export function findLikelyDuplicates(person: ComparedPerson, searchPeople: (text: string) => Person[]): Person[] {
  const [firstGivenName] = splitWords(person.givenName);
  if (!firstGivenName) {
    return [];
  }
  const candidates = listFamilyNames(person).flatMap((familyName) =>
    searchPeople(`${firstGivenName} ${familyName}`).slice(0, MAX_CANDIDATES),
  );
  return Array.from(new Set(candidates)).filter((candidate) => isLikelyDuplicate(person, candidate));
}
