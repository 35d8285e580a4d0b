import type { Request } from "express";
import type { User } from "@/domain/api/accounts";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import type { Repositories } from "../storage";
import type { Session } from "./repositories";
import { hashToken } from "./tokens";

function throwUnauthorized(): never {
  throw new HttpError(401, "unauthorized", "Sign in to continue.");
}

/** Throws a 401 unless the request has a valid access token. */
export async function authenticate({ storage, clock }: ServerContext, request: Request): Promise<Session> {
  const token = request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1] ?? throwUnauthorized();
  return (await storage.sessions.findByAccessToken(hashToken(token), clock.getNow())) ?? throwUnauthorized();
}

/** Runs `operation` in a transaction that excludes the user's syncs, photo writes and account deletion. */
export function runWithUserLock<T>(
  { storage }: ServerContext,
  userId: string,
  operation: (repositories: Repositories, user: User) => Promise<T>,
): Promise<T> {
  return storage.runTransaction(async (repositories) => {
    const user = (await repositories.users.lock(userId)) ?? throwUnauthorized();
    return operation(repositories, user);
  });
}
