import { randomBytes } from "node:crypto";

/** A link that is copied out of a sentence often keeps the punctuation after it. */
const TOKEN_PARAMETER = /^([\w-]{22})[\s.,;:!)\]>"']*$/;

/** 128 random bits in 22 characters. */
export function generateShareToken(): string {
  return randomBytes(16).toString("base64url");
}

export function parseShareToken(parameter: string): string | undefined {
  return TOKEN_PARAMETER.exec(parameter)?.[1];
}
