import { maxBy } from "es-toolkit";
import { findLikelyDuplicates } from "../person-duplicates";
import type { Person } from "../records";
import { compareIdentities } from "./identity";
import type { InscribedPerson } from "./read-inscription";

/** Of several namesakes, returns the one whose years agree best. */
export function findRecordedPerson(
  inscribed: InscribedPerson,
  searchPeople: (text: string) => Person[],
): Person | undefined {
  return maxBy(
    findLikelyDuplicates(inscribed, searchPeople),
    (person) => compareIdentities(person, inscribed).matchCount,
  );
}
