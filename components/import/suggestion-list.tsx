import { type ReactElement, useState } from "react";
import { ListRow, RowGroup, Section } from "@/components/ui";
import { findRecordedPerson, hasOtherText, type Inscription, subtractPeople } from "@/domain/inscription";
import { formatLifespan } from "@/domain/life-date";
import { formatPersonName } from "@/domain/person-name";
import type { Draft, Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { usePeopleLookup } from "@/hooks/use-people-lookup";
import { createId } from "@/services/create-id";
import { OtherTextSheet } from "./other-text-sheet";

interface SuggestionListProps {
  inscription: Inscription;
  people: readonly Draft<Person>[];
  onAddPerson: (person: Draft<Person>) => void;
}

/** Offers each person of `inscription` who is not in `people`, or the recorded person who matches. */
export function SuggestionList({ inscription, people, onAddPerson }: SuggestionListProps): ReactElement | null {
  const { searchPeople, hasGrave } = usePeopleLookup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingPeople = subtractPeople(inscription.people, people);
  const offersOtherText = hasOtherText(inscription, [...people, ...missingPeople]);

  if (missingPeople.length === 0 && !offersOtherText) {
    return null;
  }
  return (
    <Section title="Read from the headstone">
      <RowGroup>
        {missingPeople.map((inscribed) => {
          const recorded = findRecordedPerson(inscribed, searchPeople);
          return (
            <ListRow
              key={joinDetails(formatPersonName(inscribed), formatLifespan(inscribed))}
              icon="addPerson"
              title={`Add ${formatPersonName(recorded ?? inscribed)}`}
              subtitle={joinDetails(
                formatLifespan(recorded ?? inscribed),
                recorded && (hasGrave(recorded) ? "Already linked to a grave" : "Already in your people"),
              )}
              hasChevron={false}
              onPress={() => onAddPerson(recorded ?? { ...inscribed, id: createId() })}
            />
          );
        })}
        {offersOtherText && (
          <ListRow icon="scanText" title="Other names and years" onPress={() => setIsSheetOpen(true)} />
        )}
      </RowGroup>
      {isSheetOpen && (
        <OtherTextSheet inscription={inscription} onAddPerson={onAddPerson} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
