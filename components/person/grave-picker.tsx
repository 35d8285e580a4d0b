import { type ReactElement, useState } from "react";
import { GraveRow } from "@/components/grave/grave-row";
import { NoGraveMatchesView } from "@/components/grave/no-grave-matches-view";
import { RowGroupCell, SearchField, Sheet, VirtualList } from "@/components/ui";
import type { Grave } from "@/domain/records";
import { useGraveSearch } from "@/hooks/use-grave-search";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import { useTable } from "@/hooks/use-records";
import { useScrollReset } from "@/hooks/use-scroll-reset";

interface GravePickerProps {
  onPick: (grave: Grave) => unknown;
  onClose: () => void;
}

function GraveSearch({ onPick }: Pick<GravePickerProps, "onPick">): ReactElement {
  const [query, setQuery] = useState("");
  const graves = useGraveSearch(useTable("graves").list(), query, null);
  const getSummary = useGraveSummarizer();
  const listRef = useScrollReset<Grave>(query);
  return (
    <>
      <SearchField label="Search graves" placeholder="Name, cemetery or plot" value={query} onChangeText={setQuery} />
      <VirtualList
        ref={listRef}
        data={graves}
        keyExtractor={(grave) => grave.id}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === graves.length - 1}>
            <GraveRow summary={getSummary(item)} hasChevron={false} onPress={() => onPick(item)} />
          </RowGroupCell>
        )}
        ListEmptyComponent={<NoGraveMatchesView />}
      />
    </>
  );
}

export function GravePicker({ onPick, onClose }: GravePickerProps): ReactElement {
  return (
    <Sheet title="Choose a grave" layout="fill" onClose={onClose}>
      <GraveSearch onPick={onPick} />
    </Sheet>
  );
}
