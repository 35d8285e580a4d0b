import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { CemeteryField } from "@/components/cemetery/cemetery-field";
import { InscriptionSuggestions } from "@/components/import/inscription-suggestions";
import { PhotoField } from "@/components/photo/photo-field";
import { Button, FieldError, FormTextField, Notice, ScrollScreen, Section } from "@/components/ui";
import { type Coordinates, isValidPosition, toPosition } from "@/domain/geo";
import type { Pin } from "@/domain/grave";
import { MAX_PHOTOS_PER_GRAVE } from "@/domain/records";
import { confirmDiscard } from "@/hooks/use-discard-guard";
import { type GraveFormOptions, useGraveForm } from "@/hooks/use-grave-form";
import { useGraveMoveConfirmation } from "@/hooks/use-grave-move-confirmation";
import { useTable } from "@/hooks/use-records";
import { requestConfirmation } from "@/store/dialog-store";
import { NeighborNotice } from "./neighbor-notice";
import { PeopleField } from "./people-field";
import { PinField } from "./pin-field";

async function confirmMapCenter(center: Coordinates | null): Promise<Pin | null> {
  if (!center || !isValidPosition(center)) {
    return null;
  }
  const isConfirmed = await requestConfirmation({
    title: "Is the pin in the right place?",
    message: "It is at the centre of the map, because your position was not used.",
    confirmLabel: "Save it there",
    cancelLabel: "Move the pin",
  });
  return isConfirmed ? center : null;
}

export function GraveForm({ onRestart, ...options }: GraveFormOptions & { onRestart: () => void }): ReactElement {
  const { form, draft, suggestion, ...actions } = useGraveForm(options);
  const person = useTable("people").get(options.target.personId);
  const confirmMove = useGraveMoveConfirmation(draft.id);
  const [mapCenter, setMapCenter] = useState<Coordinates | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isNew = options.target.graveId === undefined;

  const submitForm = form.handleSubmit(async (values) => {
    const pin = values.pin ?? (await confirmMapCenter(mapCenter));
    if (!pin) {
      setWasSubmitted(true);
      return;
    }
    await actions.saveGrave(pin);
    if (isNew) {
      router.replace(`/grave/${values.id}`);
    } else {
      router.dismissTo(`/grave/${values.id}`);
    }
  });

  async function restartForm(): Promise<void> {
    if (await confirmDiscard()) {
      actions.discardDraft();
      onRestart();
    }
  }

  return (
    <ScrollScreen
      title={isNew ? "Add grave" : "Edit grave"}
      footer={<Button label="Save grave" onPress={submitForm} />}
    >
      {options.isRestored && (
        <Notice
          icon="clock"
          title="This is where you left off"
          action={{ label: "Start again", onPress: restartForm }}
        />
      )}
      <Section title="Headstone photos">
        <PhotoField
          photoIds={draft.photos.map(({ id }) => id)}
          maxCount={MAX_PHOTOS_PER_GRAVE}
          onAdd={actions.addPhoto}
          onRemove={actions.removePhoto}
        />
      </Section>
      <InscriptionSuggestions
        photoIds={draft.photos
          .filter(({ id }) => !options.initialState.original.photos.some((saved) => saved.id === id))
          .map(({ id }) => id)}
        people={draft.people}
        onAddPerson={async (suggested) => (await confirmMove(suggested)) && actions.addPerson(suggested)}
      />
      <Section title="Buried here">
        <PeopleField graveId={draft.id} people={draft.people} onChange={(people) => form.setValue("people", people)} />
      </Section>
      <Section title="Pin">
        {wasSubmitted && !draft.pin && <FieldError message="Place the pin, or enter the grave's coordinates." />}
        <PinField
          pin={draft.pin}
          burialPosition={toPosition(person?.burialLat, person?.burialLng)}
          photoPosition={isNew ? draft.photos.map(({ lat, lng }) => toPosition(lat, lng)).find(Boolean) : undefined}
          mapCenter={mapCenter}
          onMapCenterChange={setMapCenter}
          onChange={actions.setPin}
        />
        {isNew && draft.pin && <NeighborNotice graveId={draft.id} pin={draft.pin} />}
      </Section>
      <CemeteryField
        name={draft.cemeteryName}
        suggestion={suggestion}
        onChange={(name) => form.setValue("cemeteryName", name)}
      />
      <FormTextField
        control={form.control}
        name="plotNote"
        label="Plot note"
        placeholder="Section and row, or a landmark"
      />
      <FormTextField control={form.control} name="notes" label="Notes" placeholder="Only you see these" multiline />
    </ScrollScreen>
  );
}
