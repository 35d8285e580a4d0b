import { EventEmitter } from "node:events";
import type { User } from "@/domain/api/accounts";
import type { SyncedRecord } from "@/domain/records";
import type { Change } from "@/server/sync/repository";

export interface UserRow {
  user: User;
  passwordHash?: string;
  googleSubject?: string;
  lastSequence: number;
  /** Keyed by table name and id, in sequence order. */
  records: Map<string, Change & { record: SyncedRecord }>;
}

/** What the in-memory repositories share. Each keeps its other rows to itself. */
export interface MemoryDatabase {
  users: Map<string, UserRow>;
  /** Stands in for ON DELETE CASCADE. */
  deletions: EventEmitter<{ user: [userId: string]; session: [sessionId: string] }>;
}

export function createMemoryDatabase(): MemoryDatabase {
  return { users: new Map(), deletions: new EventEmitter() };
}

export function getUserRow({ users }: MemoryDatabase, userId: string): UserRow {
  const row = users.get(userId);
  if (!row) {
    throw new Error(`No user has the id ${userId}`);
  }
  return row;
}

export function deleteWhere<Key, Row>(rows: Map<Key, Row>, isMatch: (row: Row) => boolean): void {
  for (const [key, row] of rows) {
    if (isMatch(row)) {
      rows.delete(key);
    }
  }
}
