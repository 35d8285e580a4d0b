import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import { Client, escapeIdentifier, type QueryResult } from "pg";

const DEV_DATABASE_NAME = "candlewalk_dev";

function getServerUrl(): string {
  const userName = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@localhost:5432/postgres`;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function runAdminQuery(statement: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: getDatabaseUrl("postgres"), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} did not accept a connection (${error.message || error.code}).\n` +
        "Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/candlewalk_dev.",
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Returns the URL of the database that DATABASE_URL names, or of a default one, after creating it if it is missing. */
export async function ensureDevDatabase(): Promise<string> {
  const configuredName = process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).pathname.slice(1);
  const name = configuredName || DEV_DATABASE_NAME;
  const { rowCount } = await runAdminQuery("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0) {
    await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
  return getDatabaseUrl(name);
}

export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `candlewalk_test_${randomBytes(8).toString("hex")}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);
  return { url: getDatabaseUrl(name), drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}
