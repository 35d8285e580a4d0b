import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Button, ListRow, RowGroup, Sheet } from "@/components/ui";
import { moveItem, removeStop, type ResolvedStop, setNextStops } from "@/domain/trip";
import { useGraveSummarizer } from "@/hooks/use-grave-summary";
import { type TripDetails, useTripEditor } from "@/hooks/use-trips";

interface StopSheetProps {
  details: TripDetails;
  stop: ResolvedStop;
  onClose: () => void;
}

/** The actions for one stop. It stays open after a move, so a stop can be moved several places in a row. */
export function StopSheet({ details: { trip, stops, pendingStops }, stop, onClose }: StopSheetProps): ReactElement {
  const { graveId } = stop;
  const editTrip = useTripEditor(trip.id);
  const getSummary = useGraveSummarizer();
  const pendingIds = pendingStops.map((pendingStop) => pendingStop.graveId);
  const pendingIndex = pendingIds.indexOf(graveId);

  function moveStop(toIndex: number): Promise<void> {
    return editTrip((current) => setNextStops(current, moveItem(pendingIds, graveId, toIndex)));
  }

  function openGrave(): void {
    onClose();
    router.push(`/grave/${graveId}`);
  }

  return (
    <Sheet title={getSummary(stop.grave).title} onClose={onClose}>
      <AppText role="status" aria-live="polite" color="muted" className="px-1">
        Stop {stops.indexOf(stop) + 1} of {stops.length}
      </AppText>
      {stop.state === "pending" && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Move up"
            icon="chevronUp"
            variant="secondary"
            className="grow"
            disabled={pendingIndex === 0}
            onPress={() => moveStop(pendingIndex - 1)}
          />
          <Button
            label="Move down"
            icon="chevronDown"
            variant="secondary"
            className="grow"
            disabled={pendingIndex === pendingIds.length - 1}
            onPress={() => moveStop(pendingIndex + 1)}
          />
        </View>
      )}
      <RowGroup>
        <ListRow
          icon="flag"
          title={trip.status === "planned" ? "Visit first" : "Visit next"}
          hasChevron={false}
          onPress={() => moveStop(0).then(onClose)}
        />
        <ListRow icon="pin" title="Open grave" hasChevron={false} onPress={openGrave} />
        <ListRow
          icon="remove"
          title="Remove from trip"
          titleColor="danger"
          hasChevron={false}
          onPress={() => editTrip((current) => removeStop(current, graveId), "Stop removed").then(onClose)}
        />
      </RowGroup>
    </Sheet>
  );
}
