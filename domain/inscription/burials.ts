import { countBy, maxBy } from "es-toolkit";
import { foldText } from "../text";
import { getFamilyNameWords } from "./name-words";
import type { LabeledDate, NameCandidate, Passage } from "./passages";

export interface Burial {
  name: NameCandidate;
  birthDate?: string;
  deathDate?: string;
}

export function getLastWordKey({ words }: Pick<NameCandidate, "words">): string {
  return foldText(words[words.length - 1]);
}

/** Without labels, two dates are a birth and a death, and a single date is a death unless a dash follows it. */
function createBurial(name: NameCandidate, dates: readonly LabeledDate[]): Burial {
  const labeledDeath = dates.find(({ event }) => event === "death");
  const unlabeledDates = dates.filter(({ event }) => !event);
  const startsWithBirth = dates[0] && !dates[0].event && (dates.length > 1 || dates[0].startsRange);
  const birth = dates.find(({ event }) => event === "birth") ?? (startsWithBirth ? dates[0] : undefined);
  const death = labeledDeath ?? unlabeledDates.find((date) => date !== birth);
  const [birthDate, deathDate] = [birth?.date, death?.date];
  const isOutOfOrder = birthDate && deathDate && birthDate.slice(0, deathDate.length) > deathDate;
  return { name, birthDate: isOutOfOrder ? undefined : birthDate, deathDate };
}

/**
 * Pairs two names carved side by side with their four dates. A couple's lives overlap, so dates that would not overlap
 * in reading order are a row of births above a row of deaths.
 */
function pairColumns([left, right]: readonly NameCandidate[], dates: readonly LabeledDate[]): Burial[] {
  const [first, second, third, fourth] = dates;
  const isRowOrder = (second.date ?? "") < (third.date ?? "");
  return [
    createBurial(left, [first, isRowOrder ? third : second]),
    createBurial(right, [isRowOrder ? second : third, fourth]),
  ];
}

/** Selects the name that each passage's dates belong to. A stone without dates yields its most likely full name. */
export function findBurials(passages: readonly Passage[]): Burial[] {
  const allCandidates = passages.flatMap((passage) => passage.candidates);
  const lastWordCounts = countBy(allCandidates, getLastWordKey);

  function scoreCandidate(candidate: NameCandidate): number {
    const isFullName = candidate.words.length > 1;
    const evidence = [
      isFullName,
      isFullName && lastWordCounts[getLastWordKey(candidate)] > 1,
      candidate.isIntroduced,
      candidate.isCloseRelative || candidate.relativeWords || candidate.birthNameWords,
      !candidate.isInSentence,
    ];
    return evidence.filter(Boolean).length;
  }

  /** Among equally likely names, the first wins, unless a later one is of the same family and so nearer to the dates. */
  function selectName(candidates: readonly NameCandidate[]): NameCandidate | undefined {
    const best = maxBy(candidates, scoreCandidate);
    return (
      best &&
      candidates.findLast(
        (other) => scoreCandidate(other) === scoreCandidate(best) && getLastWordKey(other) === getLastWordKey(best),
      )
    );
  }

  const burials = passages.flatMap(({ candidates, dates }) => {
    if (candidates.length === 2 && dates.length === 4) {
      return pairColumns(candidates, dates);
    }
    const name = selectName(candidates);
    return name && dates.length > 0 && scoreCandidate(name) > 0 ? [createBurial(name, dates)] : [];
  });
  if (burials.length > 0) {
    return burials;
  }
  const fullNames = allCandidates.filter(
    ({ words, isWholeLine, isIntroduced }) => (isWholeLine || isIntroduced) && getFamilyNameWords(words).length > 0,
  );
  const name = maxBy(fullNames, scoreCandidate);
  return name ? [{ name }] : [];
}
