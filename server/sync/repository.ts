import type { RecordTypes, SyncedRecord, TableName } from "@/domain/records";

/** The latest write of one record. */
export interface Change {
  tableName: TableName;
  sequence: number;
  jsonLength: number;
}

/** Results include tombstones unless stated otherwise. */
export interface RecordRepository {
  getLastSequence(ownerId: string): Promise<number>;
  /** Upserts `records`, whose ids are distinct, and gives each the next sequence number. Requires the user's lock. */
  save(ownerId: string, tableName: TableName, records: readonly SyncedRecord[]): Promise<void>;
  listVersions(
    ownerId: string,
    tableName: TableName,
    ids: readonly string[],
  ): Promise<{ id: string; updatedAt: string }[]>;
  listByIds<Name extends TableName>(
    ownerId: string,
    tableName: Name,
    ids: readonly string[],
  ): Promise<RecordTypes[Name][]>;
  /** Excludes tombstones. */
  listByGraves<Name extends "people" | "photos">(
    ownerId: string,
    tableName: Name,
    graveIds: readonly string[],
  ): Promise<RecordTypes[Name][]>;
  /** Returns the first `limit` changes after `afterSequence`, in order. */
  listChanges(ownerId: string, afterSequence: number, limit: number): Promise<Change[]>;
  listBySequence<Name extends TableName>(
    ownerId: string,
    tableName: Name,
    afterSequence: number,
    throughSequence: number,
  ): Promise<RecordTypes[Name][]>;
}
