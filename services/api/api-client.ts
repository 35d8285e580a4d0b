import type { z } from "zod";
import { UserFacingError } from "@/domain/user-facing-error";
import type { Network } from "@/services/device/network";
import type { FileRequest, PhotoFiles } from "@/services/device/photo-files";
import { ConnectionError } from "./api-error";
import { createResponseError, isCompleteJpeg, parseResponse } from "./parse-response";

const REQUEST_TIMEOUT_MS = 20_000;
/** Enough for a 1 MB photo or sync page at 70 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;

type HttpMethod = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

interface RequestOptions {
  /** Sent as JSON. */
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Every method rejects with an `ApiError` or a `ConnectionError`, whose message is fit to show. */
export interface ApiClient {
  request<T>(method: HttpMethod, path: string, responseSchema: z.ZodType<T>, options?: RequestOptions): Promise<T>;
  /** Sends the photo file named `fileName` with PUT. */
  uploadImage<T>(path: string, fileName: string, responseSchema: z.ZodType<T>): Promise<T>;
  downloadImage(path: string): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ApiDependencies {
  network: Pick<Network, "apiUrl" | "fetch">;
  photoFiles: PhotoFiles;
  isOnline(): boolean;
}

/** Calls `send` with an access token, and again with a new token if the server refuses the first. */
export type Authorize = <T>(send: (token: string) => Promise<T>) => Promise<T>;

interface ApiClientOptions {
  /** Without it, the client sends no credentials. */
  authorize?: Authorize;
  /** Aborts every current and later request. */
  closeSignal?: AbortSignal;
}

export function createApiClient(
  { network, photoFiles, isOnline }: ApiDependencies,
  { authorize, closeSignal }: ApiClientOptions = {},
): ApiClient {
  async function runWithTimeout<T>(
    operation: (signal: AbortSignal) => Promise<T>,
    { signal, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
  ): Promise<T> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const callerSignals = [signal, closeSignal];
    let hasTimedOut = false;
    const timeout = setTimeout(() => {
      hasTimedOut = true;
      abort();
    }, timeoutMs);
    callerSignals.forEach((source) => (source?.aborted ? abort() : source?.addEventListener("abort", abort)));
    try {
      return await operation(controller.signal);
    } catch (cause) {
      // On Android, an aborted response resolves with a truncated body, which parses like a captive portal's page.
      if (cause instanceof UserFacingError && !hasTimedOut) {
        throw cause;
      }
      const onlineReason = hasTimedOut ? "timeout" : "unreachable";
      throw new ConnectionError(isOnline() ? onlineReason : "offline", { cause });
    } finally {
      clearTimeout(timeout);
      callerSignals.forEach((source) => source?.removeEventListener("abort", abort));
    }
  }

  function send<T>(path: string, options: RequestOptions, exchange: (request: FileRequest) => Promise<T>): Promise<T> {
    const sendWithHeaders = (headers: Record<string, string>): Promise<T> =>
      runWithTimeout((signal) => exchange({ url: network.apiUrl + path, headers, signal }), options);
    return authorize
      ? authorize((token) => sendWithHeaders({ Authorization: `Bearer ${token}` }))
      : sendWithHeaders({});
  }

  return {
    request: (method, path, responseSchema, options = {}) =>
      send(path, options, async ({ url, headers, signal }) => {
        const body: string | undefined = JSON.stringify(options.body);
        const response = await network.fetch(url, {
          method,
          headers: body ? { ...headers, "Content-Type": "application/json" } : headers,
          body,
          signal,
        });
        return parseResponse(responseSchema, response.status, await response.text());
      }),
    uploadImage: (path, fileName, responseSchema) =>
      send(path, { timeoutMs: TRANSFER_TIMEOUT_MS }, async (request) => {
        const { status, body } = await photoFiles.upload(fileName, {
          ...request,
          headers: { ...request.headers, "Content-Type": "image/jpeg" },
        });
        return parseResponse(responseSchema, status, body);
      }),
    downloadImage: (path) =>
      send(path, { timeoutMs: TRANSFER_TIMEOUT_MS }, async ({ url, headers, signal }) => {
        const response = await network.fetch(url, { headers, signal });
        if (!response.ok) {
          throw createResponseError(response.status, await response.text());
        }
        const bytes = new Uint8Array(await response.arrayBuffer());
        if (!isCompleteJpeg(bytes)) {
          throw new ConnectionError("intercepted");
        }
        return bytes;
      }),
  };
}
