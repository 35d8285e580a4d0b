import { uniqBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { PersonDraftSheet } from "@/components/person/person-draft-sheet";
import { PersonPicker } from "@/components/person/person-picker";
import { PersonRow } from "@/components/person/person-row";
import { IconButton, ListRow, RowGroup } from "@/components/ui";
import { formatPersonName } from "@/domain/person-name";
import { parsePersonText } from "@/domain/person-text";
import type { Draft, Person } from "@/domain/records";
import { useGraveMoveConfirmation } from "@/hooks/use-grave-move-confirmation";
import { useTable } from "@/hooks/use-records";

interface PeopleFieldProps {
  graveId: string;
  people: readonly Draft<Person>[];
  onChange: (people: Draft<Person>[]) => void;
}

/** The people of a grave draft. New people stay editable until the grave is saved. */
export function PeopleField({ graveId, people, onChange }: PeopleFieldProps): ReactElement {
  const recordedPeople = useTable("people");
  const confirmMove = useGraveMoveConfirmation(graveId);
  const [isPicking, setIsPicking] = useState(false);
  const [editedPerson, setEditedPerson] = useState<Partial<Draft<Person>> | null>(null);

  function editPerson(person: Partial<Draft<Person>> | null): void {
    setIsPicking(false);
    setEditedPerson(person);
  }

  async function acceptPerson(person: Draft<Person>): Promise<void> {
    if (await confirmMove(person)) {
      const replacedPeople = people.map((listed) => (listed.id === editedPerson?.id ? person : listed));
      onChange(uniqBy([...replacedPeople, person], ({ id }) => id));
      editPerson(null);
    }
  }

  return (
    <>
      <RowGroup>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={recordedPeople.get(person.id) ?? person}
            onPress={recordedPeople.get(person.id) ? undefined : () => editPerson(person)}
            accessory={
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove ${formatPersonName(person)}`}
                onPress={() => onChange(people.filter(({ id }) => id !== person.id))}
              />
            }
          />
        ))}
        <ListRow
          icon="addPerson"
          title="Add person"
          titleColor="accent"
          hasChevron={false}
          onPress={() => (recordedPeople.size > 0 ? setIsPicking(true) : editPerson({}))}
        />
      </RowGroup>
      {isPicking && (
        <PersonPicker
          title="Who is buried here?"
          excludedIds={people.map(({ id }) => id)}
          onPick={acceptPerson}
          onCreate={(typedText) => editPerson(parsePersonText(typedText))}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedPerson && (
        <PersonDraftSheet initialPerson={editedPerson} onDone={acceptPerson} onClose={() => editPerson(null)} />
      )}
    </>
  );
}
