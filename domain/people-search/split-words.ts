import { foldText } from "../text";

/** One kana, Han character or decomposed Hangul syllable. These scripts put no space between names. */
const UNSPACED_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff][\u3099\u309a]?|[\u1100-\u115f][\u1160-\u11ff]*/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Returns the folded words of `text`: "Łucja O'Brien-Groß" becomes "lucja", "obrien" and "gross". */
export function splitWords(text: string): string[] {
  return foldText(text).replace(UNSPACED_CHARACTER, " $& ").match(WORD) ?? [];
}
