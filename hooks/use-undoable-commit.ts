import type { Transaction } from "@/domain/records";
import { commitReversibly } from "@/services/database/reversible-commit";
import { showSnackbar } from "@/store/snackbar-store";
import { useDatabase } from "./use-records";

/** Returns a function that commits `transaction`, then shows `message` with an Undo action. */
export function useUndoableCommit(): (transaction: Transaction, message: string) => Promise<void> {
  const database = useDatabase();
  return async (transaction, message) => {
    const revertCommit = await commitReversibly(database, transaction);
    showSnackbar(message, { label: "Undo", onPress: revertCommit });
  };
}
