import { UserFacingError } from "@/domain/user-facing-error";

export const OFFLINE_MESSAGE = "You're offline";

/** The server refused the request. `message` is the server's. */
export class ApiError extends UserFacingError {
  override name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const CONNECTION_MESSAGES = {
  offline: OFFLINE_MESSAGE,
  unreachable: "The server could not be reached. Check your connection and try again.",
  timeout: "The server took too long to answer. Check your connection and try again.",
  intercepted: "The server could not be reached. If this Wi-Fi has a login page, open it in your browser first.",
};

/** No answer came from the server. The request may or may not have been processed. */
export class ConnectionError extends UserFacingError {
  override name = "ConnectionError";

  constructor(
    readonly reason: keyof typeof CONNECTION_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(CONNECTION_MESSAGES[reason], options);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
