import { findRecordedPerson, type InscribedPerson } from "../inscription";
import { formatGraveTitle } from "../person-name";
import type { Draft, Person } from "../records";
import { getGroupInscription, type ImportGroup, isUnread } from "./import-group";

export interface PeopleLookup {
  searchPeople(text: string): Person[];
  /** False for a deleted grave, which its people still reference. */
  hasGrave(person: Person): boolean;
}

export interface PersonSuggestion {
  inscribed: InscribedPerson;
  recorded: Person | undefined;
  /** True when `recorded` is saved with the grave instead of a new person. */
  isLinked: boolean;
}

/** A name alone could be a living namesake, and a person in another grave is moved only on request. */
function isLinkedByDefault(
  group: ImportGroup,
  inscribed: InscribedPerson,
  recorded: Person,
  lookup: PeopleLookup,
): boolean {
  if (lookup.hasGrave(recorded)) {
    return recorded.graveId === group.targetGrave?.id;
  }
  return Boolean((inscribed.birthDate && recorded.birthDate) || (inscribed.deathDate && recorded.deathDate));
}

export function suggestPeople(group: ImportGroup, lookup: PeopleLookup): PersonSuggestion[] {
  const suggestions: PersonSuggestion[] = [];
  const searchUnmatchedPeople = (text: string): Person[] =>
    lookup.searchPeople(text).filter((person) => suggestions.every(({ recorded }) => recorded !== person));

  for (const inscribed of getGroupInscription(group).people) {
    const recorded = findRecordedPerson(inscribed, searchUnmatchedPeople);
    const isLinked =
      recorded !== undefined &&
      (group.linkChoices?.[recorded.id] ?? isLinkedByDefault(group, inscribed, recorded, lookup));
    suggestions.push({ inscribed, recorded, isLinked });
  }
  return suggestions;
}

/** Returns the people that saving `group` puts in its grave. */
export function resolveGroupPeople(group: ImportGroup, lookup: PeopleLookup, newId: () => string): Draft<Person>[] {
  return (
    group.editedPeople ??
    suggestPeople(group, lookup).map(({ inscribed, recorded, isLinked }) =>
      recorded && isLinked ? recorded : { ...inscribed, id: newId() },
    )
  );
}

/** True while recognition can still supply the first name of `group`. */
export function isAwaitingText(group: ImportGroup): boolean {
  return !group.editedPeople && group.photos.some(isUnread) && getGroupInscription(group).people.length === 0;
}

export function formatGroupTitle(group: ImportGroup): string {
  return isAwaitingText(group)
    ? "Not read yet"
    : formatGraveTitle(group.editedPeople ?? getGroupInscription(group).people);
}
