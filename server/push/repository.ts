import type { PushMessage } from "@/domain/api/push";
import type { Session } from "../accounts/repositories";

/**
 * A message is pending for a device until that device acknowledges it. Of the messages from before a device was
 * registered, only those that no device has acknowledged are pending for it.
 */
export interface InboxRepository {
  /** Replaces the session's previous token, and takes this token from any other session. */
  registerToken(tokenHash: string, session: Session, now: string): Promise<void>;
  findSessionId(tokenHash: string): Promise<string | undefined>;
  insert(userId: string, message: PushMessage): Promise<void>;
  /** Ignores ids that are not in the inbox of the session's user. */
  acknowledge(sessionId: string, messageIds: readonly string[]): Promise<void>;
  /** Oldest first. */
  listPending(tokenHash: string, limit: number): Promise<PushMessage[]>;
  /** Returns those of `tokenHashes` that have a pending message. */
  listTokensWithPending(tokenHashes: readonly string[]): Promise<string[]>;
  /** Newest first, acknowledged or not. */
  listByUser(userId: string, limit: number): Promise<PushMessage[]>;
  deleteOlderThan(cutoff: string): Promise<void>;
}
