import { TABLE_NAMES, type Transaction } from "@/domain/records";
import type { RecordTables } from "@/store/record-store";
import { showSnackbar } from "@/store/snackbar-store";
import { useDatabase } from "./use-records";

function createInverseTransaction(tables: RecordTables, transaction: Transaction): Transaction {
  const inverse = { save: {}, delete: {} };
  for (const name of TABLE_NAMES) {
    const savedIds = transaction.save?.[name]?.map((draft) => draft.id) ?? [];
    const changedIds = [...savedIds, ...(transaction.delete?.[name] ?? [])];
    Object.assign(inverse.save, { [name]: changedIds.map((id) => tables[name].get(id)).filter(Boolean) });
    Object.assign(inverse.delete, { [name]: savedIds.filter((id) => !tables[name].get(id)) });
  }
  return inverse;
}

/** Returns a function that commits `transaction`, then shows `message` with an Undo action. */
export function useUndoableCommit(): (transaction: Transaction, message: string) => Promise<void> {
  const database = useDatabase();
  return async (transaction, message) => {
    const inverse = createInverseTransaction(database.records.getState(), transaction);
    await database.commit(transaction);
    showSnackbar(message, { label: "Undo", onPress: () => database.commit(inverse) });
  };
}
