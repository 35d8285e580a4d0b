import { type ReactElement, useState } from "react";
import { Card, ListRow, RowGroupCell, SearchField, Sheet, StatusView, VirtualList } from "@/components/ui";
import type { Person } from "@/domain/records";
import { usePeopleDirectory } from "@/hooks/use-people-directory";
import { useProgressiveData } from "@/hooks/use-progressive-data";
import { useScrollReset } from "@/hooks/use-scroll-reset";
import { PersonRow } from "./person-row";

interface PersonPickerProps {
  title: string;
  initialQuery?: string;
  excludedIds?: readonly string[];
  /** The picker stays open until its parent stops rendering it. */
  onPick: (person: Person) => unknown;
  /** When defined, the picker offers a new person. `parsePersonText` turns `typedText` into fields. */
  onCreate?: (typedText: string) => unknown;
  onClose: () => void;
}

function PersonSearch({
  initialQuery = "",
  excludedIds,
  onPick,
  onCreate,
}: Omit<PersonPickerProps, "title" | "onClose">): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const directory = usePeopleDirectory();
  const typedText = query.trim();
  const listRef = useScrollReset<Person>(typedText);
  const matches = typedText
    ? directory.search(typedText)
    : directory.listSorted("familyName").map((entry) => entry.person);
  const people = matches.filter((person) => !excludedIds?.includes(person.id));
  const data = useProgressiveData(people, typedText);

  return (
    <>
      <SearchField
        autoFocus
        label="Search people"
        placeholder="Name, place or year"
        value={query}
        onChangeText={setQuery}
      />
      {onCreate && (
        <Card>
          <ListRow
            icon="addPerson"
            title={typedText ? `Add “${typedText}”` : "New person"}
            titleColor="accent"
            onPress={() => onCreate(typedText)}
          />
        </Card>
      )}
      <VirtualList
        ref={listRef}
        data={data}
        keyExtractor={(person) => person.id}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === people.length - 1}>
            <PersonRow person={item} hasChevron={false} onPress={() => onPick(item)} />
          </RowGroupCell>
        )}
        ListEmptyComponent={
          <StatusView
            icon="search"
            title={typedText ? "No one matches" : "No one to choose yet"}
            message={
              onCreate
                ? "Add someone new by name and years, such as Ana Reyes 1931–2004."
                : "Try another name, or add the person on the People tab."
            }
          />
        }
      />
    </>
  );
}

export function PersonPicker({ title, onClose, ...searchProps }: PersonPickerProps): ReactElement {
  return (
    <Sheet title={title} layout="fill" onClose={onClose}>
      <PersonSearch {...searchProps} />
    </Sheet>
  );
}
