import { dropRightWhile } from "es-toolkit";
import { MAX_NAME_LENGTH } from "../records";
import { getFamilyNameWords, isInitials } from "./name-words";
import type { DateToken, Token } from "./tokenize";

type TokenKind = Token["kind"] | undefined;

const MAX_NAME_WORD_COUNT = 7;
const MAX_CARVED_NAME_LENGTH = 80;
const NAME_TERMINATORS: readonly TokenKind[] = ["lineBreak", "punctuation", "date", "birth", "death", "birthName"];

/** Capitalized words that may name a buried person, with what the surrounding words say about them. */
export interface NameCandidate {
  words: string[];
  /** Follows "in memory of", "also", a title or a word such as "mother". */
  isIntroduced: boolean;
  /** Adjoins a word that suggests a sentence or a military unit. */
  isInSentence: boolean;
  isWholeLine: boolean;
  /** Starts the line after another candidate, and no other words follow. */
  isBelowName: boolean;
  /** Described as the wife, husband or son of a person named earlier. */
  isCloseRelative: boolean;
  /** The name after "wife of" or "daughter of". */
  relativeWords?: string[];
  /** The name after "née". */
  birthNameWords?: string[];
}

export interface LabeledDate extends DateToken {
  event?: "birth" | "death";
}

/** The names that precede a sequence of dates, and those dates. */
export interface Passage {
  candidates: NameCandidate[];
  dates: LabeledDate[];
}

type NameContext = "introduced" | "relative" | "birthName" | "placeOrEpitaph" | "neutral";

/** `precedingKinds` omits line breaks and punctuation, because a carved sentence continues across them. */
function getNameContext(precedingKinds: readonly TokenKind[], isLineStart: boolean): NameContext {
  const [previous, beforePrevious] = [precedingKinds.at(-1), precedingKinds.at(-2)];
  switch (previous) {
    case "of":
      if (beforePrevious === "closeRelative" || beforePrevious === "child") {
        return "relative";
      }
      return [undefined, "memory", "and", "also"].includes(beforePrevious) ? "introduced" : "placeOrEpitaph";
    case "birthName":
      return "birthName";
    case "memory":
    case "also":
    case "namePrefix":
    case "closeRelative":
    case "child":
      return "introduced";
    case "grammar":
    case "birth":
    case "death":
      return isLineStart ? "neutral" : "placeOrEpitaph";
    default:
      return "neutral";
  }
}

/** Removes qualifications such as "M.D." after a full name. */
function trimPostNominals(words: string[]): string[] {
  const trimmedWords = dropRightWhile(words, (word) => word.length > 2 && isInitials(word));
  return trimmedWords.length > 1 ? trimmedWords : words;
}

export function isPlausibleName(words: readonly string[]): boolean {
  const letterCount = words.filter((word) => !isInitials(word)).join("").length;
  return letterCount > 1 && words.length <= MAX_NAME_WORD_COUNT && words.join(" ").length <= MAX_CARVED_NAME_LENGTH;
}

function findCandidates(tokens: readonly Token[]): NameCandidate[] {
  const candidates: NameCandidate[] = [];
  const precedingKinds: TokenKind[] = [];
  const hasBackReference = tokens.some(({ kind }) => kind === "backReference");
  let subjectIndex: number | undefined;
  for (const [index, token] of tokens.entries()) {
    const subject = candidates.at(-1);
    if (token.kind === "name" && token.words.join(" ").length <= MAX_NAME_LENGTH) {
      const before = tokens[index - 1]?.kind ?? "lineBreak";
      const after = tokens[index + 1]?.kind;
      const context = getNameContext(precedingKinds, before === "lineBreak");
      const words = trimPostNominals(token.words);
      // In "son of John and Mary Smith", only the second parent has the family name.
      const isSecondParent =
        precedingKinds.at(-1) === "and" &&
        subject?.relativeWords &&
        getFamilyNameWords(subject.relativeWords).length === 0;
      if (subject && (context === "relative" || isSecondParent)) {
        subject.relativeWords = isSecondParent ? words : (subject.relativeWords ?? words);
      } else if (subject && context === "birthName") {
        subject.birthNameWords = words;
      } else if (context !== "placeOrEpitaph" && context !== "relative" && isPlausibleName(words)) {
        candidates.push({
          words,
          isIntroduced: context === "introduced",
          isInSentence:
            ["prose", "number", "backReference"].includes(before) ||
            after === "number" ||
            (after === "grammar" && words.length > 1),
          isWholeLine: ["lineBreak", "family"].includes(before) && ["lineBreak", "family"].includes(after),
          isBelowName: before === "lineBreak" && index - 2 === subjectIndex && NAME_TERMINATORS.includes(after),
          isCloseRelative: hasBackReference && precedingKinds.at(-1) === "closeRelative",
        });
        subjectIndex = index;
      }
    } else if (token.kind === "closeRelative" && subject) {
      subject.isCloseRelative = hasBackReference;
    }
    if (token.kind !== "lineBreak" && token.kind !== "punctuation") {
      precedingKinds.push(token.kind);
    }
  }
  return candidates;
}

function findEvent(tokens: readonly Token[]): LabeledDate["event"] | "otherEvent" {
  const kinds = tokens.map(({ kind }) => kind).filter((kind) => kind !== "punctuation" && kind !== "lineBreak");
  // "geb." and "née" introduce a birth date as well as a birth name.
  if (kinds.lastIndexOf("birthName") > kinds.lastIndexOf("name")) {
    return "birth";
  }
  const event = kinds.findLast((kind) => kind === "birth" || kind === "death" || kind === "otherEvent");
  // In "Erected in memory of Ana Reyes 2004", the date belongs to the name.
  return event === "otherEvent" && kinds.lastIndexOf("name") > kinds.lastIndexOf(event) ? undefined : event;
}

/** Starts a passage at each candidate name that follows a date. */
export function splitPassages(tokens: readonly Token[]): Passage[] {
  const passages: Passage[] = [];
  const leadingDates: LabeledDate[] = [];
  let startIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (token.kind !== "date" && index < tokens.length - 1) {
      continue;
    }
    const segment = tokens.slice(startIndex, index + 1);
    // The next segment starts with this date, so a name after it is not taken for the start of a line.
    startIndex = index;
    const candidates = findCandidates(segment);
    const event = findEvent(segment);
    const isBetweenBirthAndDeath = event === "death" && passages.at(-1)?.dates.at(-1)?.event === "birth";
    if (candidates.some((candidate) => candidate.isIntroduced || !isBetweenBirthAndDeath)) {
      passages.push({ candidates, dates: [] });
    }
    if (token.kind === "date" && event !== "otherEvent") {
      (passages.at(-1)?.dates ?? leadingDates).push({ ...token, event });
    }
  }
  // Dates above the name count only when none follow it.
  return passages[0]?.dates.length === 0 ? [{ ...passages[0], dates: leadingDates }, ...passages.slice(1)] : passages;
}
