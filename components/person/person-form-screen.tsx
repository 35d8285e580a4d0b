import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button, FormTextField, MissingRecordScreen, ScrollScreen } from "@/components/ui";
import { applyPersonEdit, type PersonFields } from "@/domain/person-form";
import { parsePersonText } from "@/domain/person-text";
import type { Draft, Person } from "@/domain/records";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { usePersonForm } from "@/hooks/use-person-form";
import { useDatabase } from "@/hooks/use-records";
import { createId } from "@/services/create-id";
import { navigateBack } from "@/utils/navigation";
import { DuplicateNotice } from "./duplicate-notice";
import { NameField, SexField } from "./identity-fields";
import { LifeDateField } from "./life-date-field";
import { PlaceField } from "./place-field";

interface PersonFormProps {
  /** The person as they were when the form opened. */
  initialPerson: Draft<Person>;
  isNew: boolean;
}

function PersonForm({ initialPerson, isNew }: PersonFormProps): ReactElement {
  const { id } = initialPerson;
  const database = useDatabase();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = usePersonForm(initialPerson);
  const allowLeaving = useDiscardGuard(isDirty);

  async function savePerson(fields: PersonFields): Promise<void> {
    const currentPerson = database.records.getState().people.get(id) ?? initialPerson;
    await database.commit({ save: { people: [applyPersonEdit(currentPerson, initialPerson, fields)] } });
    allowLeaving();
    if (isNew) {
      router.replace(`/person/${id}`);
    } else {
      navigateBack();
    }
  }

  return (
    <ScrollScreen
      title={isNew ? "New person" : "Edit person"}
      footer={<Button label="Save person" onPress={handleSubmit(savePerson)} />}
    >
      <View className="gap-3">
        <NameField control={control} name="givenName" />
        <NameField control={control} name="familyName" />
        {isNew && (
          <DuplicateNotice
            control={control}
            personId={id}
            actionLabel="Open this person"
            onSelect={(duplicate) => router.push(`/person/${duplicate.id}`)}
          />
        )}
        <NameField control={control} name="birthName" />
      </View>
      <SexField control={control} />
      <View className="gap-3">
        <LifeDateField control={control} name="birth" />
        <PlaceField control={control} name="birthPlace" />
      </View>
      <View className="gap-3">
        <LifeDateField control={control} name="death" />
        <PlaceField control={control} name="deathPlace" />
        <PlaceField control={control} name="burialPlace" />
      </View>
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </ScrollScreen>
  );
}

/** `typedText` is a search that found no one, such as "Ana Reyes 1931". */
export function NewPersonScreen({ typedText = "" }: { typedText?: string }): ReactElement {
  const [person] = useState(() => ({ ...parsePersonText(typedText), id: createId() }));
  return <PersonForm initialPerson={person} isNew />;
}

export function EditPersonScreen({ personId }: { personId: string }): ReactElement {
  const { records } = useDatabase();
  // Read once, so that a deletion that arrives by sync does not discard what is being typed.
  const [person] = useState(() => records.getState().people.get(personId));
  return person ? <PersonForm initialPerson={person} isNew={false} /> : <MissingRecordScreen recordName="person" />;
}
