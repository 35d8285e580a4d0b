import { difference, partition, union, xor } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { GraveRow } from "@/components/grave/grave-row";
import { NoGraveMatchesView } from "@/components/grave/no-grave-matches-view";
import { AppText, Button, RowGroupCell, SearchField, VirtualList } from "@/components/ui";
import type { Grave } from "@/domain/records";
import { formatInteger, joinDetails } from "@/domain/text";
import { STOP_LIMIT_MESSAGE } from "@/domain/trip";
import { useGraveSearch } from "@/hooks/use-grave-search";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import { showAlert } from "@/store/dialog-store";

interface GraveChecklistProps {
  graves: readonly Grave[];
  /** In the order of selection. */
  selectedIds: readonly string[];
  maxCount: number;
  onChange: (selectedIds: string[]) => void;
  /** Scrolls with the list. It is hidden during a search, which keeps the matches above the keyboard. */
  header?: ReactNode;
}

export function GraveChecklist({ graves, selectedIds, maxCount, onChange, header }: GraveChecklistProps): ReactElement {
  const [query, setQuery] = useState("");
  const getSummary = useGraveSummarizer();
  // Not sorted by distance, because rows would move under the finger as the position changes.
  const searchResults = useGraveSearch(graves, query, null);
  const [preselectedIds] = useState(selectedIds);
  const [preselectedMatches, otherMatches] = partition(searchResults, ({ id }) => preselectedIds.includes(id));
  const matches = [...preselectedMatches, ...otherMatches];
  const matchIds = matches.map((grave) => grave.id);
  const canSelectMore = selectedIds.length < maxCount && matchIds.some((id) => !selectedIds.includes(id));

  function changeSelection(ids: string[]): void {
    if (ids.length > maxCount && ids.length > selectedIds.length) {
      showAlert("Too many stops", STOP_LIMIT_MESSAGE);
    } else {
      onChange(ids);
    }
  }

  const listHeader = (
    <View className="gap-3">
      {query === "" && header}
      <SearchField label="Search graves" placeholder="Name or plot" value={query} onChangeText={setQuery} />
      <View className="-mt-2 min-h-11 flex-row flex-wrap items-center justify-between pl-1">
        <AppText variant="detail" color="muted">
          {selectedIds.length} of {formatInteger(graves.length)} selected
        </AppText>
        {matches.length > 0 && (
          <Button
            label={canSelectMore ? "Select all" : "Clear"}
            variant="plain"
            size="small"
            className="min-w-11 px-1"
            onPress={() =>
              changeSelection(canSelectMore ? union(selectedIds, matchIds) : difference(selectedIds, matchIds))
            }
          />
        )}
      </View>
    </View>
  );

  return (
    <VirtualList
      data={matches}
      extraData={selectedIds}
      keyExtractor={(grave) => grave.id}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<NoGraveMatchesView />}
      renderItem={({ item: grave, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
          <GraveRow
            summary={getSummary(grave)}
            subtitle={joinDetails(getSummary(grave).lifespan, grave.plotNote)}
            isChecked={selectedIds.includes(grave.id)}
            onPress={() => changeSelection(xor(selectedIds, [grave.id]))}
          />
        </RowGroupCell>
      )}
    />
  );
}
