import { compact } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { IconButton, type MenuItem, MenuSheet } from "@/components/ui";
import { formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { useSelfPerson, useSetSelfPerson } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { useUndoableCommit } from "@/hooks/use-undoable-commit";
import { requestConfirmation } from "@/store/dialog-store";
import { navigateBack } from "@/utils/navigation";
import { PersonPicker } from "./person-picker";

/** The header button of Person Detail, with the less common actions. */
export function PersonMenu({ person }: { person: Person }): ReactElement {
  const relations = useTable("relations");
  const hasGrave = useTable("graves").get(person.graveId) !== undefined;
  const isSelf = useSelfPerson()?.id === person.id;
  const setSelfPerson = useSetSelfPerson();
  const commitWithUndo = useUndoableCommit();
  const [openSheet, setOpenSheet] = useState<"menu" | "mergePicker" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const name = formatPersonName(person);

  function unlinkGrave(): Promise<void> {
    return commitWithUndo({ save: { people: [{ ...person, graveId: undefined }] } }, "Grave unlinked");
  }

  function reviewMerge(duplicate: Person): void {
    closeSheet();
    router.push(`/person/${person.id}/merge?duplicateId=${duplicate.id}`);
  }

  async function deletePerson(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: hasGrave ? "Their relatives and their grave are kept." : "Their relatives are kept.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      const relationIds = relations.listReferencing(person.id).map((relation) => relation.id);
      await commitWithUndo({ delete: { people: [person.id], relations: relationIds } }, `${name} deleted`);
      navigateBack();
    }
  }

  const items = compact<MenuItem | false>([
    {
      label: isSelf ? "This is not me" : "This is me",
      icon: "account",
      onPress: () => setSelfPerson(isSelf ? undefined : person.id),
    },
    { label: "Merge with a duplicate", icon: "merge", onPress: () => setOpenSheet("mergePicker") },
    hasGrave && { label: "Unlink the grave", icon: "unlink", onPress: unlinkGrave },
    { label: "Delete person", icon: "delete", isDestructive: true, onPress: deletePerson },
  ]);

  return (
    <>
      <IconButton icon="more" label="More actions" onPress={() => setOpenSheet("menu")} />
      {openSheet === "menu" && <MenuSheet title={name} items={items} onClose={closeSheet} />}
      {openSheet === "mergePicker" && (
        <PersonPicker
          title="Who is the same person?"
          initialQuery={person.givenName.split(" ")[0] || person.familyName}
          excludedIds={[person.id]}
          onPick={reviewMerge}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
