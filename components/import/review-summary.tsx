import type { ReactElement } from "react";
import { View } from "react-native";
import { MapPanel } from "@/components/map/map-panel";
import { AppText, Button } from "@/components/ui";
import { canAcceptGroup, type ImportGroup } from "@/domain/import";
import { formatCount } from "@/domain/text";
import { createGroupMarkers } from "./group-markers";

interface ReviewSummaryProps {
  groups: readonly ImportGroup[];
  onAcceptAll: () => void;
}

export function ReviewSummary({ groups, onAcceptAll }: ReviewSummaryProps): ReactElement {
  return (
    <View className="gap-2 px-4 pt-2 pb-2">
      <MapPanel
        className="h-40 rounded-2xl"
        initialPositions={groups.flatMap(({ pin }) => pin ?? [])}
        getMarkers={(viewport) => createGroupMarkers(groups, viewport)}
      />
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 pl-1">
        <AppText role="heading" aria-level={2} variant="subtitle">
          {formatCount(groups.length, "grave")} found
        </AppText>
        {groups.length > 1 && groups.some(canAcceptGroup) && (
          <Button label="Confirm all" variant="tinted" size="small" onPress={onAcceptAll} />
        )}
      </View>
    </View>
  );
}
