import { type ReactElement, type ReactNode, useState } from "react";
import { AppText, Button, Sheet } from "@/components/ui";
import type { Draft, Person } from "@/domain/records";
import { confirmDiscard } from "@/hooks/use-discard-guard";
import { usePersonForm } from "@/hooks/use-person-form";
import { createId } from "@/services/create-id";
import { DuplicateNotice } from "./duplicate-notice";
import { NameField, SexField } from "./identity-fields";
import { LifeDateField } from "./life-date-field";

interface PersonDraftSheetProps {
  /** Fields that the form does not show are passed through. An absent `id` is generated. */
  initialPerson: Partial<Draft<Person>>;
  title?: string;
  submitLabel?: string;
  /** Further controls below the fields. */
  children?: ReactNode;
  /** Shown above the submit button, where it stays in view. */
  footnote?: string;
  onDone: (draft: Draft<Person>) => unknown;
  /** Called when the user takes a likely duplicate in place of the draft. Defaults to `onDone`. */
  onPickExisting?: (person: Person) => unknown;
  onClose: () => void;
}

/** A short person form that saves nothing. It stays open until its parent stops rendering it. */
export function PersonDraftSheet({
  initialPerson,
  title = "New person",
  submitLabel = "Done",
  children,
  footnote,
  onDone,
  onPickExisting,
  onClose,
}: PersonDraftSheetProps): ReactElement {
  const [id] = useState(() => initialPerson.id ?? createId());
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = usePersonForm(initialPerson);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          {footnote ? (
            <AppText variant="footnote" color="muted" numberOfLines={2} className="text-center">
              {footnote}
            </AppText>
          ) : null}
          <Button label={submitLabel} onPress={handleSubmit((fields) => onDone({ ...initialPerson, ...fields, id }))} />
        </>
      }
    >
      <NameField control={control} name="givenName" />
      <NameField control={control} name="familyName" />
      <DuplicateNotice
        control={control}
        personId={id}
        actionLabel="Use this person"
        onSelect={onPickExisting ?? onDone}
      />
      <LifeDateField control={control} name="birth" />
      <LifeDateField control={control} name="death" />
      <SexField control={control} />
      {children}
    </Sheet>
  );
}
