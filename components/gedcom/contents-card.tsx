import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, ListRow, RowGroup } from "@/components/ui";
import { type GedcomContents, summarizePeople } from "@/domain/gedcom";
import { formatCount } from "@/domain/text";

export function ContentsCard({ contents: { people, relations, burials } }: { contents: GedcomContents }): ReactElement {
  const { familyNames, yearRange } = summarizePeople(people);
  return (
    <RowGroup>
      <View className="gap-0.5 p-4">
        <AppText variant="detail" color="muted">
          This file holds
        </AppText>
        <AppText role="heading" aria-level={2} variant="largeTitle" maxFontSizeMultiplier={1.3}>
          {formatCount(people.length, "person", "people")}
        </AppText>
        {familyNames ? <AppText>{familyNames}</AppText> : null}
        {yearRange ? <AppText color="muted">{yearRange}</AppText> : null}
      </View>
      {relations.length > 0 && (
        <ListRow
          icon="tree"
          title={formatCount(relations.length, "family link")}
          subtitle="Parents, spouses and siblings."
        />
      )}
      {burials.length > 0 && (
        <ListRow
          icon="cemetery"
          title={formatCount(burials.length, "burial place")}
          subtitle="Shown on each person. A pin appears once you record the grave."
        />
      )}
    </RowGroup>
  );
}
