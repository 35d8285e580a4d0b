import { groupBy, maxBy } from "es-toolkit";
import { compareIdentities, getIdentityFields } from "./identity";
import type { InscribedPerson } from "./read-inscription";

function getNameKey(person: InscribedPerson): string {
  return getIdentityFields(person).slice(0, 2).join(" ");
}

/** Returns a lookup of the member of `people` who has the same first given name and family name, and no other years. */
export function indexRecordedPeople<T extends InscribedPerson>(
  people: readonly T[],
): (inscribed: InscribedPerson) => T | undefined {
  const peopleByName = groupBy(people, getNameKey);
  return (inscribed) => {
    const namesakes = peopleByName[getNameKey(inscribed)] ?? [];
    const matches = namesakes.filter((person) => compareIdentities(person, inscribed).conflictCount === 0);
    return maxBy(matches, (person) => compareIdentities(person, inscribed).matchCount);
  };
}
