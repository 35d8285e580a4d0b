import { Mutex } from "es-toolkit";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Repositories, Storage } from "@/server/storage";
import { runExclusively } from "@/utils/mutex";
import { createMemoryCodes, createMemorySessions, createMemoryUsers } from "./accounts";
import { createMemoryFavors } from "./favors";
import { createMemoryInbox } from "./inbox";
import { createMemoryDatabase } from "./memory-database";
import { createMemoryCemeteries, createMemoryRecords } from "./records";
import { createMemoryShareLinks } from "./share-links";

/** Transactions run one at a time and do not roll back, so a rule must refuse before it writes. */
export function createMemoryServerStorage(): Storage {
  const database = createMemoryDatabase();
  const transactionMutex = new Mutex();
  const repositories: Repositories = {
    users: createMemoryUsers(database),
    sessions: createMemorySessions(database),
    codes: createMemoryCodes(),
    favors: createMemoryFavors(database, () => repositories),
    inbox: createMemoryInbox(database),
    records: createMemoryRecords(database),
    shareLinks: createMemoryShareLinks(database),
    cemeteries: createMemoryCemeteries(database),
  };
  return {
    ...repositories,
    runTransaction: (operation) => runExclusively(transactionMutex, () => operation(repositories)),
    createRateLimiter: (options) => new RateLimiterMemory(options),
    checkHealth: async () => {},
    close: async () => {},
  };
}
