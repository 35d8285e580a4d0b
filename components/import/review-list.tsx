import { partition } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, VirtualList } from "@/components/ui";
import { acceptGroup, type ImportGroup } from "@/domain/import";
import { formatCount } from "@/domain/text";
import type { ImportStore } from "@/store/import-store";
import { GroupCard } from "./group-card";
import { GroupSheet, type GroupSheetRequest } from "./group-sheet";
import { ReviewSummary } from "./review-summary";

const UNPLACED_HEADING = "unplaced-heading";

type ReviewItem = ImportGroup | typeof UNPLACED_HEADING;

function UnplacedHeading({ photoCount }: { photoCount: number }): ReactElement {
  return (
    <View className="px-1 pt-3">
      <AppText role="heading" aria-level={2} variant="subtitle">
        Unplaced
      </AppText>
      <AppText variant="detail" color="muted">
        {formatCount(photoCount, "photo")} without a location. Photos that you do not pin are left out.
      </AppText>
    </View>
  );
}

export function ReviewList({ store }: { store: ImportStore }): ReactElement {
  const { groups } = useStore(store);
  // Sheets are rendered here, because the list recycles a card for another group.
  const [sheetRequest, setSheetRequest] = useState<GroupSheetRequest | null>(null);
  const [placedGroups, unplacedGroups] = partition(groups, ({ pin }) => pin !== null);
  const items: ReviewItem[] =
    unplacedGroups.length > 0 ? [...placedGroups, UNPLACED_HEADING, ...unplacedGroups] : placedGroups;

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => (item === UNPLACED_HEADING ? item : item.id)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={
          placedGroups.length > 0 ? (
            <ReviewSummary
              groups={placedGroups}
              onAcceptAll={() => store.updateGroups((allGroups) => allGroups.map(acceptGroup))}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <View className="px-4 pb-3">
            {item === UNPLACED_HEADING ? (
              <UnplacedHeading photoCount={unplacedGroups.flatMap(({ photos }) => photos).length} />
            ) : (
              <GroupCard group={item} cardNumber={index + 1} store={store} onOpenSheet={setSheetRequest} />
            )}
          </View>
        )}
      />
      {sheetRequest && <GroupSheet request={sheetRequest} store={store} onChangeRequest={setSheetRequest} />}
    </>
  );
}
