import { type LinkRequest, type User, userResponseSchema } from "@/domain/api/accounts";
import { okResponseSchema } from "@/domain/api/common";
import { hasErrorCode } from "@/services/api/api-error";
import type { OpenAccount } from "./open-account";

async function requestUser(
  { api, session }: OpenAccount,
  method: "GET" | "POST" | "PATCH",
  path: string,
  body?: unknown,
): Promise<User> {
  const { user } = await api.request(method, path, userResponseSchema, { body });
  await session.setUser(user);
  return user;
}

export function refreshUser(account: OpenAccount): Promise<User> {
  return requestUser(account, "GET", "/me");
}

/** Rejects with the code "credential_in_use" when another account has the credential. */
export function linkCredential(account: OpenAccount, credential: LinkRequest): Promise<User> {
  return requestUser(account, "POST", "/auth/link", credential);
}

export function saveDisplayName(account: OpenAccount, displayName: string): Promise<User> {
  return requestUser(account, "PATCH", "/me", { displayName });
}

export async function deleteUser({ api, session }: OpenAccount): Promise<void> {
  const { user } = session.state.getState();
  // A guest without a user has never sent a record.
  if (!user) {
    return;
  }
  session.setCanRegister(false);
  try {
    await api.request("DELETE", "/me", okResponseSchema);
  } catch (error) {
    // A guest's session ends only with its account, so an earlier request succeeded and its reply was lost.
    if (!(user.isGuest && hasErrorCode(error, "session_ended"))) {
      session.setCanRegister(true);
      throw error;
    }
  }
}
