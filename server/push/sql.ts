import type { PushMessage } from "@/domain/api/push";
import { type Database, selectTimestamp } from "../postgres/connection";
import type { InboxRepository } from "./repository";

const MESSAGE_COLUMNS = `
  inbox_messages.id, favor_id AS "favorId", title, body, ${selectTimestamp("inbox_messages.created_at")} AS "createdAt"`;

const PENDING_MESSAGES = `
  push_tokens
  JOIN sessions ON sessions.id = session_id
  JOIN inbox_messages ON inbox_messages.user_id = sessions.user_id
    AND session_id <> ALL(acknowledged_session_ids)
    AND (inbox_messages.created_at >= registered_at OR acknowledged_session_ids = '{}')`;

export function createInboxRepository(database: Database): InboxRepository {
  async function selectMessages(clauses: string, values: unknown[]): Promise<PushMessage[]> {
    const { rows } = await database.query<PushMessage>(`SELECT ${MESSAGE_COLUMNS} ${clauses}`, values);
    return rows;
  }

  return {
    async registerToken(tokenHash, { sessionId }, now) {
      await database.query(
        `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $2 AND token_hash <> $1)
         INSERT INTO push_tokens (token_hash, session_id, registered_at)
         SELECT $1, id, $3 FROM sessions WHERE id = $2 FOR KEY SHARE
         ON CONFLICT (token_hash) DO UPDATE SET session_id = $2, registered_at = $3 WHERE push_tokens.session_id <> $2`,
        [tokenHash, sessionId, now],
      );
    },
    async findSessionId(tokenHash) {
      const { rows } = await database.query("SELECT session_id FROM push_tokens WHERE token_hash = $1", [tokenHash]);
      return rows.at(0)?.session_id;
    },
    async insert(userId, { id, favorId, title, body, createdAt }) {
      await database.query(
        "INSERT INTO inbox_messages (id, user_id, favor_id, title, body, created_at) VALUES ($1, $2, $3, $4, $5, $6)",
        [id, userId, favorId, title, body, createdAt],
      );
    },
    async acknowledge(sessionId, messageIds) {
      await database.query(
        `UPDATE inbox_messages SET acknowledged_session_ids = acknowledged_session_ids || $1::uuid
         WHERE id = ANY($2) AND user_id = (SELECT user_id FROM sessions WHERE id = $1)
           AND $1 <> ALL(acknowledged_session_ids)`,
        [sessionId, messageIds],
      );
    },
    listPending: (tokenHash, limit) =>
      selectMessages(`FROM ${PENDING_MESSAGES} WHERE token_hash = $1 ORDER BY sequence LIMIT $2`, [tokenHash, limit]),
    async listTokensWithPending(tokenHashes) {
      const statement = `SELECT DISTINCT token_hash FROM ${PENDING_MESSAGES} WHERE token_hash = ANY($1)`;
      const { rows } = await database.query(statement, [tokenHashes]);
      return rows.map((row) => row.token_hash);
    },
    listByUser: (userId, limit) =>
      selectMessages("FROM inbox_messages WHERE user_id = $1 ORDER BY sequence DESC LIMIT $2", [userId, limit]),
    async deleteOlderThan(cutoff) {
      await database.query("DELETE FROM inbox_messages WHERE created_at < $1", [cutoff]);
    },
  };
}
