import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import type { ErrorResponse } from "@/domain/api/common";
import { HttpError } from "./http-error";
import { RateLimitError } from "./rate-limit";

function convertError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  // The router throws this for a malformed percent escape in a path parameter.
  if (error instanceof URIError) {
    return new HttpError(400, "malformed_request", "This address could not be read.");
  }
  return new HttpError(500, "internal_error", "Something went wrong on the server. Please try again.");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message } = convertError(error);
    if (status >= 500) {
      logger.error({ err: error, reqId: request.id }, "Request failed");
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) {
      response.set("Retry-After", String(error.retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
  };
}
