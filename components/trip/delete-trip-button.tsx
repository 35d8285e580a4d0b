import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import type { Trip } from "@/domain/records";
import { useDatabase } from "@/hooks/use-records";
import { requestConfirmation } from "@/store/dialog-store";

export function DeleteTripButton({ trip }: { trip: Trip }): ReactElement {
  const database = useDatabase();

  async function deleteTrip(): Promise<void> {
    const hasVisits = trip.stops.some((stop) => stop.state === "visited");
    const isConfirmed = await requestConfirmation({
      title: "Delete this trip?",
      message: hasVisits ? "Its graves are kept, but they will no longer show this visit." : "Its graves are kept.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.commit({ delete: { trips: [trip.id] } });
      router.dismissTo("/trips");
    }
  }

  return <IconButton icon="delete" label="Delete trip" onPress={deleteTrip} />;
}
