import type { ReactElement } from "react";
import { LibraryImage } from "@/components/photo/library-tile";
import { ListRow, RowGroupCell, Sheet, StatusView, VirtualList } from "@/components/ui";
import { formatDistance, getDistanceM } from "@/domain/geo";
import { formatGroupTitle, type ImportGroup, listMergeTargets } from "@/domain/import";
import { formatCount, joinDetails } from "@/domain/text";

interface JoinSheetProps {
  group: ImportGroup;
  groups: readonly ImportGroup[];
  onPick: (target: ImportGroup) => void;
  onClose: () => void;
}

export function JoinSheet({ group, groups, onPick, onClose }: JoinSheetProps): ReactElement {
  const targets = listMergeTargets(groups, group);
  return (
    <Sheet title="Which is the same grave?" layout="fill" onClose={onClose}>
      <VirtualList
        data={targets}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === targets.length - 1}>
            <ListRow
              title={formatGroupTitle(item)}
              subtitle={joinDetails(
                formatCount(item.photos.length, "photo"),
                item.pin ? group.pin && `${formatDistance(getDistanceM(group.pin, item.pin))} apart` : "Unplaced",
              )}
              leading={item.photos[0] && <LibraryImage uri={item.photos[0].uri} className="size-14 rounded-lg" />}
              onPress={() => onPick(item)}
            />
          </RowGroupCell>
        )}
        ListEmptyComponent={
          <StatusView icon="merge" title="No other cards" message="There is nothing to join these photos with." />
        }
      />
    </Sheet>
  );
}
