import { sortBy, upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { PersonRow } from "@/components/person/person-row";
import { RowGroupCell, Sheet, VirtualList } from "@/components/ui";
import type { TreeCard } from "@/domain/family/tree-layout";
import { formatLifespan } from "@/domain/life-date";
import { formatCount, joinDetails } from "@/domain/text";
import { useFamily } from "@/hooks/use-family";
import { describeCardRole } from "./card-wording";

interface TreeListSheetProps {
  cards: readonly TreeCard[];
  onPick: (personId: string) => void;
  onClose: () => void;
}

/** Reaches everyone in the layout without a gesture, starting from the generations nearest to the focus. */
export function TreeListSheet({ cards, onPick, onClose }: TreeListSheetProps): ReactElement {
  const family = useFamily();
  const entries = sortBy(cards, [(card) => Math.abs(card.generation), "generation"]).flatMap((card) => {
    const person = family.getPerson(card.personId);
    return person && !card.isRepeat ? [{ card, person }] : [];
  });
  return (
    <Sheet title={`${formatCount(entries.length, "person", "people")} shown`} layout="fill" onClose={onClose}>
      <VirtualList
        data={entries}
        keyExtractor={({ card }) => card.key}
        renderItem={({ item: { card, person }, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <PersonRow
              person={person}
              subtitle={joinDetails(formatLifespan(person), upperFirst(describeCardRole(family, card)))}
              hasChevron={false}
              onPress={() => onPick(person.id)}
            />
          </RowGroupCell>
        )}
      />
    </Sheet>
  );
}
