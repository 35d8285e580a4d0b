import { z } from "zod";

// PostgreSQL rejects NUL and unpaired surrogates; the other control characters are invisible paste artifacts.
// oxlint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;

/** Idempotent, so the app and the server store the same string. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "").replace(/\r\n?/g, "\n").trim();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Blank text parses to `undefined`, so an absent value has one representation. */
export function createOptionalTextSchema(maxLength: number): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return createTextSchema(maxLength)
    .transform((text) => text || undefined)
    .optional();
}
