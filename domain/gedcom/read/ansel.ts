const FIRST_TABLE_BYTE = 0xa0;
/** ANSEL (ANSI Z39.47) with GEDCOM's additions, one row per 16 bytes from 0xA0. U+FFFD marks an unassigned byte. */
const ANSEL_TABLE = [
  "\ufffdŁØĐÞÆŒʹ·♭®±ƠƯʼ\ufffd",
  "ʻłøđþæœʺı£ð\ufffdơư□■",
  "°ℓ℗©♯¿¡ß€\ufffd\ufffd\ufffd\ufffdeoß",
  "\ufffd".repeat(16),
  "\u0309\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030c\u030a\ufe20\ufe21\u0315\u030b\u0310",
  "\u0327\u0328\u0323\u0324\u0325\u0333\u0332\u0326\u031c\u032e\ufe22\ufe23\u0338\ufffd\u0313\ufffd",
].join("");
const NON_ASCII_BYTE = /[\x80-\xff]/g;
const DIACRITICS_AND_BASE = /([\xe0-\xfe]+)(.?)/g;

/** `byteString` has one character per byte. ANSEL writes diacritics before their letter, and Unicode after it. */
export function decodeAnsel(byteString: string): string {
  if (byteString.search(NON_ASCII_BYTE) === -1) {
    return byteString;
  }
  return byteString
    .replace(DIACRITICS_AND_BASE, "$2$1")
    .replace(NON_ASCII_BYTE, (byte) => ANSEL_TABLE[byte.charCodeAt(0) - FIRST_TABLE_BYTE] ?? "\ufffd")
    .normalize("NFC");
}
