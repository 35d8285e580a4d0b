import type { Logger } from "pino";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { createCodeRepository } from "../accounts/code-sql";
import { createSessionRepository } from "../accounts/session-sql";
import { createUserRepository } from "../accounts/user-sql";
import { createCemeteryRepository } from "../cemeteries/sql";
import { createShareLinkRepository } from "../share/sql";
import { createFavorRepository } from "../favors/sql";
import { createInboxRepository } from "../push/sql";
import type { Repositories, Storage } from "../storage";
import { createRecordRepository } from "../sync/sql";
import { createPool, type Database, runTransaction, wrapConnection } from "./connection";

function createRepositories(database: Database): Repositories {
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    codes: createCodeRepository(database),
    favors: createFavorRepository(database),
    inbox: createInboxRepository(database),
    records: createRecordRepository(database),
    shareLinks: createShareLinkRepository(database),
    cemeteries: createCemeteryRepository(database),
  };
}

export function createPostgresStorage(databaseUrl: string, logger: Logger): Storage {
  const pool = createPool(databaseUrl, logger);
  const database = wrapConnection(pool);
  return {
    ...createRepositories(database),
    runTransaction: (operation) => runTransaction(pool, (transaction) => operation(createRepositories(transaction))),
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: database,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
      }),
    async checkHealth() {
      await database.query("SELECT 1");
    },
    close: () => pool.end(),
  };
}
