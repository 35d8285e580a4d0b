import type { ReactElement } from "react";
import { AppText, Button, RowGroup, Section, Sheet } from "@/components/ui";
import { StopRow } from "@/components/trip/stop-row";
import { formatCount } from "@/domain/text";
import { endVisit, type ResolvedStop, resumeAtStop } from "@/domain/trip";
import type { PositionState } from "@/hooks/use-position";
import { useRouteActions } from "@/hooks/use-route-actions";
import { type TripDetails, useTripEditor } from "@/hooks/use-trips";
import { requestConfirmation } from "@/store/dialog-store";
import { navigateBack } from "@/utils/navigation";

interface VisitStopsSheetProps {
  details: TripDetails;
  position: PositionState;
  onClose: () => void;
}

export function VisitStopsSheet({ details, position, onClose }: VisitStopsSheetProps): ReactElement {
  const { trip, pendingStops, closedStops } = details;
  const editTrip = useTripEditor(trip.id);
  const { reorderFromHere } = useRouteActions(details, position);

  async function finishEarly(): Promise<void> {
    if (closedStops.length === 0) {
      await editTrip((current) => ({ ...current, status: "planned" }));
      navigateBack();
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: "End the visit here?",
      message: `${formatCount(pendingStops.length, "remaining stop")} will be marked as skipped.`,
      confirmLabel: "End visit",
    });
    if (isConfirmed) {
      await editTrip(endVisit);
    }
  }

  function renderStop(stop: ResolvedStop): ReactElement {
    // Reopening a visited stop discards its time of arrival.
    const undoMessage = stop.state === "visited" ? "Stop reopened" : undefined;
    const goToStop = (): Promise<void> =>
      editTrip((current) => resumeAtStop(current, stop.graveId), undoMessage).then(onClose);
    return <StopRow key={stop.graveId} details={details} stop={stop} hasChevron={false} onPress={goToStop} />;
  }

  return (
    <Sheet
      title="Stops"
      onClose={onClose}
      footer={<Button label="End visit" variant="secondary" onPress={finishEarly} />}
    >
      <AppText color="muted" className="px-1">
        Tap a stop to go there next.
      </AppText>
      {pendingStops.length > 1 && (
        <Button
          label="Reorder from here"
          icon="locate"
          variant="tinted"
          onPress={() => reorderFromHere().then(onClose)}
        />
      )}
      <RowGroup>{pendingStops.map(renderStop)}</RowGroup>
      {closedStops.length > 0 && (
        <Section title="Earlier stops">
          <RowGroup>{closedStops.map(renderStop)}</RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
