import { Buffer } from "buffer";
// iconv-lite 1.x needs a UTF-16 TextDecoder, which Expo's runtime lacks. encoding.phone.test.ts guards an upgrade.
import iconv from "iconv-lite";
import { UserFacingError } from "../../user-facing-error";

export const ANSEL = "ANSEL";
const UTF_8 = "utf8";
const BYTE_STRING_ENCODING = "binary";
const HEADER_SIZE_BYTES = 16_384;
const CHUNK_SIZE_BYTES = 65_536;
const MAX_LABEL_LENGTH = 40;

/** Byte-order marks, and the header's leading "0" in UTF-16, in which the `CHAR` line is not ASCII. */
const ENCODING_SIGNATURES = [
  ["\xef\xbb\xbf", UTF_8],
  ["\xff\xfe", "utf16le"],
  ["\xfe\xff", "utf16be"],
  ["0\x00", "utf16le"],
  ["\x000", "utf16be"],
];
const ZIP_SIGNATURE = "PK\x03\x04";

/** `CHAR` values, without punctuation, that need translating. Any other value goes to the decoder as it is. */
const ENCODINGS_BY_LABEL: Readonly<Record<string, string>> = {
  UTF8: UTF_8,
  // A UTF-16 file has a signature, so a file that spells these labels in single bytes is UTF-8.
  UNICODE: UTF_8,
  UTF16: UTF_8,
  ANSI: "cp1252",
  ASCII: "cp1252",
  WINDOWS: "cp1252",
  IBMWINDOWS: "cp1252",
  IBM: "cp437",
  IBMPC: "cp437",
  IBMDOS: "cp437",
  MSDOS: "cp850",
};

function decodeHeader(bytes: Uint8Array, encoding: string): string {
  return iconv.decode(bytes.subarray(0, HEADER_SIZE_BYTES), encoding);
}

/** Returns the encoding that the byte-order mark or `CHAR` declares. Throws when `bytes` is not a GEDCOM file. */
export function readDeclaredEncoding(bytes: Uint8Array): string {
  const rawHeader = decodeHeader(bytes, BYTE_STRING_ENCODING);
  const signatureEncoding = ENCODING_SIGNATURES.find(([signature]) => rawHeader.startsWith(signature))?.[1];
  const header = (signatureEncoding ? decodeHeader(bytes, signatureEncoding) : rawHeader).trimStart();
  if (header === "") {
    throw new UserFacingError("This file is empty. Export the tree again from your family tree program.");
  }
  if (header.startsWith(ZIP_SIGNATURE)) {
    throw new UserFacingError(
      "This file is a ZIP archive. Unzip it in your Files app, then choose the .ged file in it.",
    );
  }
  if (!/^0\s+HEAD\b/.test(header)) {
    throw new UserFacingError(
      "This is not a GEDCOM file. In your family tree program, export the tree as GEDCOM and choose the .ged file.",
    );
  }
  if (signatureEncoding) {
    return signatureEncoding;
  }
  const label = /^[ \t]*1[ \t]+CHAR[ \t]+(\S.*)/m.exec(header)?.[1].trim().slice(0, MAX_LABEL_LENGTH) ?? UTF_8;
  const labelKey = label.toUpperCase().replace(/[^A-Z0-9]/g, "");
  const encoding = ENCODINGS_BY_LABEL[labelKey] ?? labelKey;
  if (encoding !== ANSEL && !iconv.encodingExists(encoding)) {
    throw new UserFacingError(`This file uses the unknown character set “${label}”. Export the tree again as UTF-8.`);
  }
  return encoding;
}

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const CONC_PREFIX = /^\n\d CONC $/;
const CONC_PREFIX_LENGTH = "\n2 CONC ".length;

function isUtf8ContinuationByte(byte: number): boolean {
  return (byte & 0xc0) === 0x80;
}

/** MyHeritage and GeneWeb wrap lines inside a UTF-8 character. Returns the parts of `bytes` between such `CONC` breaks. */
function omitBreaksInsideCharacters(bytes: Uint8Array): Uint8Array[] {
  const segments: Uint8Array[] = [];
  let segmentStart = 0;
  for (let index = bytes.indexOf(LINE_FEED); index !== -1; index = bytes.indexOf(LINE_FEED, index + 1)) {
    const valueStart = index + CONC_PREFIX_LENGTH;
    if (
      bytes[valueStart - 1] === SPACE &&
      isUtf8ContinuationByte(bytes[valueStart]) &&
      CONC_PREFIX.test(String.fromCharCode(...bytes.subarray(index, valueStart)))
    ) {
      segments.push(bytes.subarray(segmentStart, bytes[index - 1] === CARRIAGE_RETURN ? index - 1 : index));
      segmentStart = valueStart;
    }
  }
  return [...segments, bytes.subarray(segmentStart)];
}

interface TextChunk {
  text: string;
  /** The share of the file that is decoded, from 0 to 1. */
  progress: number;
}

/** ANSEL is left as one character per byte, because `decodeAnsel` needs a value with its `CONC` lines joined. */
export function* decodeChunks(bytes: Uint8Array, encoding: string): Generator<TextChunk> {
  const decoder = iconv.getDecoder(encoding === ANSEL ? BYTE_STRING_ENCODING : encoding);
  let decodedByteCount = 0;
  for (const segment of encoding === UTF_8 ? omitBreaksInsideCharacters(bytes) : [bytes]) {
    for (let offset = 0; offset < segment.length; offset += CHUNK_SIZE_BYTES) {
      const chunk = segment.subarray(offset, offset + CHUNK_SIZE_BYTES);
      decodedByteCount += chunk.length;
      yield { text: decoder.write(Buffer.from(chunk)), progress: decodedByteCount / bytes.length };
    }
  }
  yield { text: decoder.end() ?? "", progress: 1 };
}
