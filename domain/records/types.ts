import type { z } from "zod";
import { type dateQualifierSchema, recordSchemas } from "./schemas";

export type TableName = keyof typeof recordSchemas;
export const TABLE_NAMES = Object.keys(recordSchemas) as TableName[];

type SchemaOutput<Name extends TableName> = z.output<(typeof recordSchemas)[Name]>;

export type UploadState = "pending" | "uploaded" | "failed";

export type Cemetery = SchemaOutput<"cemeteries">;
export type Grave = SchemaOutput<"graves">;
/** `uploadState` exists only on the device that added the photo. It is never synced. */
export type Photo = SchemaOutput<"photos"> & { uploadState?: UploadState };
export type Person = SchemaOutput<"people">;
export type Relation = SchemaOutput<"relations">;
export type Trip = SchemaOutput<"trips">;
export type TripStop = Trip["stops"][number];
export type DateQualifier = z.output<typeof dateQualifierSchema>;

export interface RecordTypes {
  cemeteries: Cemetery;
  graves: Grave;
  photos: Photo;
  people: Person;
  relations: Relation;
  trips: Trip;
  profiles: SchemaOutput<"profiles">;
}

export interface SyncedRecord {
  id: string;
  updatedAt: string;
  deletedAt?: string;
}

/** A record before the database stamps it. */
export type Draft<T extends SyncedRecord> = Omit<T, "updatedAt" | "deletedAt">;

export type RecordBatch = { [Name in TableName]?: RecordTypes[Name][] };

/** One user edit, applied atomically. */
export interface Transaction {
  save?: { [Name in TableName]?: readonly Draft<RecordTypes[Name]>[] };
  delete?: { [Name in TableName]?: readonly string[] };
}
