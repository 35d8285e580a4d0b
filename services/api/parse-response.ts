import { attempt } from "es-toolkit";
import type { z } from "zod";
import { errorResponseSchema } from "@/domain/api/common";
import { ApiError, ConnectionError } from "./api-error";

const CONTENT_TOO_LARGE = 413;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

function parseJson(text: string): unknown {
  const [, value] = attempt(() => JSON.parse(text));
  return value;
}

/** A body without the server's error shape came from a proxy or a captive portal, whatever its status. */
export function createResponseError(status: number, body: string): ApiError | ConnectionError {
  const { data } = errorResponseSchema.safeParse(parseJson(body));
  if (data) {
    return new ApiError(status, data.error.code, data.error.message);
  }
  if (status === CONTENT_TOO_LARGE) {
    return new ApiError(status, "too_large", "This is too large to send.");
  }
  const isGatewayFailure = status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED;
  return new ConnectionError(isGatewayFailure ? "unreachable" : "intercepted");
}

export function parseResponse<T>(schema: z.ZodType<T>, status: number, body: string): T {
  const result = status >= 200 && status < 300 ? schema.safeParse(parseJson(body)) : undefined;
  if (!result?.success) {
    throw createResponseError(status, body);
  }
  return result.data;
}

/** Checks the start and end markers, so that a login page or a truncated download is never stored as a photo. */
export function isCompleteJpeg(bytes: Uint8Array): boolean {
  const end = bytes.length - 2;
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[end] === 0xff && bytes[end + 1] === 0xd9;
}
