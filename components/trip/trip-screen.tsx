import type { ReactElement } from "react";
import { Button, MissingRecordScreen, ScrollScreen } from "@/components/ui";
import { useTripDetails } from "@/hooks/use-trips";
import { DeleteTripButton } from "./delete-trip-button";
import { openNewTrip } from "./open-new-trip";
import { TripPlan } from "./trip-plan";
import { TripSummary } from "./trip-summary";

export function TripScreen({ tripId }: { tripId: string }): ReactElement {
  const details = useTripDetails(tripId);
  if (!details) {
    return <MissingRecordScreen recordName="trip" />;
  }
  if (details.status !== "done") {
    return <TripPlan details={details} />;
  }
  const planAgain = (): void => openNewTrip(details.stops.map((stop) => stop.grave));
  return (
    <ScrollScreen
      title="Past trip"
      actions={<DeleteTripButton trip={details.trip} />}
      footer={<Button label="Plan again" icon="refresh" onPress={planAgain} />}
    >
      <TripSummary details={details} />
    </ScrollScreen>
  );
}
