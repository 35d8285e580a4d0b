import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import type { z } from "zod";
import { idSchema } from "@/domain/records";
import { HttpError } from "./http-error";

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;
const MAX_JSON_DEPTH = 16;

function formatByteCount(byteCount: number): string {
  return byteCount >= 1024 ** 2 ? `${byteCount / 1024 ** 2} MB` : `${byteCount / 1024} KB`;
}

/** Routes read the body after authenticating, so an anonymous client cannot make the server buffer a large one. */
export async function readRawBody(request: Request, maxBytes: number): Promise<Buffer> {
  try {
    await promisify(express.raw({ type: () => true, limit: maxBytes }))(request, request.res as Response);
  } catch (error) {
    throw (error as { status?: number }).status === 413
      ? new HttpError(413, "too_large", `This is too large to send. The limit is ${formatByteCount(maxBytes)}.`)
      : new HttpError(400, "malformed_request", "The request did not arrive whole. Please try again.");
  }
  return request.body ?? Buffer.alloc(0);
}

function isNestedTooDeeply(json: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length && depth <= MAX_JSON_DEPTH; index++) {
    const character = json[index];
    if (character === "\\") {
      index += 1;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === "{" || character === "[")) {
      depth += 1;
    } else if (!isInString && (character === "}" || character === "]")) {
      depth -= 1;
    }
  }
  return depth > MAX_JSON_DEPTH;
}

function parseJson(json: string): unknown {
  if (isNestedTooDeeply(json)) {
    throw new HttpError(400, "malformed_request", `The request is nested more than ${MAX_JSON_DEPTH} levels deep.`);
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new HttpError(400, "malformed_request", "The request is not valid JSON.");
  }
}

/** Passed to `safeParse`. A message that the schema declares takes precedence over it. */
export const FIELD_MESSAGES: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ path }) =>
    path?.length ? `The value of "${path.join(".")}" is missing or not valid.` : "The request is not valid.",
};

/** Throws a 422 with the first problem's message. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input, FIELD_MESSAGES);
  if (!result.success) {
    throw new HttpError(422, "invalid_request", result.error.issues[0].message);
  }
  return result.data;
}

/** An empty body counts as `{}`. */
export async function readJsonBody<T>(
  request: Request,
  schema: z.ZodType<T>,
  maxBytes = DEFAULT_MAX_BODY_BYTES,
): Promise<T> {
  const body = await readRawBody(request, maxBytes);
  return parseInput(schema, parseJson(body.toString() || "{}"));
}

export function readIdParameter(request: Request, name = "id"): string {
  const { data: id } = idSchema.safeParse(request.params[name]);
  if (!id) {
    throw new HttpError(404, "not_found", "There is nothing at this address.");
  }
  return id;
}
