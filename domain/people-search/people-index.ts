import { memoize } from "es-toolkit";
import { getYear } from "../life-date";
import type { Draft, Person } from "../records";
import { splitWords } from "./split-words";
import { createVocabulary, type MatchType, type SearchField, type Vocabulary } from "./vocabulary";

type IndexedPerson = Draft<Person> & { readonly deletedAt?: string };

export interface PeopleIndex {
  /** Returns the ids of the people who match every word of `text`, best first. */
  search(text: string): string[];
  /** Inserts or replaces `person`, or removes them when they have `deletedAt`. */
  update(person: IndexedPerson): void;
}

interface IndexEntry {
  readonly id: string;
  readonly givenName: FoldedName;
  readonly familyName: FoldedName;
  /** Postings are append-only, so an update marks the old entry and adds a new one. */
  isObsolete: boolean;
}

interface FoldedName {
  readonly text: string;
  readonly wordCount: number;
}

const SEARCH_FIELDS: readonly SearchField[] = ["name", "birthName", "detail"];
/** Multiples of 4, so the name bonus of at most 2 only orders otherwise equal matches. */
const MATCH_SCORES: Record<MatchType, Record<SearchField, number>> = {
  exact: { name: 100, birthName: 92, detail: 48 },
  variant: { name: 68, birthName: 60, detail: 8 },
  prefix: { name: 64, birthName: 56, detail: 32 },
  typo: { name: 20, birthName: 16, detail: 4 },
};
const MAX_QUERY_WORDS = 24;
const MAX_TYPO_WORD_LENGTH = 40;
/** A larger group of equal matches is too long to read, so it is left in index order. */
const MAX_SORTED_GROUP_SIZE = 1000;

/** One edit of a lone three-letter word matches too many names, and one edit of a year is another year. */
function allowsTypo(word: string, wordCount: number): boolean {
  const minLength = wordCount > 1 ? 3 : 4;
  return word.length >= minLength && word.length <= MAX_TYPO_WORD_LENGTH && !/^\d+$/.test(word);
}

/** Returns each entry's best score for `word`, by entry index. 0 means no match. */
function scoreWord(vocabulary: Vocabulary, entryCount: number, word: string, wordCount: number): Uint8Array {
  const scores = new Uint8Array(entryCount);
  vocabulary.findMatches(word, allowsTypo(word, wordCount)).forEach((matchType, postings) => {
    for (const field of SEARCH_FIELDS) {
      const score = MATCH_SCORES[matchType][field];
      for (const entryIndex of postings[field]) {
        if (score > scores[entryIndex]) {
          scores[entryIndex] = score;
        }
      }
    }
  });
  return scores;
}

/** Puts "Ana Reyes" before "Reyes Ana", and both before "Ana Maria Reyes". */
function getNameBonus({ givenName, familyName }: IndexEntry, nameQuery: FoldedName): number {
  if (givenName.wordCount + familyName.wordCount !== nameQuery.wordCount) {
    return 0;
  }
  return nameQuery.text.startsWith(givenName.text) ? 2 : 1;
}

function joinWords(words: readonly string[]): FoldedName {
  return { text: words.join(" "), wordCount: words.length };
}

function compareNames(left: IndexEntry, right: IndexEntry): number {
  if (left.familyName.text !== right.familyName.text) {
    return left.familyName.text < right.familyName.text ? -1 : 1;
  }
  if (left.givenName.text !== right.givenName.text) {
    return left.givenName.text < right.givenName.text ? -1 : 1;
  }
  return 0;
}

function groupMatchesByScore(
  vocabulary: Vocabulary,
  entries: readonly IndexEntry[],
  words: readonly string[],
): Map<number, IndexEntry[]> {
  const [firstScores, ...otherScores] = words.map((word) => scoreWord(vocabulary, entries.length, word, words.length));
  const nameQuery = joinWords(words.filter((word) => !/^\d+$/.test(word)));
  const groups = new Map<number, IndexEntry[]>();
  // Indexed loops, because this runs once per person on every keystroke and Hermes does not inline callbacks.
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    let score = firstScores[entryIndex];
    for (let wordIndex = 0; score > 0 && wordIndex < otherScores.length; wordIndex++) {
      const wordScore = otherScores[wordIndex][entryIndex];
      score = wordScore === 0 ? 0 : score + wordScore;
    }
    if (score > 0 && !entries[entryIndex].isObsolete) {
      const entry = entries[entryIndex];
      score += getNameBonus(entry, nameQuery);
      const group = groups.get(score);
      if (group) {
        group.push(entry);
      } else {
        groups.set(score, [entry]);
      }
    }
  }
  return groups;
}

export function indexPeople(people: readonly IndexedPerson[]): PeopleIndex {
  const vocabulary = createVocabulary();
  const entries: IndexEntry[] = [];
  const entriesById = new Map<string, IndexEntry>();
  const foldName = memoize((name: string) => joinWords(splitWords(name)));

  function addPostings(field: SearchField, text: string | undefined): void {
    if (text) {
      for (const postings of vocabulary.getPostings(text)) {
        postings[field].push(entries.length);
      }
    }
  }

  function update(person: IndexedPerson): void {
    const previous = entriesById.get(person.id);
    if (previous) {
      previous.isObsolete = true;
    }
    if (person.deletedAt) {
      return;
    }
    addPostings("name", person.givenName);
    addPostings("name", person.familyName);
    addPostings("birthName", person.birthName);
    addPostings("detail", person.birthPlace);
    addPostings("detail", person.deathPlace);
    addPostings("detail", person.burialPlace);
    addPostings("detail", person.birthDate && String(getYear(person.birthDate)));
    addPostings("detail", person.deathDate && String(getYear(person.deathDate)));
    const entry = {
      id: person.id,
      givenName: foldName(person.givenName ?? ""),
      familyName: foldName(person.familyName ?? ""),
      isObsolete: false,
    };
    entries.push(entry);
    entriesById.set(person.id, entry);
  }

  function search(text: string): string[] {
    const words = splitWords(text).slice(0, MAX_QUERY_WORDS);
    if (words.length === 0) {
      return [];
    }
    const groups = Array.from(groupMatchesByScore(vocabulary, entries, words))
      .sort(([leftScore], [rightScore]) => rightScore - leftScore)
      .map(([, group]) => (group.length <= MAX_SORTED_GROUP_SIZE ? group.sort(compareNames) : group));
    return ([] as IndexEntry[]).concat(...groups).map((entry) => entry.id);
  }

  people.forEach(update);
  return { search, update };
}
