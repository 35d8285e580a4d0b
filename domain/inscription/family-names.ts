import { uniqBy } from "es-toolkit";
import type { PersonName } from "../person-name";
import { getLastWordKey } from "./burials";
import { formatNameWords, getFamilyNameWords } from "./name-words";
import type { NameCandidate, Passage } from "./passages";

function isLoneWord(candidate: NameCandidate | undefined): boolean {
  return candidate?.words.length === 1 && candidate.isWholeLine;
}

/** Finds a family name carved once, on its own line, above or below the people who share it. */
export function findFamilyHeading(passages: readonly Passage[]): NameCandidate | undefined {
  const datedPassages = passages.filter(({ dates }) => dates.length > 0);
  const [first, second] = datedPassages[0]?.candidates ?? [];
  if (second && isLoneWord(first) && !first.isIntroduced && !first.relativeWords) {
    // "ANA" above "REYES" is one name, unless another person on the stone has a given name only.
    const hasOtherGivenName = datedPassages.some(
      ({ candidates, dates }) =>
        dates.length > 3 || candidates.every(({ words }) => candidates.length === 1 && !getFamilyNameWords(words)[0]),
    );
    if (!isLoneWord(second) || second.isIntroduced || hasOtherGivenName) {
      return first;
    }
  }
  const lastPassage = passages.at(-1);
  const hasOnlyGivenNames = first && !second && getFamilyNameWords(first.words).length === 0;
  return hasOnlyGivenNames && lastPassage?.dates.length === 0 ? lastPassage.candidates.find(isLoneWord) : undefined;
}

/** Joins a name carved on two lines: the given names, then the family name. */
export function joinWrappedName(passage: Passage): Passage {
  const [first, second] = passage.candidates;
  const isWrapped =
    passage.candidates.length === 2 && passage.dates.length < 4 && second.words.length === 1 && second.isBelowName;
  if (!isWrapped) {
    return passage;
  }
  const name = { ...second, words: [...first.words, ...second.words], isIntroduced: first.isIntroduced };
  return { ...passage, candidates: [name] };
}

/** Ignores the last two letters of a long name, which many languages inflect: Kowalski and Kowalska. */
function endsWithFamilyName(words: string[], familyWords: string[]): boolean {
  const familyKey = getLastWordKey({ words: familyWords });
  const lastWordKey = getLastWordKey({ words });
  return familyKey.length > 6 ? lastWordKey.startsWith(familyKey.slice(0, -2)) : lastWordKey === familyKey;
}

/** Splits each name. One without a family name takes its relative's, the heading, or that of a neighbor on the stone. */
export function resolveNames(names: readonly NameCandidate[], heading: NameCandidate | undefined): PersonName[] {
  // "JOHN HENRY" and "EDITH ROSE" under a heading are given names; a repeated last word is a family name.
  const hasOnlyGivenNames =
    heading && names.length > 1 && uniqBy([heading, ...names], getLastWordKey).length > names.length;
  let neighborWords = names.map(({ words }) => getFamilyNameWords(words)).find((words) => words.length > 0) ?? [];

  return names.map(({ words, relativeWords = [], birthNameWords, isCloseRelative }, index) => {
    const ownWords = getFamilyNameWords(words);
    const needsFamilyName = ownWords.length === 0;
    const inheritedWords = [
      needsFamilyName || !birthNameWords ? getFamilyNameWords(relativeWords) : [],
      heading && (needsFamilyName || hasOnlyGivenNames) ? heading.words : [],
      needsFamilyName || (isCloseRelative && index > 0) ? neighborWords : [],
    ].find((familyWords) => familyWords.length > 0);
    const isInherited = inheritedWords && (needsFamilyName || !endsWithFamilyName(words, inheritedWords));
    neighborWords = isInherited ? inheritedWords : ownWords;
    return {
      givenName: formatNameWords(isInherited ? words : words.slice(0, words.length - ownWords.length)),
      familyName: formatNameWords(neighborWords),
    };
  });
}
