import { isEqual } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type SessionResponse, sessionResponseSchema, type User } from "@/domain/api/accounts";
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
  /** Turned off while a guest is deleted, or a concurrent sync would register it again and restore its records. */
  setCanRegister(canRegister: boolean): void;
}

interface SessionOptions {
  accountStorage: AccountStorage;
  publicApi: ApiClient;
  createId(): string;
  /** Called before the session adopts a newly registered guest, for which the server holds no records. */
  onNewGuest(): Promise<void>;
}

export function isGuestUser(user: User | null): boolean {
  return user?.isGuest ?? true;
}

/** The refresh token is kept in the keychain, and the short-lived access token only in memory. */
export async function openSession({
  accountStorage,
  publicApi,
  createId,
  onNewGuest,
}: SessionOptions): Promise<Session> {
  const storedUser = await accountStorage.readUser();
  const state = createStore<SessionState>(() => ({ user: storedUser, hasEnded: false }));
  let tokenRequest: Promise<string> | undefined;
  let canRegister = true;

  async function setUser(user: User): Promise<void> {
    if (!isEqual(user, state.getState().user)) {
      await accountStorage.writeUser(user);
    }
    state.setState({ user, hasEnded: false });
  }

  async function refreshSession(refreshToken: string | null): Promise<SessionResponse> {
    if (!refreshToken) {
      throw new ApiError(401, "session_ended", "Sign in again to continue.");
    }
    return publicApi.request("POST", "/auth/refresh", sessionResponseSchema, { body: { refreshToken } });
  }

  async function registerGuest(storedToken: string | null): Promise<SessionResponse> {
    // Stored before it is sent, so that a registration whose reply is lost can be repeated.
    const refreshToken = storedToken ?? createId() + createId();
    await accountStorage.writeRefreshToken(refreshToken);
    return publicApi.request("POST", "/auth/guest", sessionResponseSchema, { body: { refreshToken } });
  }

  async function requestSession(): Promise<SessionResponse> {
    const { user } = state.getState();
    // A keychain that cannot be read rejects here, so only a token that is truly absent is replaced.
    const storedToken = await accountStorage.readRefreshToken();
    if (!user) {
      return registerGuest(storedToken);
    }
    try {
      return await refreshSession(storedToken);
    } catch (error) {
      // A guest cannot sign in again. Its token is lost when a backup is restored without the keychain.
      if (user.isGuest && canRegister && hasErrorCode(error, "session_ended")) {
        return registerGuest(storedToken);
      }
      throw error;
    }
  }

  async function requestAccessToken(): Promise<string> {
    const { user, token } = await requestSession();
    if (user.isGuest && user.id !== state.getState().user?.id) {
      await onNewGuest();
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
    setCanRegister(value) {
      canRegister = value;
    },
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
