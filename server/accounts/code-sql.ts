import type { Database } from "../postgres/connection";
import type { CodeRepository } from "./repositories";

export function createCodeRepository(database: Database): CodeRepository {
  return {
    async save({ email, purpose }, codeHash, expiresAt) {
      await database.query(
        `INSERT INTO email_codes (email, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email, purpose) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0`,
        [email, purpose, codeHash, expiresAt],
      );
    },
    async countAttempt({ email, purpose }, now) {
      const { rows } = await database.query<{ codeHash: string; attemptCount: number }>(
        `UPDATE email_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND purpose = $2 AND expires_at > $3
         RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount"`,
        [email, purpose, now],
      );
      return rows.at(0);
    },
    async delete({ email, purpose }, codeHash) {
      const { rowCount } = await database.query(
        "DELETE FROM email_codes WHERE email = $1 AND purpose = $2 AND code_hash = $3",
        [email, purpose, codeHash],
      );
      return rowCount === 1;
    },
    async deleteByEmail(email) {
      await database.query("DELETE FROM email_codes WHERE email = $1", [email]);
    },
    async deleteExpired(now) {
      await database.query("DELETE FROM email_codes WHERE expires_at <= $1", [now]);
    },
  };
}
