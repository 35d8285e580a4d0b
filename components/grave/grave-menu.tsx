import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { IconButton, MenuSheet } from "@/components/ui";
import { createDeleteGraveTransaction } from "@/domain/grave";
import { useDatabase } from "@/hooks/use-records";
import { requestConfirmation } from "@/store/dialog-store";
import { navigateBack } from "@/utils/navigation";

export function GraveMenu({ graveId }: { graveId: string }): ReactElement {
  const database = useDatabase();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteGrave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this grave?",
      message:
        "Its pin and photos are deleted and it leaves your trips. Shared links stop working and open favors are cancelled. Its people stay in your family tree.",
      confirmLabel: "Delete grave",
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.commit(createDeleteGraveTransaction(graveId, database.records.getState()));
      navigateBack();
    }
  }

  return (
    <>
      <IconButton icon="more" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="This grave"
          items={[
            { label: "Edit", icon: "edit", onPress: () => router.push(`/grave/${graveId}/edit`) },
            { label: "Delete", icon: "delete", isDestructive: true, onPress: deleteGrave },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
