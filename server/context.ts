import type { Router } from "express";
import type { JWTVerifyGetKey } from "jose";
import type { Logger } from "pino";
import type { Mailer } from "./mailer";
import type { ImageStore } from "./photos/image-store";
import type { AppSettings } from "./settings";
import type { Repositories, Storage } from "./storage";

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  settings: AppSettings;
  storage: Storage;
  images: ImageStore;
  mailer: Mailer;
  googleKeys: JWTVerifyGetKey;
  clock: { getNow(): Date };
  logger: Logger;
}

/**
 * Each hook runs inside the transaction that makes the change, while it holds the user's lock. A hook removes files
 * there too: if the commit fails the client repeats the request, so no file outlives its row.
 */
interface DeletionHooks {
  /** Runs after the tombstones are written. */
  onGravesDeleted(repositories: Repositories, ownerId: string, graveIds: string[]): Promise<void>;
  /** Runs while the user's rows still exist. */
  onAccountDeleting(repositories: Repositories, userId: string): Promise<void>;
}

export interface ServerContext extends ServerDependencies {
  /** Calls the hook of every feature. */
  hooks: DeletionHooks;
  /** Aborts when shutdown starts, so that a waiting request can answer early. */
  shutdownSignal: AbortSignal;
}

export interface Feature extends Partial<DeletionHooks> {
  router: Router;
  /** Runs every minute in every process, so it must be safe to run concurrently. */
  runMaintenance?(): Promise<void>;
}
