import type { User } from "@/domain/api/accounts";
import { type Database, selectTimestamp } from "../postgres/connection";
import type { UserRepository } from "./repositories";

/** Selects a row of `users` as one column named "user". */
export const USER_COLUMN = `json_build_object(
  'id', users.id,
  'isGuest', users.is_guest,
  'displayName', users.display_name,
  'email', coalesce(users.email, users.google_email),
  'createdAt', ${selectTimestamp("users.created_at")}
) AS "user"`;

export function createUserRepository(database: Database): UserRepository {
  async function selectUser(clauses: string, value: string): Promise<User | undefined> {
    const { rows } = await database.query<{ user: User }>(`SELECT ${USER_COLUMN} FROM users ${clauses}`, [value]);
    return rows.at(0)?.user;
  }

  async function writeUser(statement: string, values: unknown[]): Promise<User> {
    const { rows } = await database.query<{ user: User }>(`${statement} RETURNING ${USER_COLUMN}`, values);
    return rows[0].user;
  }

  return {
    insert: (id, createdAt) => writeUser("INSERT INTO users (id, created_at) VALUES ($1, $2)", [id, createdAt]),
    findById: (id) => selectUser("WHERE id = $1", id),
    async findByEmail(email) {
      const { rows } = await database.query<{ user: User; passwordHash: string }>(
        `SELECT ${USER_COLUMN}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
        [email],
      );
      return rows.at(0);
    },
    findByGoogleSubject: (subject) => selectUser("WHERE google_subject = $1", subject),
    lock: (id) => selectUser("WHERE id = $1 FOR NO KEY UPDATE", id),
    async lockCredential(credential) {
      await database.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [credential]);
    },
    setPassword: (id, email, passwordHash) =>
      writeUser("UPDATE users SET email = $2, password_hash = $3 WHERE id = $1", [id, email, passwordHash]),
    setGoogleIdentity: (id, { subject, email }) =>
      writeUser("UPDATE users SET google_subject = $2, google_email = $3 WHERE id = $1", [id, subject, email]),
    setDisplayName: (id, displayName) =>
      writeUser("UPDATE users SET display_name = $2 WHERE id = $1", [id, displayName]),
    async delete(id) {
      await database.query("DELETE FROM users WHERE id = $1", [id]);
    },
  };
}
