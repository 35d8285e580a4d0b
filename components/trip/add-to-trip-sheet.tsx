import { sortBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { AppText, Button, ListRow, RowGroup, Sheet } from "@/components/ui";
import type { Grave } from "@/domain/records";
import { formatCount, joinDetails } from "@/domain/text";
import { addStops, formatTripDate, getTripCemeteryId, hasStop } from "@/domain/trip";
import { useTable } from "@/hooks/use-records";
import { type TripDetails, useTripEditor, useTripResolver } from "@/hooks/use-trips";
import { showSnackbar } from "@/store/snackbar-store";
import { openNewTrip } from "./open-new-trip";

interface AddToTripSheetProps {
  grave: Grave;
  onClose: () => void;
}

function TripOption({ details, grave, onClose }: AddToTripSheetProps & { details: TripDetails }): ReactElement {
  const { trip, stops, status } = details;
  const editTrip = useTripEditor(trip.id);
  const isIncluded = hasStop(trip, grave.id);
  const openTrip = (): void => router.push(`/trip/${trip.id}`);

  async function selectTrip(): Promise<void> {
    if (isIncluded) {
      openTrip();
    } else {
      await editTrip((current, getGrave) => addStops(current, [grave], getGrave));
      showSnackbar("Added to the trip", { label: "Open trip", onPress: openTrip });
    }
    onClose();
  }

  return (
    <ListRow
      icon={isIncluded ? "checked" : "route"}
      title={formatTripDate(trip)}
      subtitle={joinDetails(
        formatCount(stops.length, "stop"),
        status === "active" && "In progress",
        isIncluded && "Already on this trip",
      )}
      hasChevron={isIncluded}
      onPress={selectTrip}
    />
  );
}

export function AddToTripSheet({ grave, onClose }: AddToTripSheetProps): ReactElement {
  const resolveTrip = useTripResolver();
  const unfinishedTrips = useTable("trips")
    .list()
    .filter((trip) => trip.status !== "done");
  const openTrips = sortBy(unfinishedTrips, ["plannedFor"])
    .map(resolveTrip)
    .filter(({ cemeteryId, status }) => cemeteryId === getTripCemeteryId(grave) && status !== "done");

  function planNewTrip(): void {
    onClose();
    openNewTrip([grave]);
  }

  return (
    <Sheet title="Add to trip" onClose={onClose} footer={<Button label="New trip" icon="add" onPress={planNewTrip} />}>
      {openTrips.length > 0 ? (
        <RowGroup>
          {openTrips.map((details) => (
            <TripOption key={details.trip.id} details={details} grave={grave} onClose={onClose} />
          ))}
        </RowGroup>
      ) : (
        <AppText color="muted" className="px-1">
          You have no trip planned to this cemetery. Start one with this grave.
        </AppText>
      )}
    </Sheet>
  );
}
