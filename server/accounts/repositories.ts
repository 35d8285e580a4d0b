import type { CodeRequest, User } from "@/domain/api/accounts";

export interface GoogleIdentity {
  subject: string;
  email: string | null;
}

export interface UserRepository {
  /** Inserts a guest. */
  insert(id: string, createdAt: Date): Promise<User>;
  findById(id: string): Promise<User | undefined>;
  findByEmail(email: string): Promise<{ user: User; passwordHash: string } | undefined>;
  findByGoogleSubject(subject: string): Promise<User | undefined>;
  /** Locks the user's row until the transaction ends. */
  lock(id: string): Promise<User | undefined>;
  /** Serializes the transactions that look up, and may then claim or change, one address, subject or token hash. */
  lockCredential(credential: string): Promise<void>;
  setPassword(id: string, email: string, passwordHash: string): Promise<User>;
  setGoogleIdentity(id: string, identity: GoogleIdentity): Promise<User>;
  setDisplayName(id: string, displayName: string | null): Promise<User>;
  /** Also deletes every row that belongs to the user. */
  delete(id: string): Promise<void>;
}

/** One signed-in device. */
export interface Session {
  sessionId: string;
  user: User;
}

export interface SessionRepository {
  insert(session: { id: string; userId: string; refreshTokenHash: string; createdAt: Date }): Promise<void>;
  /** Does nothing when the session has ended. */
  insertAccessToken(sessionId: string, tokenHash: string, expiresAt: Date): Promise<void>;
  findByRefreshToken(tokenHash: string): Promise<Session | undefined>;
  findByAccessToken(tokenHash: string, now: Date): Promise<Session | undefined>;
  delete(id: string): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
  deleteExpiredAccessTokens(now: Date): Promise<void>;
}

export interface CodeRepository {
  /** Replaces the previous code for `key`. */
  save(key: CodeRequest, codeHash: string, expiresAt: Date): Promise<void>;
  /** Atomically counts an attempt at the unexpired code for `key`. `attemptCount` includes this one. */
  countAttempt(key: CodeRequest, now: Date): Promise<{ codeHash: string; attemptCount: number } | undefined>;
  /** Resolves to false when another request used or replaced the code first. */
  delete(key: CodeRequest, codeHash: string): Promise<boolean>;
  deleteByEmail(email: string): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
}
