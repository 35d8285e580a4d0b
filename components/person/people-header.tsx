import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { IconButton, TabHeader } from "@/components/ui";
import type { Person } from "@/domain/records";
import { formatCount, formatInteger, joinDetails } from "@/domain/text";
import { useFocusedValue } from "@/hooks/use-focused-value";
import { useSelfPerson } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { PersonPicker } from "./person-picker";

export function PeopleHeader(): ReactElement {
  const people = useFocusedValue(useTable("people"));
  const graves = useFocusedValue(useTable("graves"));
  const selfPerson = useSelfPerson();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const buriedCount = sumBy(graves.list(), (grave) => people.listReferencing(grave.id).length);

  function openTree(person: Person): void {
    setIsPickerOpen(false);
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
            <IconButton
              icon="tree"
              label="Family tree"
              onPress={() => (selfPerson ? openTree(selfPerson) : setIsPickerOpen(true))}
            />
            <IconButton icon="add" label="Add person" variant="primary" onPress={() => router.push("/person/new")} />
          </>
        }
      />
      {isPickerOpen && <PersonPicker title="Whose tree?" onPick={openTree} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
