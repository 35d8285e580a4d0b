import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ActionTile, Button, MissingRecordScreen, ScrollScreen } from "@/components/ui";
import type { Person } from "@/domain/records";
import { useSelfPerson, useSetSelfPerson } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { GraveSection } from "./grave-section";
import { LifeSection } from "./life-section";
import { NotesSection } from "./notes-section";
import { PersonMenu } from "./person-menu";
import { PersonSummary } from "./person-summary";
import { RelativesSections } from "./relatives-sections";

function PersonDetail({ person }: { person: Person }): ReactElement {
  const selfId = useSelfPerson()?.id;
  const setSelfPerson = useSetSelfPerson();
  const hasDied = Boolean(person.deathDate ?? person.deathPlace ?? person.burialPlace ?? person.graveId);
  return (
    <ScrollScreen actions={<PersonMenu person={person} />}>
      <PersonSummary person={person} />
      <View className="gap-2">
        <Button label="Tree" icon="tree" onPress={() => router.push(`/tree/${person.id}`)} />
        <View className="flex-row flex-wrap gap-2">
          <ActionTile icon="edit" label="Edit details" onPress={() => router.push(`/person/${person.id}/edit`)} />
          <ActionTile
            icon="people"
            label="How are we related?"
            onPress={() => router.push(`/person/${person.id}/relationship`)}
          />
          {!selfId && !hasDied && (
            <ActionTile icon="account" label="This is me" onPress={() => setSelfPerson(person.id)} />
          )}
        </View>
      </View>
      <LifeSection person={person} />
      {hasDied && <GraveSection person={person} />}
      {person.notes ? <NotesSection notes={person.notes} /> : null}
      <RelativesSections person={person} />
      {/* Someone who may be living is offered a grave last, and the user not at all. */}
      {!hasDied && person.id !== selfId && <GraveSection person={person} />}
    </ScrollScreen>
  );
}

export function PersonScreen({ personId }: { personId: string }): ReactElement {
  const person = useTable("people").get(personId);
  return person ? <PersonDetail person={person} /> : <MissingRecordScreen recordName="person" />;
}
