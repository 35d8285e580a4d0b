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

/** Reads the stop to reopen from the trip itself, so it also works after a restart. */
function UndoStopButton({ details: { trip, closedStops } }: { details: TripDetails }): ReactElement | null {
  const editTrip = useTripEditor(trip.id);
  const lastStop = closedStops.at(-1);
  if (!lastStop) {
    return null;
  }
  const reopenStop = (): Promise<void> => editTrip((current) => resumeAtStop(current, lastStop.graveId));
  return <IconButton icon="undo" label="Undo last stop" onPress={reopenStop} />;
}

function StopGuidance({ details }: { details: TripDetails }): ReactElement {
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
      mapActions={<UndoStopButton details={details} />}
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
      <TargetCard grave={grave} arrival={arrival} />
      {isSheetOpen && (
        <VisitStopsSheet details={details} position={arrival.position} onClose={() => setIsSheetOpen(false)} />
      )}
    </GuidanceView>
  );
}

export function VisitScreen({ tripId }: { tripId: string }): ReactElement {
  const details = useTripDetails(tripId);
  if (!details) {
    return <MissingRecordScreen recordName="trip" />;
  }
  if (details.pendingStops.length > 0) {
    return <StopGuidance details={details} />;
  }
  return (
    <ScrollScreen
      title="Visit summary"
      actions={<UndoStopButton details={details} />}
      footer={<Button label="Done" onPress={() => router.dismissTo("/trips")} />}
    >
      <TripSummary details={details} />
    </ScrollScreen>
  );
}
