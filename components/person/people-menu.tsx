import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { IconButton, MenuSheet } from "@/components/ui";
import { useGedcomExport } from "@/hooks/use-gedcom-export";
import { useSelfPerson } from "@/hooks/use-kinship";

/** The button of the People tab that opens its less common actions. */
export function PeopleMenu({ onChooseSelf }: { onChooseSelf: () => void }): ReactElement {
  const hasSelf = useSelfPerson() !== undefined;
  const exportGedcom = useGedcomExport();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="more" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="People"
          items={[
            { label: hasSelf ? "Change who you are" : "Choose who you are", icon: "account", onPress: onChooseSelf },
            { label: "Import a family tree", icon: "importFile", onPress: () => router.push("/gedcom/import") },
            { label: "Export the family tree", icon: "exportFile", onPress: exportGedcom },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
