import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { IconButton, MenuSheet, TabHeader } from "@/components/ui";
import type { Person } from "@/domain/records";
import { formatCount, formatInteger, joinDetails } from "@/domain/text";
import { useFocusedValue } from "@/hooks/use-focused-value";
import { useGedcomExport } from "@/hooks/use-gedcom-export";
import { useSelfPerson } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { PersonPicker } from "./person-picker";

export function PeopleHeader({ onChooseSelf }: { onChooseSelf: () => void }): ReactElement {
  const people = useFocusedValue(useTable("people"));
  const graves = useFocusedValue(useTable("graves"));
  const selfPerson = useSelfPerson();
  const exportGedcom = useGedcomExport();
  const [openSheet, setOpenSheet] = useState<"menu" | "treePicker" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const buriedCount = sumBy(graves.list(), (grave) => people.listReferencing(grave.id).length);

  function openTree(person: Person): void {
    closeSheet();
    router.push(`/tree/${person.id}`);
  }

  return (
    <>
      <TabHeader
        title="People"
        subtitle={joinDetails(
          formatCount(people.size, "person", "people"),
          `${formatInteger(buriedCount)} with a grave`,
        )}
        actions={
          <>
            <IconButton icon="more" label="More" onPress={() => setOpenSheet("menu")} />
            <IconButton
              icon="tree"
              label="Family tree"
              onPress={() => (selfPerson ? openTree(selfPerson) : setOpenSheet("treePicker"))}
            />
            <IconButton icon="add" label="Add person" variant="primary" onPress={() => router.push("/person/new")} />
          </>
        }
      />
      {openSheet === "menu" && (
        <MenuSheet
          title="People"
          items={[
            { label: selfPerson ? "Change who you are" : "Choose yourself", icon: "account", onPress: onChooseSelf },
            { label: "Import a family tree", icon: "importFile", onPress: () => router.push("/gedcom/import") },
            { label: "Export the family tree", icon: "exportFile", onPress: exportGedcom },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "treePicker" && <PersonPicker title="Whose tree?" onPick={openTree} onClose={closeSheet} />}
    </>
  );
}
