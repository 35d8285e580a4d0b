import { sortBy } from "es-toolkit";
import { type Coordinates, getDistanceM } from "../geo";
import type { Cemetery, Grave, Person } from "../records";
import { foldText } from "../text";

interface SearchedRecords {
  grave: Grave;
  cemetery: Cemetery | undefined;
  people: readonly Person[];
}

export function getGraveSearchText({ grave, cemetery, people }: SearchedRecords): string {
  const personFields = people.flatMap((person) => [
    person.givenName,
    person.familyName,
    person.birthName,
    person.birthDate,
    person.deathDate,
  ]);
  return foldText([...personFields, cemetery?.name, grave.plotNote].join(" "));
}

/** Returns the graves whose text contains every word of `query`. An empty `query` never calls `getSearchText`. */
export function filterGraves(
  graves: readonly Grave[],
  query: string,
  getSearchText: (graveIndex: number) => string,
): Grave[] {
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return graves.filter((_grave, index) => words.every((word) => getSearchText(index).includes(word)));
}

/** Nearest first, or newest first without an `origin`. */
export function sortGraves(graves: readonly Grave[], origin: Coordinates | null): Grave[] {
  const entries = graves.map((grave) => ({
    grave,
    rank: origin ? getDistanceM(origin, grave) : -Date.parse(grave.createdAt),
  }));
  return sortBy(entries, ["rank"]).map((entry) => entry.grave);
}
