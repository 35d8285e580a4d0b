import type { IRateLimiterOptions, RateLimiterAbstract } from "rate-limiter-flexible";
import type { CodeRepository, SessionRepository, UserRepository } from "./accounts/repositories";
import type { CemeteryRepository } from "./cemeteries/repository";
import type { ShareLinkRepository } from "./share/repository";
import type { FavorRepository } from "./favors/repository";
import type { InboxRepository } from "./push/repository";
import type { RecordRepository } from "./sync/repository";

export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  codes: CodeRepository;
  favors: FavorRepository;
  inbox: InboxRepository;
  records: RecordRepository;
  shareLinks: ShareLinkRepository;
  cemeteries: CemeteryRepository;
}

export interface Storage extends Repositories {
  /** `operation` must use only the repositories that it is given. Transactions do not nest. */
  runTransaction<T>(operation: (repositories: Repositories) => Promise<T>): Promise<T>;
  createRateLimiter(options: IRateLimiterOptions): RateLimiterAbstract;
  /** Rejects when the storage is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
