import type { CodeRequest, User } from "@/domain/api/accounts";
import type { CodeRepository, Session, SessionRepository, UserRepository } from "@/server/accounts/repositories";
import { deleteWhere, getUserRow, type MemoryDatabase } from "./memory-database";

export function createMemoryUsers(database: MemoryDatabase): UserRepository {
  const { users, deletions } = database;

  function updateUser(id: string, changes: Partial<User>): User {
    const row = getUserRow(database, id);
    row.user = { ...row.user, ...changes };
    return row.user;
  }

  return {
    async insert(id, createdAt) {
      const user = { id, isGuest: true, displayName: null, email: null, createdAt: createdAt.toISOString() };
      users.set(id, { user, lastSequence: 0, records: new Map() });
      return user;
    },
    findById: async (id) => users.get(id)?.user,
    async findByEmail(email) {
      const row = [...users.values()].find(({ user, passwordHash }) => passwordHash && user.email === email);
      return row?.passwordHash ? { user: row.user, passwordHash: row.passwordHash } : undefined;
    },
    findByGoogleSubject: async (subject) => [...users.values()].find((row) => row.googleSubject === subject)?.user,
    // In-memory transactions run one at a time, so they need no further locks.
    lock: async (id) => users.get(id)?.user,
    lockCredential: async () => {},
    async setPassword(id, email, passwordHash) {
      getUserRow(database, id).passwordHash = passwordHash;
      return updateUser(id, { email, isGuest: false });
    },
    async setGoogleIdentity(id, { subject, email }) {
      getUserRow(database, id).googleSubject = subject;
      return updateUser(id, { email, isGuest: false });
    },
    setDisplayName: async (id, displayName) => updateUser(id, { displayName }),
    async delete(id) {
      users.delete(id);
      deletions.emit("user", id);
    },
  };
}

export function createMemorySessions(database: MemoryDatabase): SessionRepository {
  const sessions = new Map<string, { id: string; userId: string; refreshTokenHash: string }>();
  const accessTokens = new Map<string, { sessionId: string; expiresAt: Date }>();

  function findSession(sessionId: string): Session | undefined {
    const row = sessions.get(sessionId);
    return row && { sessionId, user: getUserRow(database, row.userId).user };
  }

  function deleteSession(id: string): void {
    sessions.delete(id);
    database.deletions.emit("session", id);
  }

  function deleteByUser(userId: string): void {
    [...sessions.values()].filter((row) => row.userId === userId).forEach(({ id }) => deleteSession(id));
  }

  database.deletions.on("user", deleteByUser);

  return {
    insert: async (session) => void sessions.set(session.id, session),
    insertAccessToken: async (sessionId, tokenHash, expiresAt) =>
      void accessTokens.set(tokenHash, { sessionId, expiresAt }),
    async findByRefreshToken(tokenHash) {
      const row = [...sessions.values()].find(({ refreshTokenHash }) => refreshTokenHash === tokenHash);
      return row && findSession(row.id);
    },
    async findByAccessToken(tokenHash, now) {
      const token = accessTokens.get(tokenHash);
      return token && token.expiresAt > now ? findSession(token.sessionId) : undefined;
    },
    delete: async (id) => deleteSession(id),
    deleteByUser: async (userId) => deleteByUser(userId),
    deleteExpiredAccessTokens: async (now) => deleteWhere(accessTokens, ({ expiresAt }) => expiresAt <= now),
  };
}

export function createMemoryCodes(): CodeRepository {
  const codes = new Map<string, { email: string; codeHash: string; attemptCount: number; expiresAt: Date }>();
  const formatKey = ({ email, purpose }: CodeRequest): string => `${purpose}/${email}`;
  return {
    async save(key, codeHash, expiresAt) {
      codes.set(formatKey(key), { email: key.email, codeHash, attemptCount: 0, expiresAt });
    },
    async countAttempt(key, now) {
      const row = codes.get(formatKey(key));
      if (!row || row.expiresAt <= now) {
        return undefined;
      }
      row.attemptCount += 1;
      return { ...row };
    },
    delete: async (key, codeHash) => codes.get(formatKey(key))?.codeHash === codeHash && codes.delete(formatKey(key)),
    deleteByEmail: async (email) => deleteWhere(codes, (row) => row.email === email),
    deleteExpired: async (now) => deleteWhere(codes, ({ expiresAt }) => expiresAt <= now),
  };
}
