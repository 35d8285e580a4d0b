import { zodResolver } from "@hookform/resolvers/zod";
import { isEqual, noop, uniqBy } from "es-toolkit";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import {
  type CemeterySuggestion,
  createSaveGravesTransaction,
  type GraveDraft,
  graveDraftSchema,
  type Pin,
} from "@/domain/grave";
import type { Draft, Person } from "@/domain/records";
import { createId } from "@/services/create-id";
import { removePhotoFiles, type StoredPhoto } from "@/services/photos/store-photo";
import {
  type GraveFormTarget,
  removeUnsavedGrave,
  type UnsavedGrave,
  writeUnsavedGrave,
} from "@/services/unsaved-graves";
import { useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";
import { useCemeterySuggestion } from "./use-cemetery-suggestion";
import { useDiscardGuard } from "./use-discard-guard";

export interface GraveFormOptions {
  target: GraveFormTarget;
  initialState: UnsavedGrave;
  isRestored: boolean;
}

interface GraveFormState {
  form: UseFormReturn<GraveDraft>;
  draft: GraveDraft;
  suggestion: CemeterySuggestion | null;
  /** A pin that GPS set on its own does not count as an unsaved change. */
  setPin(pin: Pin, isUserChange: boolean): void;
  addPerson(person: Draft<Person>): void;
  addPhoto(photo: StoredPhoto): void;
  removePhoto(photoId: string): void;
  saveGrave(pin: Pin): Promise<void>;
  discardDraft(): void;
}

/** The state of the grave form. Every change is also written to storage, so the form survives a kill. */
export function useGraveForm({ target, initialState, isRestored }: GraveFormOptions): GraveFormState {
  const { photoFiles } = useDevices();
  const { key: accountKey, database } = useOpenAccount();
  const { original } = initialState;
  const form = useForm<GraveDraft>({ resolver: zodResolver(graveDraftSchema), defaultValues: initialState.draft });
  const draft = useWatch({ control: form.control }) as GraveDraft;
  const suggestion = useCemeterySuggestion(draft.pin);
  const [hasUserPin, setHasUserPin] = useState(false);
  const [isClosed, setIsClosed] = useState(false);
  const hasChanges =
    isRestored || hasUserPin || !isEqual({ ...draft, pin: null }, { ...initialState.draft, pin: null });
  const disableGuard = useDiscardGuard(hasChanges, discardDraft);

  useEffect(() => {
    if (!isClosed) {
      const update = hasChanges
        ? writeUnsavedGrave(database.documents, target, { draft, original })
        : removeUnsavedGrave(database.documents, target);
      // Saving the grave reports full storage; a failed backup must not interrupt typing.
      update.catch(noop);
    }
  }, [database, draft, hasChanges, isClosed, original, target]);

  function closeDraft(): void {
    setIsClosed(true);
    removeUnsavedGrave(database.documents, target).catch(noop);
  }

  function removeUnsavedPhotoFiles(photoIds: readonly string[]): void {
    const { photos } = database.records.getState();
    removePhotoFiles(
      photoFiles,
      accountKey,
      photoIds.filter((id) => !photos.get(id)),
    ).catch(noop);
  }

  function discardDraft(): void {
    closeDraft();
    removeUnsavedPhotoFiles(form.getValues("photos").map(({ id }) => id));
  }

  return {
    form,
    draft,
    suggestion,
    setPin(pin, isUserChange) {
      form.setValue("pin", pin);
      setHasUserPin((wasSet) => wasSet || isUserChange);
    },
    addPerson: (person) =>
      form.setValue(
        "people",
        uniqBy([...form.getValues("people"), person], ({ id }) => id),
      ),
    addPhoto: (photo) => form.setValue("photos", [...form.getValues("photos"), photo]),
    removePhoto(photoId) {
      form.setValue(
        "photos",
        form.getValues("photos").filter(({ id }) => id !== photoId),
      );
      removeUnsavedPhotoFiles([photoId]);
    },
    async saveGrave(pin) {
      const edit = { ...form.getValues(), pin, suggestion, original };
      await database.commit(createSaveGravesTransaction([edit], database.records.getState(), Date.now(), createId));
      closeDraft();
      disableGuard();
    },
    discardDraft,
  };
}
