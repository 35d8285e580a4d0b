import { type ReactElement, useState } from "react";
import { parsePersonText } from "@/domain/person-text";
import { type Draft, type Person, PROFILE_ID } from "@/domain/records";
import { useSetSelfPerson } from "@/hooks/use-kinship";
import { useDatabase } from "@/hooks/use-records";
import { router } from "expo-router";
import { PersonDraftSheet } from "./person-draft-sheet";
import { PersonPicker } from "./person-picker";

/** Marks a recorded or new person as "me". */
export function SelfPicker({ onClose }: { onClose: () => void }): ReactElement {
  const database = useDatabase();
  const setSelfPerson = useSetSelfPerson();
  const [typedText, setTypedText] = useState<string | null>(null);

  async function saveNewSelf(person: Draft<Person>): Promise<void> {
    await database.commit({ save: { people: [person], profiles: [{ id: PROFILE_ID, selfPersonId: person.id }] } });
    onClose();
    // Kinship needs relatives, which are added there.
    router.push(`/person/${person.id}`);
  }

  return typedText === null ? (
    <PersonPicker
      title="Which one is you?"
      onPick={(person) => setSelfPerson(person.id).then(onClose)}
      onCreate={setTypedText}
      onClose={onClose}
    />
  ) : (
    <PersonDraftSheet
      title="About you"
      submitLabel="This is me"
      initialPerson={parsePersonText(typedText)}
      onDone={saveNewSelf}
      onPickExisting={(person) => setSelfPerson(person.id).then(onClose)}
      onClose={onClose}
    />
  );
}
