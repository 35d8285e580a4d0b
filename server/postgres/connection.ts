import { noop } from "es-toolkit";
import { DatabaseError, Pool, type PoolClient, type QueryConfig, type QueryResult, type QueryResultRow } from "pg";
import type { Logger } from "pino";
import { HttpError } from "../http/http-error";

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 15_000;
/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;

/** The pool, or the connection of one transaction. */
export interface Database {
  query<Row extends QueryResultRow>(query: string | QueryConfig, values?: unknown[]): Promise<QueryResult<Row>>;
}

/** An error that does not come from PostgreSQL itself is a failed or timed-out connection. */
function throwDatabaseError(error: unknown): never {
  if (error instanceof DatabaseError && !TRANSIENT_SQL_STATE.test(error.code ?? "")) {
    throw error;
  }
  throw new HttpError(503, "unavailable", "The server is unavailable for the moment. Please try again shortly.", {
    cause: error,
  });
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a process that lost its network.
    idle_in_transaction_session_timeout: 4 * QUERY_TIMEOUT_MS,
  })
    .on("error", (error) => logger.warn({ err: error }, "An idle database connection failed"))
    // A checked-out client rejects its query and also emits the error, which would end the process if unhandled.
    .on("connect", (client) => client.on("error", noop));
}

export function wrapConnection(connection: Pool | PoolClient): Database {
  return { query: (query, values) => connection.query(query, values).catch(throwDatabaseError) };
}

export async function runTransaction<T>(pool: Pool, operation: (database: Database) => Promise<T>): Promise<T> {
  const client = await pool.connect().catch(throwDatabaseError);
  const database = wrapConnection(client);
  let isConnectionBroken = false;
  try {
    await database.query("BEGIN");
    const result = await operation(database);
    await database.query("COMMIT");
    return result;
  } catch (error) {
    await database.query("ROLLBACK").catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Returns the SQL expression that reads a timestamptz `column` in the format of `timestampSchema`. */
export function selectTimestamp(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
