import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui";
import { getGroupInscription, type ImportGroup, isAwaitingText } from "@/domain/import";
import { formatLifespan } from "@/domain/life-date";
import { formatPersonName } from "@/domain/person-name";

export function GroupPeople({ group }: { group: ImportGroup }): ReactElement {
  const people = group.editedPeople ?? getGroupInscription(group).people;
  if (people.length === 0) {
    return (
      <AppText variant="detail" color="muted">
        {isAwaitingText(group) ? "Names will appear here." : "No names yet. You can add them now or later."}
      </AppText>
    );
  }
  return (
    <View className="gap-1">
      {people.map((person, index) => (
        <View key={index} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="detail" className="shrink">
            {formatPersonName(person)}
          </AppText>
          <AppText variant="detail" color="muted">
            {formatLifespan(person)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
