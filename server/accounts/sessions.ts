import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import type { SessionResponse, User } from "@/domain/api/accounts";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import type { Repositories } from "../storage";
import type { Session } from "./repositories";
import { generateToken, hashToken } from "./tokens";

const ACCESS_TOKEN_LIFETIME_HOURS = 1;

/** Earlier access tokens stay valid and the refresh token never rotates, so a lost or repeated reply is harmless. */
async function issueAccessToken(
  { sessions }: Repositories,
  { sessionId, user }: Session,
  refreshToken: string,
  now: Date,
): Promise<SessionResponse> {
  const token = generateToken();
  await sessions.insertAccessToken(sessionId, hashToken(token), addHours(now, ACCESS_TOKEN_LIFETIME_HOURS));
  return { user, token, refreshToken };
}

export async function startSession(
  repositories: Repositories,
  user: User,
  now: Date,
  refreshToken = generateToken(),
): Promise<SessionResponse> {
  const id = randomUUID();
  await repositories.sessions.insert({
    id,
    userId: user.id,
    refreshTokenHash: hashToken(refreshToken),
    createdAt: now,
  });
  return issueAccessToken(repositories, { sessionId: id, user }, refreshToken, now);
}

export async function refreshSession(
  { storage, clock }: ServerContext,
  refreshToken: string,
): Promise<SessionResponse> {
  const session = await storage.sessions.findByRefreshToken(hashToken(refreshToken));
  if (!session) {
    throw new HttpError(401, "session_ended", "This phone was signed out. Sign in again to continue.");
  }
  return issueAccessToken(storage, session, refreshToken, clock.getNow());
}

export function registerGuest(
  { storage, clock }: ServerContext,
  refreshToken = generateToken(),
): Promise<SessionResponse> {
  const now = clock.getNow();
  const tokenHash = hashToken(refreshToken);
  return storage.runTransaction(async (repositories) => {
    await repositories.users.lockCredential(tokenHash);
    const session = await repositories.sessions.findByRefreshToken(tokenHash);
    if (session) {
      return issueAccessToken(repositories, session, refreshToken, now);
    }
    return startSession(repositories, await repositories.users.insert(randomUUID(), now), now, refreshToken);
  });
}
