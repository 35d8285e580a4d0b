import { uniq, uniqBy } from "es-toolkit";
import type { Person } from "../records";
import { foldText } from "../text";
import { findBurials } from "./burials";
import { findFamilyHeading, joinWrappedName, resolveNames } from "./family-names";
import { formatNameWords } from "./name-words";
import { isPlausibleName, splitPassages } from "./passages";
import { type Token, tokenizeInscription } from "./tokenize";

export type InscribedPerson = Pick<Person, "givenName" | "familyName" | "birthName" | "birthDate" | "deathDate">;

export interface Inscription {
  people: InscribedPerson[];
  /** Every capitalized phrase that could be a name, whether or not it is in `people`. */
  names: string[];
  /** Every year from 1700 to the current year, in reading order. */
  years: number[];
}

function findPeople(tokens: readonly Token[]): InscribedPerson[] {
  const passages = splitPassages(tokens);
  const heading = findFamilyHeading(passages);
  const burials = findBurials(
    passages.map(({ candidates, dates }) =>
      joinWrappedName({ candidates: candidates.filter((candidate) => candidate !== heading), dates }),
    ),
  );
  const names = resolveNames(
    burials.map(({ name }) => name),
    heading,
  );
  return burials.map(({ name, birthDate, deathDate }, index) => ({
    ...names[index],
    ...(name.birthNameWords && { birthName: formatNameWords(name.birthNameWords) }),
    ...(birthDate && { birthDate }),
    ...(deathDate && { deathDate }),
  }));
}

/** Turns the lines of a headstone, from top to bottom, into the people buried there. */
export function readInscription(lines: readonly string[], currentYear: number): Inscription {
  const tokens = tokenizeInscription(lines, currentYear);
  return {
    // A bilingual stone names each person twice.
    people: uniqBy(findPeople(tokens), ({ givenName, familyName, deathDate }) =>
      foldText(`${givenName} ${familyName} ${deathDate?.slice(0, 4)}`),
    ),
    names: uniq(
      tokens.flatMap((token) =>
        token.kind === "name" && isPlausibleName(token.words) ? formatNameWords(token.words) : [],
      ),
    ),
    years: uniq(tokens.flatMap((token) => (token.kind === "date" && token.date ? Number(token.date.slice(0, 4)) : []))),
  };
}
