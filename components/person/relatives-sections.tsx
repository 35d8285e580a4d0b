import { upperFirst } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button, IconButton, RowGroup, Section } from "@/components/ui";
import { type ListedRelative, listRelativeGroups, type RelativeRole } from "@/domain/family";
import { formatLifespan } from "@/domain/life-date";
import { formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { useFamily } from "@/hooks/use-family";
import { AddRelativeSheet } from "./add-relative-sheet";
import { EditLinkSheet } from "./edit-link-sheet";
import { PersonRow } from "./person-row";

const GROUP_TITLES: Record<RelativeRole, string> = {
  parent: "Parents",
  spouse: "Spouses",
  sibling: "Siblings",
  child: "Children",
};

interface RelativeRowProps {
  person: Person;
  role: RelativeRole;
  relative: ListedRelative;
}

function RelativeRow(props: RelativeRowProps): ReactElement {
  const { person, term, link } = props.relative;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PersonRow
        person={person}
        subtitle={joinDetails(upperFirst(term), formatLifespan(person))}
        accessory={
          link && (
            <IconButton
              icon="more"
              label={`Edit link to ${formatPersonName(person)}`}
              variant="plain"
              onPress={() => setIsEditing(true)}
            />
          )
        }
        onPress={() => router.push(`/person/${person.id}`)}
      />
      {isEditing && link && <EditLinkSheet {...props} link={link} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function RelativesSections({ person }: { person: Person }): ReactElement {
  const groups = listRelativeGroups(useFamily(), person.id);
  const [addedRole, setAddedRole] = useState<RelativeRole | null>(null);
  return (
    <>
      {groups
        .filter(({ relatives }) => relatives.length > 0)
        .map(({ role, relatives }) => (
          <Section key={role} title={GROUP_TITLES[role]}>
            <RowGroup>
              {relatives.map((relative) => (
                <RelativeRow key={relative.person.id} person={person} role={role} relative={relative} />
              ))}
            </RowGroup>
          </Section>
        ))}
      <Section title="Add a relative">
        <View className="flex-row flex-wrap gap-2">
          {groups.map(({ role }) => (
            <Button
              key={role}
              label={`Add ${role}`}
              icon="add"
              variant="tinted"
              size="small"
              className="min-w-[45%] grow"
              onPress={() => setAddedRole(role)}
            />
          ))}
        </View>
      </Section>
      {addedRole && <AddRelativeSheet personId={person.id} role={addedRole} onClose={() => setAddedRole(null)} />}
    </>
  );
}
