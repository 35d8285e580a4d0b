import SearchableMap from "minisearch/SearchableMap";
import { splitWords } from "./split-words";

export type SearchField = "name" | "birthName" | "detail";
export type MatchType = "exact" | "variant" | "prefix" | "typo";

/** The indexes of the entries that contain one term, by field. */
type Postings = Record<SearchField, number[]>;

export interface Vocabulary {
  /** Returns the postings of each term in `text`, and creates the missing ones. */
  getPostings(text: string): readonly Postings[];
  /** Returns the postings of each term that matches the folded `word`, with its best match type. */
  findMatches(word: string, allowsTypo: boolean): Map<Postings, MatchType>;
}

/** Folded masculine and feminine endings of one family name in Polish, Czech, Russian and Greek. */
const GENDERED_ENDINGS = [
  ["ki", "ka", "ky", "kiy", "kaya"],
  ["ov", "ova"],
  ["ev", "eva"],
  ["", "ova"],
  ["ии", "ои", "ая"],
  ["ов", "ова"],
  ["ев", "ева"],
  ["os", "ou"],
  ["οσ", "ου"],
];
const MIN_STEM_LENGTH = 3;
const MIN_MISTYPED_PREFIX_LENGTH = 4;
const APOSTROPHES = /['’]/g;

/** Adds the joined form of "van der Berg" and the parts of "dell'Acqua", so either spelling finds the name. */
function listTerms(text: string): Set<string> {
  const words = splitWords(text);
  const spacedText = text.replace(APOSTROPHES, " ");
  const parts = spacedText === text ? [] : splitWords(spacedText);
  const isCompound = words.length > 1 && !text.includes(",");
  return new Set([...words, ...parts, ...(isCompound ? [words.join("")] : [])]);
}

function listGenderVariants(word: string): string[] {
  return GENDERED_ENDINGS.flatMap((endings) =>
    endings
      .filter((ending) => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH)
      .flatMap((ending) => endings.map((other) => word.slice(0, word.length - ending.length) + other)),
  );
}

/** Levenshtein distance counts two swapped letters as two edits, so they are looked up separately. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_value, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** True when one substitution, deletion, insertion or transposition makes `word` a prefix of `term`. */
function isMistypedPrefix(word: string, term: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === term[index]) {
    index++;
  }
  const remainder = word.slice(index + 1);
  return (
    term.startsWith(remainder, index + 1) ||
    term.startsWith(remainder, index) ||
    term.startsWith(word[index] + remainder, index + 1) ||
    term.startsWith(remainder[0] + word[index] + remainder.slice(1), index)
  );
}

export function createVocabulary(): Vocabulary {
  const postingsByTerm = new SearchableMap<Postings>();
  // Names and places repeat throughout a family, so each distinct text is split once.
  const postingsByText = new Map<string, Postings[]>();
  const createPostings = (): Postings => ({ name: [], birthName: [], detail: [] });

  return {
    getPostings(text) {
      let postings = postingsByText.get(text);
      if (!postings) {
        postings = Array.from(listTerms(text), (term) => postingsByTerm.fetch(term, createPostings));
        postingsByText.set(text, postings);
      }
      return postings;
    },
    findMatches(word, allowsTypo) {
      const matches = new Map<Postings, MatchType>();
      function addMatch(postings: Postings | undefined, type: MatchType): void {
        if (postings && !matches.has(postings)) {
          matches.set(postings, type);
        }
      }
      addMatch(postingsByTerm.get(word), "exact");
      listGenderVariants(word).forEach((variant) => addMatch(postingsByTerm.get(variant), "variant"));
      postingsByTerm.atPrefix(word).forEach((_term, postings) => addMatch(postings, "prefix"));
      if (allowsTypo) {
        postingsByTerm.fuzzyGet(word, 1).forEach(([postings]) => addMatch(postings, "typo"));
        listTranspositions(word).forEach((swapped) => addMatch(postingsByTerm.get(swapped), "typo"));
      }
      if (allowsTypo && matches.size === 0 && word.length >= MIN_MISTYPED_PREFIX_LENGTH) {
        for (const [term, postings] of postingsByTerm.atPrefix(word[0])) {
          if (isMistypedPrefix(word, term)) {
            addMatch(postings, "typo");
          }
        }
      }
      return matches;
    },
  };
}
