import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { GraveRow } from "@/components/grave/grave-row";
import { ListRow, RowGroup, Section } from "@/components/ui";
import type { Grave, Person } from "@/domain/records";
import { useGraveSummary } from "@/hooks/use-grave-summary";
import { useTable } from "@/hooks/use-records";
import { useUndoableCommit } from "@/hooks/use-undoable-commit";
import { GravePicker } from "./grave-picker";

function MissingGraveRows({ person }: { person: Person }): ReactElement {
  const hasGraves = useTable("graves").size > 0;
  const commitWithUndo = useUndoableCommit();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function linkGrave(grave: Grave): Promise<void> {
    return commitWithUndo({ save: { people: [{ ...person, graveId: grave.id }] } }, "Grave linked");
  }

  return (
    <>
      <RowGroup>
        {person.burialPlace ? (
          <ListRow icon="cemetery" title={person.burialPlace} subtitle="Place of burial, not pinned yet" />
        ) : null}
        <ListRow
          icon="pin"
          title="Record the grave"
          titleColor="accent"
          onPress={() => router.push(`/grave/new?personId=${person.id}`)}
        />
        {hasGraves && (
          <ListRow icon="link" title="Link a saved grave" titleColor="accent" onPress={() => setIsPickerOpen(true)} />
        )}
      </RowGroup>
      {isPickerOpen && <GravePicker onPick={linkGrave} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

export function GraveSection({ person }: { person: Person }): ReactElement {
  const summary = useGraveSummary(person.graveId);
  return (
    <Section title="Grave">
      {summary ? (
        <RowGroup>
          <GraveRow summary={summary} onPress={() => router.push(`/grave/${summary.grave.id}`)} />
          <ListRow
            icon="navigate"
            title="Navigate here"
            titleColor="accent"
            onPress={() => router.push(`/navigate/${summary.grave.id}`)}
          />
        </RowGroup>
      ) : (
        <MissingGraveRows person={person} />
      )}
    </Section>
  );
}
