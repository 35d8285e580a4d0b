import { snakeCase } from "es-toolkit";
import type { RecordTypes, SyncedRecord, TableName } from "@/domain/records";

type ColumnType = "uuid" | "text" | "integer" | "float8" | "boolean" | "date" | "timestamptz" | "jsonb";
type OwnField<Name extends TableName> = Exclude<keyof RecordTypes[Name], keyof SyncedRecord | "uploadState">;

const COMMON_FIELD_TYPES: Record<keyof SyncedRecord, ColumnType> = {
  id: "uuid",
  updatedAt: "timestamptz",
  deletedAt: "timestamptz",
};

/** A field that is added to a record schema fails the type check until it is listed here. It also needs a migration. */
const FIELD_TYPES: { [Name in TableName]: Record<OwnField<Name>, ColumnType> } = {
  cemeteries: { name: "text", lat: "float8", lng: "float8", radiusM: "integer", isPublic: "boolean" },
  graves: {
    cemeteryId: "uuid",
    lat: "float8",
    lng: "float8",
    accuracyM: "float8",
    plotNote: "text",
    notes: "text",
    createdAt: "timestamptz",
  },
  photos: {
    graveId: "uuid",
    sortIndex: "integer",
    width: "integer",
    height: "integer",
    takenAt: "timestamptz",
    lat: "float8",
    lng: "float8",
    sourceAssetId: "text",
  },
  people: {
    givenName: "text",
    familyName: "text",
    birthName: "text",
    sex: "text",
    birthDate: "text",
    birthQualifier: "text",
    birthPlace: "text",
    deathDate: "text",
    deathQualifier: "text",
    deathPlace: "text",
    burialPlace: "text",
    burialLat: "float8",
    burialLng: "float8",
    notes: "text",
    graveId: "uuid",
  },
  relations: { kind: "text", fromPersonId: "uuid", toPersonId: "uuid", nature: "text" },
  trips: { cemeteryId: "uuid", plannedFor: "date", status: "text", stops: "jsonb" },
  profiles: { selfPersonId: "uuid" },
};

export interface Column {
  name: string;
  field: string;
  type: ColumnType;
}

export function listColumns(tableName: TableName): Column[] {
  return Object.entries<ColumnType>({ ...COMMON_FIELD_TYPES, ...FIELD_TYPES[tableName] }).map(([field, type]) => ({
    name: snakeCase(field),
    field,
    type,
  }));
}
