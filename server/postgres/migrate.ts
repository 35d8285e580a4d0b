import path from "node:path";
import { runner } from "node-pg-migrate";
import { Client } from "pg";
import type { Logger } from "pino";

/** Processes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Connecting to PostgreSQL at DATABASE_URL failed: ${cause.message || cause.code}`, { cause });
  });
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, "../migrations"),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
