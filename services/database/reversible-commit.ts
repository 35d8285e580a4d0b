import { isEqual } from "es-toolkit";
import { TABLE_NAMES, type TableName, type Transaction } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import type { RecordTables } from "@/store/record-store";
import type { LocalDatabase } from "./local-database";

function listChangedIds(transaction: Transaction, tableName: TableName): string[] {
  const savedIds = transaction.save?.[tableName]?.map((draft) => draft.id) ?? [];
  return [...savedIds, ...(transaction.delete?.[tableName] ?? [])];
}

function createInverseTransaction(tables: RecordTables, transaction: Transaction): Transaction {
  const inverse = { save: {}, delete: {} };
  for (const name of TABLE_NAMES) {
    const changedIds = listChangedIds(transaction, name);
    Object.assign(inverse.save, { [name]: changedIds.map((id) => tables[name].get(id)).filter(Boolean) });
    Object.assign(inverse.delete, { [name]: changedIds.filter((id) => !tables[name].get(id)) });
  }
  return inverse;
}

/** Returns the `updatedAt` of each record that `transaction` changes, or `undefined` for a deleted one. */
function listVersions(tables: RecordTables, transaction: Transaction): (string | undefined)[] {
  return TABLE_NAMES.flatMap((name) => listChangedIds(transaction, name).map((id) => tables[name].get(id)?.updatedAt));
}

/** Commits `transaction` and resolves to a function that reverts it. That function refuses to overwrite a later edit. */
export async function commitReversibly(
  database: LocalDatabase,
  transaction: Transaction,
): Promise<() => Promise<void>> {
  const inverse = createInverseTransaction(database.records.getState(), transaction);
  await database.commit(transaction);
  const committedVersions = listVersions(database.records.getState(), transaction);
  return async () => {
    if (!isEqual(listVersions(database.records.getState(), transaction), committedVersions)) {
      throw new UserFacingError("This has changed since then, so it can no longer be undone.");
    }
    await database.commit(inverse);
  };
}
