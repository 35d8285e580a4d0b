import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { Button, Card, Sheet } from "@/components/ui";
import {
  getPrimaryLink,
  type ListedRelative,
  type RelativeLink,
  type RelativeRole,
  validateBirthParentCount,
} from "@/domain/family";
import { formatPersonName, formatShortName } from "@/domain/person-name";
import type { Person, Relation } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import { useFamily } from "@/hooks/use-family";
import { useDatabase, useTable } from "@/hooks/use-records";
import { useUndoableCommit } from "@/hooks/use-undoable-commit";
import { NatureControl } from "./nature-control";
import { PersonRow } from "./person-row";

interface EditLinkSheetProps {
  person: Person;
  role: RelativeRole;
  relative: ListedRelative;
  link: RelativeLink;
  onClose: () => void;
}

/** Changes the nature of the link between `person` and `relative`, or removes it. */
export function EditLinkSheet({ person, role, relative, link, onClose }: EditLinkSheetProps): ReactElement {
  const database = useDatabase();
  const family = useFamily();
  const relations = useTable("relations");
  const commitWithUndo = useUndoableCommit();
  const { kind, to: child } = getPrimaryLink({ person, role, relative: relative.person });

  async function changeNature(nature: Relation["nature"]): Promise<void> {
    const problem = link.nature && !nature ? validateBirthParentCount(family, child, 1) : null;
    if (problem) {
      throw new UserFacingError(problem);
    }
    const linkRelations = link.relationIds.flatMap((id) => relations.get(id) ?? []);
    await database.commit({ save: { relations: linkRelations.map((relation) => ({ ...relation, nature })) } });
  }

  async function removeLink(): Promise<void> {
    await commitWithUndo(
      { delete: { relations: link.relationIds } },
      `Link to ${formatPersonName(relative.person)} removed`,
    );
    onClose();
  }

  return (
    <Sheet
      title={`${upperFirst(relative.term)} of ${formatShortName(person)}`}
      onClose={onClose}
      footer={<Button label="Remove link" icon="unlink" variant="destructive" onPress={removeLink} />}
    >
      <Card>
        <PersonRow person={relative.person} />
      </Card>
      {kind === "parent" && <NatureControl value={link.nature} onChange={changeNature} />}
    </Sheet>
  );
}
