import { useStore } from "zustand";
import type { TableName } from "@/domain/records";
import type { LocalDatabase } from "@/services/database/local-database";
import type { RecordTables } from "@/store/record-store";
import { useOpenAccount } from "./use-account";

export function useDatabase(): LocalDatabase {
  return useOpenAccount().database;
}

/** Re-renders the caller after each write to `tableName`. */
export function useTable<Name extends TableName>(tableName: Name): RecordTables[Name] {
  return useStore(useDatabase().records, (tables) => tables[tableName]);
}
