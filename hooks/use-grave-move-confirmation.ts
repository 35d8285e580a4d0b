import { formatPersonName } from "@/domain/person-name";
import type { Draft, Person } from "@/domain/records";
import { requestConfirmation } from "@/store/dialog-store";
import { useDatabase } from "./use-records";

/** The returned function resolves to true when a person may be linked to `graveId`. It asks if they have another grave. */
export function useGraveMoveConfirmation(graveId: string): (person: Draft<Person>) => Promise<boolean> {
  const { records } = useDatabase();
  return async (person) => {
    const otherGrave = records.getState().graves.get(person.graveId);
    if (!otherGrave || otherGrave.id === graveId) {
      return true;
    }
    return requestConfirmation({
      title: `${formatPersonName(person)} already has a grave`,
      message: "Listing them here removes them from the other grave.",
      confirmLabel: "List them here",
    });
  };
}
