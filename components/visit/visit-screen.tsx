import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { TripSummary } from "@/components/trip/trip-summary";
import { Button, IconButton, MissingRecordScreen, ScrollScreen } from "@/components/ui";
import type { TripStop } from "@/domain/records";
import { closeStop, resumeAtStop } from "@/domain/trip";
import { useArrival } from "@/hooks/use-arrival";
import { type TripDetails, useTripDetails, useTripEditor } from "@/hooks/use-trips";
import { useOpenVisitMarker } from "@/hooks/use-visit-resumption";
import { GuidanceView } from "./guidance-view";
import { TargetCard } from "./target-card";
import { VisitStopsSheet } from "./visit-stops-sheet";

interface StopGuidanceProps {
  details: TripDetails;
  onUndo: (() => Promise<void>) | undefined;
}

function StopGuidance({ details, onUndo }: StopGuidanceProps): ReactElement {
  const { trip, stops, closedStops, pendingStops } = details;
  const { grave, graveId } = pendingStops[0];
  const editTrip = useTripEditor(trip.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useOpenVisitMarker(trip.id);

  function saveStop(stop: TripStop): Promise<void> {
    return editTrip((current, getGrave) => closeStop({ ...current, status: "active" }, stop, getGrave));
  }

  const arrival = useArrival(grave, (visitedAt) => saveStop({ graveId, state: "visited", visitedAt }));
  return (
    <GuidanceView
      title={`Stop ${closedStops.length + 1} of ${stops.length}`}
      target={grave}
      stops={stops}
      position={arrival.position}
      headerActions={<IconButton icon="numberedList" label="Show stops" onPress={() => setIsSheetOpen(true)} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Skip"
            variant="secondary"
            className="min-w-[30%] bg-card"
            onPress={() => saveStop({ graveId, state: "skipped" })}
          />
          <Button
            label="Arrived"
            icon="check"
            className="flex-1"
            disabled={!arrival.isInRange}
            onPress={arrival.markArrived}
          />
        </View>
      }
    >
      <TargetCard grave={grave} arrival={arrival}>
        {onUndo && <Button label="Undo" aria-label="Undo last stop" variant="plain" size="small" onPress={onUndo} />}
      </TargetCard>
      {isSheetOpen && (
        <VisitStopsSheet details={details} position={arrival.position} onClose={() => setIsSheetOpen(false)} />
      )}
    </GuidanceView>
  );
}

export function VisitScreen({ tripId }: { tripId: string }): ReactElement {
  const details = useTripDetails(tripId);
  const editTrip = useTripEditor(tripId);
  if (!details) {
    return <MissingRecordScreen recordName="trip" />;
  }
  // Undo needs no history of its own, so it also works after a restart.
  const lastStop = details.closedStops.at(-1);
  const undoLastStop = lastStop && ((): Promise<void> => editTrip((trip) => resumeAtStop(trip, lastStop.graveId)));
  if (details.pendingStops.length > 0) {
    return <StopGuidance details={details} onUndo={undoLastStop} />;
  }
  return (
    <ScrollScreen
      title="Visit summary"
      actions={undoLastStop && <IconButton icon="undo" label="Undo last stop" onPress={undoLastStop} />}
      footer={<Button label="Done" onPress={() => router.dismissTo("/trips")} />}
    >
      <TripSummary details={details} />
    </ScrollScreen>
  );
}
