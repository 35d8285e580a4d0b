import { orderBy, sumBy, uniq } from "es-toolkit";
import { getIdentityFields, subtractPeople } from "./identity";
import type { InscribedPerson, Inscription } from "./read-inscription";

function countFields({ people }: Inscription): number {
  return sumBy(people, (person) => getIdentityFields(person).filter(Boolean).length);
}

/** Combines the readings of several photos of one grave. The most complete reading takes precedence. */
export function mergeInscriptions(inscriptions: readonly Inscription[]): Inscription {
  const people: InscribedPerson[] = [];
  for (const inscription of orderBy(inscriptions, [countFields], ["desc"])) {
    people.push(...subtractPeople(inscription.people, people));
  }
  return {
    people,
    names: uniq(inscriptions.flatMap(({ names }) => names)),
    years: uniq(inscriptions.flatMap(({ years }) => years)),
  };
}
