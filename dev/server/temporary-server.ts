import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createLogger } from "@/server/logger";
import type { Storage } from "@/server/storage";
import { createTemporaryDatabase } from "./databases";
import { type DevServer, type DevServerOptions, openStorage, startDevServer } from "./dev-server";

const UNREACHABLE_RATE_LIMIT = 1e9;

interface TemporaryServerOptions extends Partial<Pick<DevServerOptions, "clock" | "environment" | "logger">> {
  storageKind?: "postgres" | "memory";
  /** Off by default, because every test connects from one address. Requests are counted either way. */
  hasRateLimits?: boolean;
}

interface TemporaryServer extends DevServer {
  storage: Storage;
  databaseUrl: string | undefined;
  photoDirectory: string;
}

function raiseRateLimits(storage: Storage): Storage {
  return {
    ...storage,
    createRateLimiter: (options) => storage.createRateLimiter({ ...options, points: UNREACHABLE_RATE_LIMIT }),
  };
}

/** Starts a server for tests and benchmarks. Closing it removes its database and its photo directory. */
export async function startTemporaryServer({
  storageKind = "postgres",
  hasRateLimits = false,
  logger = createLogger("error"),
  ...options
}: TemporaryServerOptions = {}): Promise<TemporaryServer> {
  const database = storageKind === "postgres" ? await createTemporaryDatabase() : undefined;
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "candlewalk-photos-"));
  const storage = await openStorage(database?.url, logger);
  const server = await startDevServer({
    ...options,
    storage: hasRateLimits ? storage : raiseRateLimits(storage),
    photoDirectory,
    logger,
  });
  return {
    ...server,
    storage,
    databaseUrl: database?.url,
    photoDirectory,
    async close() {
      await server.close();
      await storage.close();
      await database?.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
