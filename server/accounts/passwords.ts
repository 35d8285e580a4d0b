import { hash, verify } from "@node-rs/argon2";
import { once } from "es-toolkit";
import type { SessionResponse, User, VerifiedCredential } from "@/domain/api/accounts";
import type { ServerContext } from "../context";
import { HttpError } from "../http/http-error";
import { runWithUserLock } from "./authenticate";
import { consumeCode } from "./codes";
import { assertCanLink } from "./link-rules";
import { startSession } from "./sessions";
import { generateToken } from "./tokens";

/** Verified for an unknown address, so that refusing it takes as long as refusing a wrong password. */
const getDummyHash = once(() => hash(generateToken()));

export async function signInWithPassword(
  { storage, clock }: ServerContext,
  email: string,
  password: string,
): Promise<SessionResponse> {
  const passwordHash = (await storage.users.findByEmail(email))?.passwordHash ?? (await getDummyHash());
  const isMatch = await verify(passwordHash, password);
  return storage.runTransaction(async (repositories) => {
    // Read again under the lock, so that the old password cannot start a session after a concurrent reset.
    await repositories.users.lockCredential(email);
    const account = await repositories.users.findByEmail(email);
    if (!isMatch || account?.passwordHash !== passwordHash) {
      throw new HttpError(401, "wrong_password", "The email address or the password is not right.");
    }
    return startSession(repositories, account.user, clock.getNow());
  });
}

export async function linkPassword(
  context: ServerContext,
  user: User,
  { email, password, code }: VerifiedCredential,
): Promise<User> {
  // The request is being repeated after a lost reply, and its code is already used.
  if (user.email === email && (await context.storage.users.findByEmail(email))?.user.id === user.id) {
    return user;
  }
  await consumeCode(context, { email, purpose: "link" }, code);
  const passwordHash = await hash(password);
  return runWithUserLock(context, user.id, async ({ users }, lockedUser) => {
    await users.lockCredential(email);
    assertCanLink(lockedUser, (await users.findByEmail(email))?.user);
    return users.setPassword(user.id, email, passwordHash);
  });
}

/** Ends every session of the account and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  { email, password, code }: VerifiedCredential,
): Promise<SessionResponse> {
  await consumeCode(context, { email, purpose: "reset" }, code);
  const passwordHash = await hash(password);
  return context.storage.runTransaction(async (repositories) => {
    await repositories.users.lockCredential(email);
    const account = await repositories.users.findByEmail(email);
    if (!account) {
      throw new HttpError(
        404,
        "no_account",
        "No account has a password for this address. Try another address, or Google if you saved it that way.",
      );
    }
    const user = await repositories.users.setPassword(account.user.id, email, passwordHash);
    await repositories.sessions.deleteByUser(user.id);
    return startSession(repositories, user, context.clock.getNow());
  });
}
