import type { ReactElement } from "react";
import {
  AppText,
  Button,
  ListRow,
  MissingRecordScreen,
  Notice,
  RowGroup,
  ScrollScreen,
  Section,
} from "@/components/ui";
import type { Person } from "@/domain/records";
import { usePersonMerge } from "@/hooks/use-person-merge";
import { useTable } from "@/hooks/use-records";
import { navigateBack } from "@/utils/navigation";
import { PersonRow } from "./person-row";

const MERGE_SIDES = ["survivor", "duplicate"] as const;

function MergeReview({ survivor, duplicate }: { survivor: Person; duplicate: Person }): ReactElement {
  const { problem, conflicts, chooseSide, commitMerge } = usePersonMerge(survivor, duplicate);
  return (
    <ScrollScreen
      title="Merge people"
      footer={
        <Button
          label="Merge"
          icon="merge"
          disabled={problem !== null}
          onPress={() => commitMerge().then(navigateBack)}
        />
      }
    >
      <RowGroup>
        <PersonRow person={survivor} />
        <PersonRow person={duplicate} />
      </RowGroup>
      {problem ? (
        <Notice tone="danger" title="These two cannot be merged" message={problem} />
      ) : (
        <>
          <AppText color="muted" className="px-1">
            These two become one person, with the details and relatives of both.
            {conflicts.length > 0 && " Where they differ, choose what to show. The other value is kept in the notes."}
          </AppText>
          {conflicts.map(({ label, values, chosenSide }) => (
            <Section key={label} title={label}>
              <RowGroup>
                {MERGE_SIDES.map((side) => (
                  <ListRow
                    key={side}
                    title={values[side]}
                    isChecked={side === chosenSide}
                    onPress={() => chooseSide(label, side)}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
        </>
      )}
    </ScrollScreen>
  );
}

export function MergeScreen({ personId, duplicateId }: { personId: string; duplicateId: string }): ReactElement {
  const people = useTable("people");
  const survivor = people.get(personId);
  const duplicate = people.get(duplicateId);
  return survivor && duplicate && survivor !== duplicate ? (
    <MergeReview survivor={survivor} duplicate={duplicate} />
  ) : (
    <MissingRecordScreen recordName="person" />
  );
}
