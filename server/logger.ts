import type { Request, RequestHandler } from "express";
import { type DestinationStream, type Logger, pino } from "pino";
import { pinoHttp } from "pino-http";

/** Drops an error's other properties, in which drivers and parsers keep row values and request bodies. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return { stack: error.stack, code: "code" in error ? error.code : undefined, cause: serializeError(error.cause) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs the route's pattern and never the URL or the headers, which hold share tokens and credentials. */
export function createRequestLogger(logger: Logger): RequestHandler {
  function describeRequest(request: Request, { responseTime }: { responseTime: number }): object {
    return { method: request.method, route: request.route?.path, status: request.res?.statusCode, responseTime };
  }
  return pinoHttp<Request>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, _response, defaults) => describeRequest(request, defaults),
    customErrorObject: (request, _response, _error, defaults) => describeRequest(request, defaults),
  });
}
