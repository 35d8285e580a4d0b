import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Button, Chip, ListRow, RowGroupCell, Sheet, VirtualList } from "@/components/ui";
import type { FamilyMember } from "@/domain/family";
import type { PersonMatch } from "@/domain/gedcom";
import { formatLifespan } from "@/domain/life-date";
import { formatPersonName } from "@/domain/person-name";
import { joinDetails } from "@/domain/text";

interface MatchesSheetProps {
  matches: readonly PersonMatch[];
  acceptedMatches: ReadonlySet<PersonMatch>;
  onChange: (acceptedMatches: ReadonlySet<PersonMatch>) => void;
  onClose: () => void;
}

/** Includes the name only when it differs from `title`. */
function describePerson(person: FamilyMember, title: string): string {
  const name = formatPersonName(person);
  return joinDetails(name !== title && name, formatLifespan(person) || "No dates", person.birthPlace);
}

export function MatchesSheet({ matches, acceptedMatches, onChange, onClose }: MatchesSheetProps): ReactElement {
  function toggleMatch(match: PersonMatch): void {
    const nextMatches = new Set(acceptedMatches);
    if (!nextMatches.delete(match)) {
      nextMatches.add(match);
    }
    onChange(nextMatches);
  }

  return (
    <Sheet title="Same person?" layout="fill" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <VirtualList
        data={matches}
        extraData={acceptedMatches}
        keyExtractor={(match) => match.imported.id}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <AppText variant="detail" color="muted" className="px-1">
              A ticked person is merged with the one you have, keeping the details of both. The others are added
              separately.
            </AppText>
            <View className="flex-row flex-wrap gap-2">
              <Chip label="Select all" onPress={() => onChange(new Set(matches))} />
              <Chip label="Clear" onPress={() => onChange(new Set())} />
            </View>
          </View>
        }
        renderItem={({ item: match, index }) => {
          const title = formatPersonName(match.imported);
          return (
            <RowGroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
              <ListRow
                title={title}
                subtitle={`In the file: ${describePerson(match.imported, title)}\nYou have: ${describePerson(match.existing, title)}`}
                isChecked={acceptedMatches.has(match)}
                onPress={() => toggleMatch(match)}
              />
            </RowGroupCell>
          );
        }}
      />
    </Sheet>
  );
}
