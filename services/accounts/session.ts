import { isEqual } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { sessionResponseSchema, type User } from "@/domain/api/accounts";
import type { ApiClient, Authorize } from "@/services/api/api-client";
import { ApiError, hasErrorCode } from "@/services/api/api-error";
import type { AccountStorage } from "./account-storage";

export interface SessionState {
  /** `null` for a guest that has not reached the server yet. */
  user: User | null;
  /** The server no longer accepts this device's token. The account stays open on its local records. */
  hasEnded: boolean;
}

export interface Session {
  readonly authorize: Authorize;
  readonly state: StoreApi<SessionState>;
  setUser(user: User): Promise<void>;
}

interface SessionOptions {
  accountStorage: AccountStorage;
  publicApi: ApiClient;
  createId(): string;
  /** Called before the session adopts a server user that it did not have, and that holds none of the records. */
  onNewUser(): Promise<void>;
}

export function isGuestUser(user: User | null): boolean {
  return user?.isGuest ?? true;
}

/** The refresh token is kept in the keychain, and the short-lived access token only in memory. */
export async function openSession({
  accountStorage,
  publicApi,
  createId,
  onNewUser,
}: SessionOptions): Promise<Session> {
  const storedUser = await accountStorage.readUser();
  const state = createStore<SessionState>(() => ({ user: storedUser, hasEnded: false }));
  let tokenRequest: Promise<string> | undefined;

  async function setUser(user: User): Promise<void> {
    if (!isEqual(user, state.getState().user)) {
      await accountStorage.writeUser(user);
    }
    state.setState({ user, hasEnded: false });
  }

  /** A keychain that cannot be read rejects, so only a token that is truly absent is replaced. */
  async function getRefreshToken(isGuest: boolean): Promise<string> {
    const storedToken = await accountStorage.readRefreshToken();
    if (storedToken) {
      return storedToken;
    }
    if (!isGuest) {
      throw new ApiError(401, "session_ended", "Sign in again to continue.");
    }
    // Stored before it is sent, so that a registration whose reply is lost can be repeated.
    const newToken = createId() + createId();
    await accountStorage.writeRefreshToken(newToken);
    return newToken;
  }

  /** A guest cannot sign in again, so it uses the route that registers a token that the server does not know. */
  async function requestAccessToken(): Promise<string> {
    const isGuest = isGuestUser(state.getState().user);
    const body = { refreshToken: await getRefreshToken(isGuest) };
    const path = isGuest ? "/auth/guest" : "/auth/refresh";
    const { user, token } = await publicApi.request("POST", path, sessionResponseSchema, { body });
    if (user.id !== state.getState().user?.id) {
      await onNewUser();
    }
    await setUser(user);
    return token;
  }

  /** Concurrent callers share one request. */
  function getAccessToken(): Promise<string> {
    tokenRequest ??= requestAccessToken().catch((error: unknown) => {
      tokenRequest = undefined;
      if (hasErrorCode(error, "session_ended")) {
        state.setState({ hasEnded: true });
      }
      throw error;
    });
    return tokenRequest;
  }

  return {
    state,
    setUser,
    async authorize(send) {
      const usedRequest = getAccessToken();
      try {
        return await send(await usedRequest);
      } catch (error) {
        if (!hasErrorCode(error, "unauthorized")) {
          throw error;
        }
        if (tokenRequest === usedRequest) {
          tokenRequest = undefined;
        }
        return send(await getAccessToken());
      }
    },
  };
}
