import { upperFirst } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui";
import { formatLifespan } from "@/domain/life-date";
import type { PersonListItem } from "@/domain/person-list";
import { joinDetails } from "@/domain/text";
import { useKinshipLabel } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { PersonRow } from "./person-row";

export function PeopleListRow({ person, detail }: Pick<PersonListItem, "person" | "detail">): ReactElement {
  const hasGrave = useTable("graves").get(person.graveId) !== undefined;
  const kinshipLabel = useKinshipLabel(person.id, upperFirst);
  return (
    <PersonRow
      person={person}
      subtitle={joinDetails(detail ?? formatLifespan(person), kinshipLabel)}
      trailing={
        hasGrave && (
          <View role="img" aria-label="Has a grave">
            <Icon name="pin" size={18} color="accent" />
          </View>
        )
      }
      hasChevron={false}
      onPress={() => router.push(`/person/${person.id}`)}
    />
  );
}
