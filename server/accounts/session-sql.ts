import type { Database } from "../postgres/connection";
import type { Session, SessionRepository } from "./repositories";
import { USER_COLUMN } from "./user-sql";

const SELECT_SESSION = `SELECT sessions.id AS "sessionId", ${USER_COLUMN}
  FROM sessions JOIN users ON users.id = sessions.user_id`;

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async insert({ id, userId, refreshTokenHash, createdAt }) {
      await database.query(
        `INSERT INTO sessions (id, user_id, refresh_token_hash, created_at)
         VALUES ($1, $2, $3, $4)`,
        [id, userId, refreshTokenHash, createdAt],
      );
    },
    async insertAccessToken(sessionId, tokenHash, expiresAt) {
      await database.query(
        `INSERT INTO access_tokens (session_id, token_hash, expires_at)
         SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE`,
        [sessionId, tokenHash, expiresAt],
      );
    },
    async findByRefreshToken(tokenHash) {
      const { rows } = await database.query<Session>(`${SELECT_SESSION} WHERE refresh_token_hash = $1`, [tokenHash]);
      return rows.at(0);
    },
    async findByAccessToken(tokenHash, now) {
      // Named, so each connection plans it once: it runs on every request.
      const { rows } = await database.query<Session>({
        name: "find-session-by-access-token",
        text: `${SELECT_SESSION} JOIN access_tokens ON access_tokens.session_id = sessions.id
               WHERE token_hash = $1 AND expires_at > $2`,
        values: [tokenHash, now],
      });
      return rows.at(0);
    },
    async delete(id) {
      await database.query("DELETE FROM sessions WHERE id = $1", [id]);
    },
    async deleteByUser(userId) {
      await database.query("DELETE FROM sessions WHERE user_id = $1", [userId]);
    },
    async deleteExpiredAccessTokens(now) {
      await database.query("DELETE FROM access_tokens WHERE expires_at <= $1", [now]);
    },
  };
}
