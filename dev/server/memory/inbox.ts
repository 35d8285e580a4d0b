import type { PushMessage } from "@/domain/api/push";
import type { InboxRepository } from "@/server/push/repository";
import { deleteWhere, type MemoryDatabase } from "./memory-database";

interface TokenRow {
  sessionId: string;
  userId: string;
  registeredAt: string;
}

interface MessageRow {
  userId: string;
  message: PushMessage;
  acknowledgedSessionIds: Set<string>;
}

function isPending({ userId, message, acknowledgedSessionIds }: MessageRow, token: TokenRow | undefined): boolean {
  return (
    userId === token?.userId &&
    !acknowledgedSessionIds.has(token.sessionId) &&
    (message.createdAt >= token.registeredAt || acknowledgedSessionIds.size === 0)
  );
}

export function createMemoryInbox({ deletions }: MemoryDatabase): InboxRepository {
  const tokens = new Map<string, TokenRow>();
  const messages = new Map<string, MessageRow>();
  deletions.on("session", (sessionId) => deleteWhere(tokens, (token) => token.sessionId === sessionId));
  deletions.on("user", (userId) => deleteWhere(messages, (row) => row.userId === userId));

  function listMessages(isMatch: (row: MessageRow) => boolean): PushMessage[] {
    return [...messages.values()].filter(isMatch).map(({ message }) => message);
  }

  function listPending(tokenHash: string): PushMessage[] {
    return listMessages((row) => isPending(row, tokens.get(tokenHash)));
  }

  return {
    async registerToken(tokenHash, { sessionId, user }, now) {
      if (tokens.get(tokenHash)?.sessionId !== sessionId) {
        deleteWhere(tokens, (token) => token.sessionId === sessionId);
        tokens.set(tokenHash, { sessionId, userId: user.id, registeredAt: now });
      }
    },
    findSessionId: async (tokenHash) => tokens.get(tokenHash)?.sessionId,
    async insert(userId, message) {
      messages.set(message.id, { userId, message, acknowledgedSessionIds: new Set() });
    },
    async acknowledge(sessionId, messageIds) {
      const userId = [...tokens.values()].find((token) => token.sessionId === sessionId)?.userId;
      const rows = messageIds.flatMap((id) => messages.get(id) ?? []).filter((row) => row.userId === userId);
      rows.forEach((row) => row.acknowledgedSessionIds.add(sessionId));
    },
    listPending: async (tokenHash, limit) => listPending(tokenHash).slice(0, limit),
    listTokensWithPending: async (tokenHashes) => tokenHashes.filter((tokenHash) => listPending(tokenHash).length > 0),
    listByUser: async (userId, limit) =>
      listMessages((row) => row.userId === userId)
        .slice(-limit)
        .reverse(),
    deleteOlderThan: async (cutoff) => deleteWhere(messages, ({ message }) => message.createdAt < cutoff),
  };
}
