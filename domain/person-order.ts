import { memoize } from "es-toolkit";
import { getYear } from "./life-date";
import type { Person } from "./records";
import { foldText } from "./text";

export type PersonOrder = "familyName" | "givenName" | "birthDate" | "deathDate";

export interface PersonEntry {
  readonly person: Person;
  readonly sortKey: string;
  /** The heading that the person is listed under: a letter or a decade. */
  readonly section: string;
}

export interface SortedPeople {
  list(): readonly PersonEntry[];
  /** Runs in constant time. The change is merged in by the next `list`. */
  update(person: Person): void;
}

const NO_NAME_SECTION = "Name unknown";
const NO_DATE_SECTION = "Date unknown";
/** Sorts after every letter and digit. */
const LAST_KEY = "\uffff";
/** Sorts before every letter and the space. */
const KEY_SEPARATOR = "\t";

/** Leading punctuation and digits are dropped, so "(Unknown)" is listed under U. */
function createNameKey(name: string): string {
  return foldText(name).replace(/^\P{L}+/u, "");
}

function getLetterSection(nameKey: string): string {
  const [letter] = nameKey;
  return letter?.toUpperCase() ?? NO_NAME_SECTION;
}

function createEntryFactory(order: PersonOrder): (person: Person) => PersonEntry {
  const getNameKey = memoize(createNameKey);
  const getSection = memoize(getLetterSection);
  return (person) => {
    const givenKey = getNameKey(person.givenName);
    const familyKey = getNameKey(person.familyName);
    const leadingKey = order === "givenName" ? givenKey || familyKey : familyKey || givenKey;
    const trailingKey = order === "givenName" ? familyKey : givenKey;
    if (order === "familyName" || order === "givenName") {
      const sortKey = [leadingKey || LAST_KEY, trailingKey, person.birthDate].join(KEY_SEPARATOR);
      return { person, sortKey, section: getSection(leadingKey) };
    }
    const date = person[order];
    const sortKey = [date ?? LAST_KEY, leadingKey, trailingKey].join(KEY_SEPARATOR);
    return { person, sortKey, section: date ? `${Math.floor(getYear(date) / 10)}0s` : NO_DATE_SECTION };
  };
}

function compareEntries(left: PersonEntry, right: PersonEntry): number {
  if (left.sortKey === right.sortKey) {
    return left.person.id < right.person.id ? -1 : 1;
  }
  return left.sortKey < right.sortKey ? -1 : 1;
}

function mergeEntries(existing: readonly PersonEntry[], added: readonly PersonEntry[]): PersonEntry[] {
  const merged: PersonEntry[] = [];
  let addedIndex = 0;
  for (const entry of existing) {
    while (addedIndex < added.length && compareEntries(added[addedIndex], entry) < 0) {
      merged.push(added[addedIndex++]);
    }
    merged.push(entry);
  }
  return merged.concat(added.slice(addedIndex));
}

export function sortPeople(people: readonly Person[], order: PersonOrder): SortedPeople {
  const createEntry = createEntryFactory(order);
  const changesById = new Map<string, Person>();
  let entries = people.map(createEntry).sort(compareEntries);
  return {
    list() {
      if (changesById.size > 0) {
        const unchanged = entries.filter((entry) => !changesById.has(entry.person.id));
        const changed = Array.from(changesById.values()).filter((person) => !person.deletedAt);
        entries = mergeEntries(unchanged, changed.map(createEntry).sort(compareEntries));
        changesById.clear();
      }
      return entries;
    },
    update(person) {
      changesById.set(person.id, person);
    },
  };
}
