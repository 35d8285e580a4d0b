import { zodResolver } from "@hookform/resolvers/zod";
import { isEqual } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FlatList } from "react-native";
import { CemeteryField } from "@/components/cemetery/cemetery-field";
import { PeopleField } from "@/components/grave/people-field";
import { LibraryImage } from "@/components/photo/library-tile";
import { Button, FormTextField, Section, Sheet } from "@/components/ui";
import { createGraveDraft, type GraveDraft, graveDraftSchema } from "@/domain/grave";
import { getGroupInscription, type ImportGroup, resolveGroupPeople } from "@/domain/import";
import type { Draft, Person } from "@/domain/records";
import { useCemeterySuggestion } from "@/hooks/use-cemetery-suggestion";
import { confirmDiscard } from "@/hooks/use-discard-guard";
import { useGraveMoveConfirmation } from "@/hooks/use-grave-move-confirmation";
import { usePeopleLookup } from "@/hooks/use-people-lookup";
import { createId } from "@/services/create-id";
import { GroupPinField } from "./group-pin-field";
import { SuggestionList } from "./suggestion-list";

interface GroupEditSheetProps {
  group: ImportGroup;
  groups: readonly ImportGroup[];
  onSubmit: (editedGroup: ImportGroup) => void;
  onClose: () => void;
}

export function GroupEditSheet({ group, groups, onSubmit, onClose }: GroupEditSheetProps): ReactElement {
  const lookup = usePeopleLookup();
  const graveId = group.targetGrave?.id ?? group.id;
  const [initialDraft] = useState<GraveDraft>(() => ({
    ...createGraveDraft(graveId),
    pin: group.pin,
    cemeteryName: group.cemeteryName,
    plotNote: group.plotNote,
    people: resolveGroupPeople(group, lookup, createId),
  }));
  const { control, getValues, handleSubmit, setValue } = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(graveDraftSchema),
  });
  const [pin, cemeteryName, people] = useWatch({ control, name: ["pin", "cemeteryName", "people"] });
  const suggestion = useCemeterySuggestion(pin);
  const confirmMove = useGraveMoveConfirmation(graveId);

  const submitForm = handleSubmit((draft) =>
    onSubmit({
      ...group,
      pin: draft.pin,
      cemeteryName: draft.cemeteryName,
      plotNote: draft.plotNote,
      editedPeople: isEqual(people, initialDraft.people) ? group.editedPeople : draft.people,
    }),
  );

  async function addPerson(person: Draft<Person>): Promise<void> {
    if (await confirmMove(person)) {
      setValue("people", [...people.filter(({ id }) => id !== person.id), person]);
    }
  }

  async function requestClose(): Promise<void> {
    if (isEqual(getValues(), initialDraft) || (await confirmDiscard())) {
      onClose();
    }
  }

  const pinField = (
    <GroupPinField groupId={group.id} groups={groups} pin={pin} onChange={(nextPin) => setValue("pin", nextPin)} />
  );
  return (
    <Sheet
      title={group.pin ? "Edit grave" : "Place this grave"}
      footer={<Button label="Confirm grave" disabled={!pin} onPress={submitForm} />}
      onClose={requestClose}
    >
      <FlatList
        horizontal
        data={group.photos}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
        keyExtractor={({ assetId }) => assetId}
        renderItem={({ item }) => <LibraryImage uri={item.uri} contentFit="contain" className="h-54 w-72 rounded-xl" />}
      />
      {!group.pin && pinField}
      <SuggestionList inscription={getGroupInscription(group)} people={people} onAddPerson={addPerson} />
      <Section title="Buried here">
        <PeopleField graveId={graveId} people={people} onChange={(nextPeople) => setValue("people", nextPeople)} />
      </Section>
      {!group.targetGrave && (
        <>
          {group.pin && pinField}
          <CemeteryField
            name={cemeteryName}
            suggestion={suggestion}
            onChange={(name) => setValue("cemeteryName", name)}
          />
          <FormTextField
            control={control}
            name="plotNote"
            label="Plot note"
            placeholder="Section and row, or a landmark"
          />
        </>
      )}
    </Sheet>
  );
}
