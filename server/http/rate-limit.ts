import { createHash } from "node:crypto";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { Request } from "express";
import ipaddr from "ipaddr.js";
import { RateLimiterRes } from "rate-limiter-flexible";
import type { Storage } from "../storage";
import { HttpError } from "./http-error";

const WINDOW_SECONDS = { minute: 60, hour: 3600, day: 86_400 };

export class RateLimitError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    const delay = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: "ceil" });
    super(429, "rate_limited", `There have been too many attempts. Try again in ${delay}.`);
  }
}

/** Do not call these methods inside a transaction: they take their own database connection. */
export interface RateLimit {
  /** Counts one request for `key`, and throws a 429 when that exceeds the limit. */
  consume(key: string): Promise<void>;
  /** Undoes one `consume`. */
  refund(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

/** Keys are email and IP addresses, which the table should not list. */
function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("base64url");
}

/** The counters are in `storage`, so the limit holds across processes. */
export function createRateLimit(
  storage: Storage,
  name: string,
  maxCount: number,
  window: keyof typeof WINDOW_SECONDS,
): RateLimit {
  const limiter = storage.createRateLimiter({ keyPrefix: name, points: maxCount, duration: WINDOW_SECONDS[window] });
  return {
    async consume(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
      }
    },
    async refund(key) {
      await limiter.reward(hashKey(key));
    },
    async reset(key) {
      await limiter.delete(hashKey(key));
    },
  };
}

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, because one subscriber holds a whole /64. */
export function getClientNetwork(request: Request): string {
  if (!request.ip || !ipaddr.isValid(request.ip)) {
    return "unknown";
  }
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join(".");
}
