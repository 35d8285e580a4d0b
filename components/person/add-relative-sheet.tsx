import { type ReactElement, useState } from "react";
import { Button, Card, Sheet } from "@/components/ui";
import { type FamilyMember, findLinkConflict, getPrimaryLink, type RelativeRole } from "@/domain/family";
import { formatShortName } from "@/domain/person-name";
import { parsePersonText } from "@/domain/person-text";
import { useFamily } from "@/hooks/use-family";
import { useNewRelative } from "@/hooks/use-new-relative";
import { createId } from "@/services/create-id";
import { showAlert } from "@/store/dialog-store";
import { LinkOptions, summarizeOffers } from "./link-options";
import { PersonDraftSheet } from "./person-draft-sheet";
import { PersonPicker } from "./person-picker";
import { PersonRow } from "./person-row";

interface Selection {
  relative: FamilyMember;
  isNew: boolean;
}

interface LinkSheetProps extends Selection {
  title: string;
  person: FamilyMember;
  role: RelativeRole;
  onPickExisting: (relative: FamilyMember) => void;
  onClose: () => void;
}

function LinkSheet({ title, person, relative, role, isNew, onPickExisting, onClose }: LinkSheetProps): ReactElement {
  const state = useNewRelative({ person, relative, role });
  const submitLabel = `Save ${role}`;
  if (isNew) {
    return (
      <PersonDraftSheet
        title={title}
        submitLabel={submitLabel}
        initialPerson={relative}
        footnote={summarizeOffers(state.acceptedOffers)}
        onDone={(draft) => state.saveRelative(draft).then(onClose)}
        onPickExisting={onPickExisting}
        onClose={onClose}
      >
        <LinkOptions state={state} />
      </PersonDraftSheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={() => state.saveRelative().then(onClose)} />}
    >
      <Card>
        <PersonRow person={relative} />
      </Card>
      <LinkOptions state={state} />
    </Sheet>
  );
}

interface AddRelativeSheetProps {
  personId: string;
  role: RelativeRole;
  /** Called after a save as well as on cancel. */
  onClose: () => void;
}

/** Adds a new or recorded person as the `role` of `personId`. */
export function AddRelativeSheet({ personId, role, onClose }: AddRelativeSheetProps): ReactElement | null {
  const family = useFamily();
  const [selection, setSelection] = useState<Selection | null>(null);
  const person = family.getPerson(personId);
  if (!person) {
    return null;
  }
  const title = `Add a ${role} of ${formatShortName(person)}`;

  const selectExisting = (relative: FamilyMember): void => {
    const conflict = findLinkConflict(family, getPrimaryLink({ person, relative, role }));
    if (conflict) {
      showAlert("This link cannot be added", conflict);
    } else {
      setSelection({ relative, isNew: false });
    }
  };

  return selection ? (
    <LinkSheet
      key={selection.relative.id}
      {...selection}
      title={title}
      person={person}
      role={role}
      onPickExisting={selectExisting}
      onClose={onClose}
    />
  ) : (
    <PersonPicker
      title={title}
      excludedIds={[personId]}
      onPick={selectExisting}
      onCreate={(typedText) =>
        setSelection({ relative: { ...parsePersonText(typedText), id: createId() }, isNew: true })
      }
      onClose={onClose}
    />
  );
}
