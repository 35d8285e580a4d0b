import { randomUUID } from "node:crypto";
import { errors, jwtVerify } from "jose";
import type { SessionResponse, User } from "@/domain/api/accounts";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { runWithUserLock } from "./authenticate";
import { assertCanLink } from "./link-rules";
import type { GoogleIdentity } from "./repositories";
import { startSession } from "./sessions";

const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];
/** jose's codes for a key set that could not be fetched, which says nothing about the token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

interface GoogleClaims {
  sub: string;
  email?: string;
  email_verified?: boolean;
}

async function verifyIdToken({ settings, googleKeys, clock }: ServerContext, idToken: string): Promise<GoogleIdentity> {
  if (settings.GOOGLE_CLIENT_IDS.length === 0) {
    throw new HttpError(422, "invalid_google_token", "Google sign-in is not available. Use your email address.");
  }
  try {
    const { payload } = await jwtVerify<GoogleClaims>(idToken, googleKeys, {
      algorithms: ["RS256"],
      issuer: GOOGLE_ISSUERS,
      audience: settings.GOOGLE_CLIENT_IDS,
      requiredClaims: ["sub", "exp"],
      currentDate: clock.getNow(),
    });
    return { subject: payload.sub, email: payload.email_verified ? (payload.email ?? null) : null };
  } catch (cause) {
    if (cause instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(cause.code)) {
      throw new HttpError(422, "invalid_google_token", "Google did not confirm this sign-in. Please try again.");
    }
    throw new HttpError(503, "unavailable", "Google could not be reached. Please try again shortly.", { cause });
  }
}

/** Creates an account for a subject that has none. */
export async function signInWithGoogle(context: ServerContext, idToken: string): Promise<SessionResponse> {
  const identity = await verifyIdToken(context, idToken);
  const now = context.clock.getNow();
  return context.storage.runTransaction(async (repositories) => {
    const { users } = repositories;
    await users.lockCredential(identity.subject);
    let user = await users.findByGoogleSubject(identity.subject);
    if (!user) {
      const { id } = await users.insert(randomUUID(), now);
      user = await users.setGoogleIdentity(id, identity);
    }
    return startSession(repositories, user, now);
  });
}

export async function linkGoogle(context: ServerContext, userId: string, idToken: string): Promise<User> {
  const identity = await verifyIdToken(context, idToken);
  return runWithUserLock(context, userId, async ({ users }, user) => {
    await users.lockCredential(identity.subject);
    assertCanLink(user, await users.findByGoogleSubject(identity.subject));
    return users.setGoogleIdentity(userId, identity);
  });
}
