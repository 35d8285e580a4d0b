import { sanitizeText } from "../../records";

/** GEDCOM 5.5.1 allows 255 characters in a line, including level, tag and terminator. Some programs count bytes. */
const MAX_VALUE_BYTES = 240;
const MAX_BYTES_PER_CODE_UNIT = 3;
/** Printable ASCII without "@" that fits one line. Most values match and need no escaping or wrapping. */
const SHORT_PLAIN_TEXT = new RegExp(`^[ -?A-~]{1,${MAX_VALUE_BYTES}}$`);

/** Returns the UTF-8 size of a character, counting "@" as escaped. */
function getEncodedSize(character: string): number {
  if (character < "\u0080") {
    return character === "@" ? 2 : 1;
  }
  return character < "\u0800" ? 2 : character.length + 2;
}

/** Splits `line` for `CONC`. Many programs trim each line, so a split avoids spaces wherever it can. */
function wrapLine(line: string): string[] {
  if (line.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) {
    return [line];
  }
  const parts: string[] = [];
  let start = 0;
  let preferredEnd = 0;
  let sizeBytes = 0;
  let index = 0;
  while (index < line.length) {
    const character = String.fromCodePoint(line.codePointAt(index) ?? 0);
    if (character !== " " && line[index - 1] !== " ") {
      preferredEnd = index;
    }
    sizeBytes += getEncodedSize(character);
    if (sizeBytes > MAX_VALUE_BYTES) {
      index = preferredEnd > start ? preferredEnd : index;
      parts.push(line.slice(start, index));
      start = index;
      sizeBytes = 0;
    } else {
      index += character.length;
    }
  }
  return [...parts, line.slice(start)];
}

/** Returns the lines of a structure whose value is user text. No content of `text` can start a line or form a pointer. */
export function formatTextLines(level: number, tag: string, text: string): string[] {
  if (SHORT_PLAIN_TEXT.test(text)) {
    return [`${level} ${tag} ${text.trim()}`];
  }
  return sanitizeText(text)
    .split(/\r\n?|\n/)
    .flatMap((line, lineIndex) => {
      const linePrefix = lineIndex === 0 ? `${level} ${tag}` : `${level + 1} CONT`;
      return wrapLine(line).map((part, partIndex) => {
        const prefix = partIndex === 0 ? linePrefix : `${level + 1} CONC`;
        return part === "" ? prefix : `${prefix} ${part.replaceAll("@", "@@")}`;
      });
    });
}
