import { isSubset } from "es-toolkit";
import { splitWords } from "./people-search";
import type { Person } from "./records";

const MIN_TYPED_LENGTH = 2;
const MAX_SUGGESTIONS = 3;

/** Returns the most used places in which every word of `text` starts a word. */
export function suggestPlaces(text: string, searchPeople: (text: string) => Person[]): string[] {
  const typedText = text.trim();
  if (typedText.length < MIN_TYPED_LENGTH) {
    return [];
  }
  const countsByPlace = new Map<string, number>();
  for (const person of searchPeople(typedText)) {
    for (const place of [person.birthPlace, person.deathPlace, person.burialPlace]) {
      if (place && place !== typedText) {
        countsByPlace.set(place, (countsByPlace.get(place) ?? 0) + 1);
      }
    }
  }
  const typedWords = splitWords(typedText);
  return Array.from(countsByPlace)
    .filter(([place]) => {
      const placeWords = splitWords(place);
      return typedWords.every((typedWord) => placeWords.some((word) => word.startsWith(typedWord)));
    })
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_SUGGESTIONS)
    .map(([place]) => place);
}

/** True when one has every word of the other, as "Oak Hill" and "Oak Hill, Ohio" do. An absent place matches any. */
export function canBeSamePlace(left = "", right = ""): boolean {
  const [leftWords, rightWords] = [splitWords(left), splitWords(right)];
  return isSubset(leftWords, rightWords) || isSubset(rightWords, leftWords);
}
