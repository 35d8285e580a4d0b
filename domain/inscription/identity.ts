import { isSubset, maxBy, zip } from "es-toolkit";
import { splitWords } from "../people-search";
import { foldText } from "../text";
import type { InscribedPerson, Inscription } from "./read-inscription";

/** The first given name, the family name, the birth year and the death year. An unknown field is empty. */
export function getIdentityFields({
  givenName,
  familyName,
  birthDate = "",
  deathDate = "",
}: InscribedPerson): string[] {
  return [foldText(givenName.split(" ")[0]), foldText(familyName), birthDate.slice(0, 4), deathDate.slice(0, 4)];
}

/** Compares the identity fields that both people have. */
export function compareIdentities(
  left: InscribedPerson,
  right: InscribedPerson,
): { matchCount: number; conflictCount: number } {
  const pairs = zip(getIdentityFields(left), getIdentityFields(right)).filter((pair) => pair.every(Boolean));
  const matchCount = pairs.filter(([leftField, rightField]) => leftField === rightField).length;
  return { matchCount, conflictCount: pairs.length - matchCount };
}

/**
 * Removes from `inscribedPeople` the closest reading of each of `knownPeople`. A reading matches when no field conflicts,
 * or when one misread field is outweighed by the other three. Each known person removes one reading, which keeps twins.
 */
export function subtractPeople<T extends InscribedPerson>(
  inscribedPeople: readonly T[],
  knownPeople: readonly InscribedPerson[],
): T[] {
  let remainingPeople = [...inscribedPeople];
  for (const knownPerson of knownPeople) {
    const matches = remainingPeople
      .map((person) => ({ person, ...compareIdentities(person, knownPerson) }))
      .filter(({ matchCount, conflictCount }) => matchCount >= (conflictCount === 0 ? 1 : 3));
    const closest = maxBy(matches, ({ matchCount }) => matchCount);
    remainingPeople = remainingPeople.filter((person) => person !== closest?.person);
  }
  return remainingPeople;
}

/** True when `inscription` has a name, and some name or year on it belongs to none of `people`. */
export function hasOtherText({ names, years }: Inscription, people: readonly InscribedPerson[]): boolean {
  const knownTexts = people.flatMap((person) => [person.givenName, person.birthName, ...getIdentityFields(person)]);
  return names.length > 0 && !isSubset(splitWords(knownTexts.join(" ")), splitWords([...names, ...years].join(" ")));
}
