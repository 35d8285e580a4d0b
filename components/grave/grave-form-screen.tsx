import { pick } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { LoadingView, MissingRecordScreen } from "@/components/ui";
import { createGraveDraft } from "@/domain/grave";
import { useDatabase } from "@/hooks/use-records";
import { useUnsavedGrave } from "@/hooks/use-unsaved-grave";
import { createId } from "@/services/create-id";
import type { GraveFormTarget, UnsavedGrave } from "@/services/unsaved-graves";
import { summarizeGrave } from "@/store/grave-summary";
import type { RecordTables } from "@/store/record-store";
import { GraveForm } from "./grave-form";

function createInitialState(tables: RecordTables, { graveId, personId }: GraveFormTarget): UnsavedGrave | null {
  if (graveId === undefined) {
    const original = createGraveDraft(createId());
    const person = tables.people.get(personId);
    return { original, draft: { ...original, people: person ? [person] : [] } };
  }
  const grave = tables.graves.get(graveId);
  if (!grave) {
    return null;
  }
  const { cemetery, people, photos } = summarizeGrave(tables, grave);
  const original = {
    id: graveId,
    pin: pick(grave, ["lat", "lng", "accuracyM"]),
    cemeteryName: cemetery?.name ?? null,
    plotNote: grave.plotNote ?? "",
    notes: grave.notes ?? "",
    people,
    photos,
  };
  return { original, draft: original };
}

export function GraveFormScreen(target: GraveFormTarget): ReactElement {
  const { records } = useDatabase();
  const unsavedGrave = useUnsavedGrave(target);
  const [freshState] = useState(() => createInitialState(records.getState(), target));
  const [wasRestarted, setWasRestarted] = useState(false);

  if (unsavedGrave === undefined) {
    return <LoadingView label="Opening the form" />;
  }
  const isRestored = unsavedGrave !== null && !wasRestarted;
  const initialState = isRestored ? unsavedGrave : freshState;
  if (!initialState) {
    return <MissingRecordScreen recordName="grave" />;
  }
  return (
    <GraveForm
      key={String(isRestored)}
      target={target}
      initialState={initialState}
      isRestored={isRestored}
      onRestart={() => setWasRestarted(true)}
    />
  );
}
