export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns "1 grave" or "2,000 graves". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "Ana, Luis and Pilar". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(", ")} and ${items.at(-1)}` : items.join("");
}

/** Joins the non-empty parts of a subtitle: "Oak Hill · 140 m away". */
export function joinDetails(...details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** Letters that Unicode normalization does not decompose. */
const LETTER_FOLDS: Readonly<Record<string, string>> = {
  ł: "l",
  ø: "o",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g");
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and apostrophes. */
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f]|['`‘’ʻʼ]/g;
const PLAIN_ASCII = /^[\w .,-]*$/;

/** Returns the form in which text is compared: "Łucja O’Brien" becomes "lucja obrien". */
export function foldText(text: string): string {
  if (PLAIN_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARKS, "")
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}
