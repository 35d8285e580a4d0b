import type { PersonName } from "../person-name";
import { isFamilyNameParticle, isMiddleName } from "./vocabulary";

/** Matches "J", "J." and "J.R.". */
export function isInitials(word: string): boolean {
  return /^(\p{Lu}\.)*\p{Lu}\.?$/u.test(word);
}

/** Converts carved capitals to "O'Brien", "Gray-Jones" and "McCann". Mixed case such as "DeWitt" is preserved. */
function restoreCase(word: string): string {
  return word
    .replace(/\p{Lu}[\p{Lu}ß]+/gu, (capitals) => capitals[0] + capitals.slice(1).toLowerCase())
    .replace(/^Mc(\p{Ll})/u, (_match, letter: string) => `Mc${letter.toUpperCase()}`);
}

export function formatNameWords(words: readonly string[]): string {
  return words.map(restoreCase).join(" ");
}

/** Returns the last word with its particles ("van der Berg"), or no words when `words` are only given names. */
export function getFamilyNameWords(words: readonly string[]): string[] {
  let startIndex = words.length - 1;
  if (startIndex < 1 || isInitials(words[startIndex]) || isMiddleName(words[startIndex])) {
    return [];
  }
  while (startIndex > 1 && isFamilyNameParticle(words[startIndex - 1])) {
    startIndex--;
  }
  return words.slice(startIndex);
}

export function splitName(name: string): PersonName {
  const words = name.split(" ");
  const givenWordCount = words.length - getFamilyNameWords(words).length;
  return { givenName: words.slice(0, givenWordCount).join(" "), familyName: words.slice(givenWordCount).join(" ") };
}
