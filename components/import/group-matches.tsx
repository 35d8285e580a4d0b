import type { ReactElement } from "react";
import { ListRow, RowGroup } from "@/components/ui";
import { formatDistance, getDistanceM } from "@/domain/geo";
import { findGravesBeside, type ImportGroup, suggestPeople } from "@/domain/import";
import { formatLifespan } from "@/domain/life-date";
import { formatPersonName } from "@/domain/person-name";
import { joinDetails } from "@/domain/text";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import { usePeopleLookup } from "@/hooks/use-people-lookup";
import { useTable } from "@/hooks/use-records";

interface GroupMatchesProps {
  group: ImportGroup;
  onChange: (fields: Partial<ImportGroup>) => void;
}

/** Offers the recorded graves beside a card and the recorded people named on its stone. */
export function GroupMatches({ group, onChange }: GroupMatchesProps): ReactElement | null {
  const { pin, targetGrave, linkChoices } = group;
  const graves = useTable("graves");
  const getSummary = useGraveSummarizer();
  const lookup = usePeopleLookup();

  const graveRows = pin
    ? findGravesBeside(graves.list(), pin).map((grave) => {
        const { title, photos } = getSummary(grave);
        const isTarget = grave.id === targetGrave?.id;
        const nextTarget = isTarget ? undefined : { id: grave.id, photoCount: photos.length };
        return (
          <ListRow
            key={grave.id}
            title={`Add to ${title}`}
            subtitle={`A grave you saved, ${formatDistance(getDistanceM(grave, pin))} from this pin`}
            isChecked={isTarget}
            onPress={() => onChange({ targetGrave: nextTarget, decision: "pending" })}
          />
        );
      })
    : [];

  const suggestions = group.editedPeople ? [] : suggestPeople(group, lookup);
  const personRows = suggestions.flatMap(({ recorded, isLinked }) => {
    if (!recorded) {
      return [];
    }
    const isBuriedElsewhere = lookup.hasGrave(recorded) && recorded.graveId !== targetGrave?.id;
    return (
      <ListRow
        key={recorded.id}
        title={`Same person as ${formatPersonName(recorded)}`}
        subtitle={joinDetails(
          formatLifespan(recorded),
          isBuriedElsewhere ? "Would move here from another grave" : "Already in your people",
        )}
        isChecked={isLinked}
        onPress={() => onChange({ linkChoices: { ...linkChoices, [recorded.id]: !isLinked } })}
      />
    );
  });

  const rows = [...graveRows, ...personRows];
  return rows.length > 0 ? <RowGroup className="rounded-xl border border-border">{rows}</RowGroup> : null;
}
